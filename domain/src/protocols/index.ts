export * from './checkSpawn';
export * from './documentTemplates';
export * from './protocolCommands';
export * from './protocolQueries';
export * from './protocolUsage';
