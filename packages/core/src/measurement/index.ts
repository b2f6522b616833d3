export * from './advice';
export * from './live-reading';
export * from './measurement';
export * from './samples';
export * from './summarize-motion';
export * from './tilt';
