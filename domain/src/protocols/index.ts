export * from './checkSpawn';
export * from './protocolUsage';
