export * from './rackChecks';
export * from './roundQueries';
export * from './roundSheet';
export * from './signRack';
