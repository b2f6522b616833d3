export * from './cell-values';
export * from './file-name';
