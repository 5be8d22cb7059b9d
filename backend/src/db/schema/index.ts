export * from './accountTables';
export * from './eventTables';
export * from './labTables';
export * from './recordTables';
export * from './syncTables';
