import type { DeviceAdapters } from '@/device';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileExchange } from './browserFileExchange';
import { browserFileStorage } from './browserFileStorage';
import { browserNetwork } from './browserNetwork';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { browserPrinter } from './browserPrinter';
import { browserScanner } from './browserScanner';
import { createBrowserStorage } from './createBrowserStorage';

export const browserAdapters: DeviceAdapters = {
  storage: createBrowserStorage('tankside-storage'),
  secureStorage: createBrowserStorage('tankside-secrets'),
  fileStorage: browserFileStorage,
  fileExchange: browserFileExchange,
  printer: browserPrinter,
  scanner: browserScanner,
  haptics: { playFeedback() {} },
  network: browserNetwork,
  generateId: () => crypto.randomUUID(),
  DatePicker: BrowserDatePicker,
  PdfViewer: BrowserPdfViewer,
};
