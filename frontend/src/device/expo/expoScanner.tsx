import {
  Camera,
  CameraView as ExpoCameraView,
  type BarcodeSettings,
  type PermissionResponse,
} from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import type { BarcodeScanner, CameraPermission, CameraViewProps } from '../inputAdapters';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'code128'] };

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function CameraView({ isTorchOn, onScan, onError }: CameraViewProps) {
  return (
    <ExpoCameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const expoScanner: BarcodeScanner = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  CameraView,
};
