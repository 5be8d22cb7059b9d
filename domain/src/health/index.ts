export * from './healthCommands';
export * from './healthQueries';
