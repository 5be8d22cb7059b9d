export * from './facilityQueries';
export * from './positions';
export * from './rackCommands';
export * from './rackPresets';
