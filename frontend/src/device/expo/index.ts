import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../adapters';
import { ExpoDatePicker } from './ExpoDatePicker';
import { expoFileExchange } from './expoFileExchange';
import { expoFileStorage } from './expoFileStorage';
import { expoHaptics } from './expoHaptics';
import { expoNetwork } from './expoNetwork';
import { ExpoPdfViewer } from './ExpoPdfViewer';
import { expoPrinter } from './expoPrinter';
import { expoScanner } from './expoScanner';
import { expoSecureStorage } from './expoSecureStorage';
import { expoStorage } from './expoStorage';

export const expoAdapters: DeviceAdapters = {
  storage: expoStorage,
  secureStorage: expoSecureStorage,
  fileStorage: expoFileStorage,
  fileExchange: expoFileExchange,
  printer: expoPrinter,
  scanner: expoScanner,
  haptics: expoHaptics,
  network: expoNetwork,
  generateId: randomUUID,
  DatePicker: ExpoDatePicker,
  PdfViewer: ExpoPdfViewer,
};
