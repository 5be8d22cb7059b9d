import type { AxiosAdapter } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';

import type { FileExchange, FileStorage, PdfViewerProps, Printer } from './fileAdapters';
import type { BarcodeScanner, DatePickerProps, Haptics } from './inputAdapters';
import type { KeyValueStorage, SecureStorage } from './storageAdapters';

export interface NetworkMonitor {
  /** Reports each change of the device's connection. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** Everything that differs off the device. The entry point passes it to `<App>`. */
export interface DeviceAdapters {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  fileStorage: FileStorage;
  fileExchange: FileExchange;
  printer: Printer;
  scanner: BarcodeScanner;
  haptics: Haptics;
  network: NetworkMonitor;
  /** Replaces the transport of the API client. */
  httpAdapter?: AxiosAdapter;
  /** Returns a random UUID. */
  generateId: () => string;
  DatePicker: ComponentType<DatePickerProps>;
  /** Fills its parent. */
  PdfViewer: ComponentType<PdfViewerProps>;
}

export const AdaptersContext = createContext<DeviceAdapters | null>(null);

export function useAdapters(): DeviceAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters must be called inside AdaptersContext');
  return adapters;
}
