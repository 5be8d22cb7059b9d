export * from './crossCommands';
export * from './crossList';
export * from './crossQueries';
