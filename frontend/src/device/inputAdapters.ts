import type { ComponentType } from 'react';

/** `blocked` is a denial that only the system settings can reverse. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface CameraViewProps {
  isTorchOn: boolean;
  /** Called with the text of a QR or Code128 label, repeatedly while the label is in view. */
  onScan: (code: string) => void;
  /** Called if the camera cannot start. */
  onError: () => void;
}

export interface BarcodeScanner {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt, unless permission is already granted or blocked. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent. The camera runs only while this is mounted. */
  CameraView: ComponentType<CameraViewProps>;
}

export interface Haptics {
  /** Never throws: a device without a vibration motor does nothing. */
  playFeedback(kind: 'success' | 'warning'): void;
}

export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'datetime';
  /** Every `Date` is read and returned in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
