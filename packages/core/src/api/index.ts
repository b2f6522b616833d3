export * from './errors';
export * from './queries';
export * from './responses';
