export * from './roundQueries';
export * from './signRack';
