export * from './adapters';
export type * from './fileAdapters';
export type * from './inputAdapters';
export type * from './storageAdapters';
