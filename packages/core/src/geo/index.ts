export * from './format-position';
export * from './great-circle';
export * from './map-format';
export * from './mercator';
export * from './parse-position';
export * from './search-key';
