export { createTestAdapters, type TestAdapters } from './createTestAdapters';
export { createTestScanner } from './createTestScanner';
export { MemoryFileStorage } from './MemoryFileStorage';
export { MemoryStorage } from './MemoryStorage';
