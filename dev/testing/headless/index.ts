// This entry point does not load the screens, so a test that renders nothing starts faster.
export { TEST_SERVER_ADDRESS, type TestDevice } from '../device';
export * from './createTestDevice';
