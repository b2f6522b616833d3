export * from './fetch-schemas';
export * from './records';
