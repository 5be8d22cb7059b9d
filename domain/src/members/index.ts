export * from './labCommands';
export * from './memberCommands';
export * from './memberQueries';
