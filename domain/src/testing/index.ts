export * from './generateTestId';
export * from './TestLab';
export * from './transferFixtures';
