export * from './adapters';
export * from './clampPickerDate';
export type * from './fileAdapters';
export type * from './inputAdapters';
export type * from './storageAdapters';
