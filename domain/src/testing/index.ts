export * from './createCrossFixture';
export * from './createExperimentFixture';
export * from './generateTestId';
export * from './TestLab';
export * from './transferFixtures';
