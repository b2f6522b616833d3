export * from './measurement';
