export { TEST_PASSWORD } from '../labSeed';
export * from './createAxiosAdapter';
export * from './MemoryServer';
