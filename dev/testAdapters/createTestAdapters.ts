import { randomUUID } from 'node:crypto';

import type { DeviceAdapters } from '@/device';

import { createTestScanner, type TestScanner } from './createTestScanner';
import { MemoryFileStorage } from './MemoryFileStorage';
import { MemoryStorage } from './MemoryStorage';
import { TestDatePicker } from './TestDatePicker';
import { TestFileExchange } from './TestFileExchange';
import { TestHaptics } from './TestHaptics';
import { TestNetwork } from './TestNetwork';
import { TestPdfViewer } from './TestPdfViewer';
import { TestPrinter } from './TestPrinter';

export interface TestAdapters extends DeviceAdapters {
  storage: MemoryStorage;
  secureStorage: MemoryStorage;
  fileStorage: MemoryFileStorage;
  fileExchange: TestFileExchange;
  printer: TestPrinter;
  scanner: TestScanner;
  haptics: TestHaptics;
  network: TestNetwork;
}

/** Returns one device's in-memory adapters. */
export function createTestAdapters(overrides: Partial<TestAdapters> = {}): TestAdapters {
  return {
    storage: new MemoryStorage(),
    secureStorage: new MemoryStorage(),
    fileStorage: new MemoryFileStorage(),
    fileExchange: new TestFileExchange(),
    printer: new TestPrinter(),
    scanner: createTestScanner(),
    haptics: new TestHaptics(),
    network: new TestNetwork(),
    generateId: () => randomUUID(),
    DatePicker: TestDatePicker,
    PdfViewer: TestPdfViewer,
    ...overrides,
  };
}
