export * from './changeSetBuilders';
export * from './command';
export * from './commandTime';
export * from './createSaveCommand';
export * from './createUndoCommand';
export * from './setRecordDeleted';
export * from './voidEvents';
