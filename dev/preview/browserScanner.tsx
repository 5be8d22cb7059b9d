import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BarcodeScanner, CameraPermission, CameraViewProps } from '@/device';

import { CameraScene } from './CameraScene';
import {
  CAMERA_ERROR_EVENT_TYPE,
  CAMERA_PERMISSION_KEY,
  CAMERA_TEST_ID,
  SCAN_EVENT_TYPE,
} from './previewControls';

async function getPermission(): Promise<CameraPermission> {
  const permission = localStorage.getItem(CAMERA_PERMISSION_KEY);
  return permission === 'denied' || permission === 'blocked' ? permission : 'granted';
}

function CameraView({ isTorchOn, onScan, onError }: CameraViewProps) {
  useEffect(() => {
    function handleScan(event: Event) {
      if (event instanceof CustomEvent) onScan(String(event.detail));
    }
    window.addEventListener(SCAN_EVENT_TYPE, handleScan);
    return () => window.removeEventListener(SCAN_EVENT_TYPE, handleScan);
  }, [onScan]);

  useEffect(() => {
    window.addEventListener(CAMERA_ERROR_EVENT_TYPE, onError);
    return () => window.removeEventListener(CAMERA_ERROR_EVENT_TYPE, onError);
  }, [onError]);

  return (
    <View testID={CAMERA_TEST_ID} style={StyleSheet.absoluteFill}>
      <CameraScene isTorchOn={isTorchOn} />
    </View>
  );
}

export const browserScanner: BarcodeScanner = {
  getPermission,
  requestPermission: getPermission,
  /** Acts as a user who allows the camera in the system settings. */
  openSettings: async () => localStorage.removeItem(CAMERA_PERMISSION_KEY),
  CameraView,
};
