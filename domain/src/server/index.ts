export * from './accounts';
export * from './applyBatch';
export * from './cursors';
export * from './requestChecks';
export * from './revisions';
