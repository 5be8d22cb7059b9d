export * from './fishCommands';
export * from './fishLocation';
export * from './labelCodes';
export * from './rackSlots';
export * from './tankCommands';
export * from './tankQueries';
export * from './tankTargets';
