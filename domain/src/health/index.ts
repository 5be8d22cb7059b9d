export * from './healthCommands';
export * from './healthLog';
export * from './healthQueries';
