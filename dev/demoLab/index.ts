export * from './createCompleteLab';
export * from './createDemoLab';
export * from './SeededRandom';
