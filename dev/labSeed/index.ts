export * from './createSeedCommit';
export * from './testPassword';
