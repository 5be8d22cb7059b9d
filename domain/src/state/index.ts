export * from './indexes';
export * from './initialEntries';
export * from './labState';
export * from './Table';
export * from './memoizeByObject';
export * from './listUnvoidedEvents';
