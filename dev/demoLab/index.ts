export * from './createDemoLab';
export * from './SeededRandom';
