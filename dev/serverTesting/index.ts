export { TEST_PASSWORD } from '../labSeed';
export { runQuery, seedLab } from '../server';
export * from './ApiClient';
export * from './createTestDatabase';
export * from './databaseBackup';
export * from './startServerProcess';
export * from './startTestServer';
