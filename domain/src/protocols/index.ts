export * from './checkSpawn';
export * from './protocolCommands';
export * from './protocolQueries';
export * from './protocolUsage';
