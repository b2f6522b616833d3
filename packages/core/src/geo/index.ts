export * from './format-position';
export * from './great-circle';
export * from './parse-position';
