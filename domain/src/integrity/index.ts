export * from './ancestry';
export * from './recordUsage';
export * from './slots';
