export * from './waterCommands';
export * from './waterRanges';
export * from './waterReadings';
export * from './waterStatus';
export * from './waterSystems';
