export * from './changeSetBuilders';
export * from './command';
export * from './commandTime';
export * from './createSaveCommand';
export * from './setRecordDeleted';
export * from './voidEvents';
