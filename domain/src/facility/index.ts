export * from './facilityQueries';
export * from './facilityTotals';
export * from './positions';
export * from './rackCommands';
export * from './rackPresets';
export * from './roomCommands';
export * from './roomLayout';
