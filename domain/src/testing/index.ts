export * from './generateTestId';
export * from './TestLab';
