export * from './backup-file';
export type { UserData } from './user-data';
