export * from './boat-motion';
export * from './dose';
export * from './weighting';
