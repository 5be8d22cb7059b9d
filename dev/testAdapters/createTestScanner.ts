import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { BarcodeScanner, CameraPermission, CameraViewProps } from '@/device';

export interface TestScanner extends BarcodeScanner {
  permission: CameraPermission;
  /** What the user answers when the app asks while `permission` is `denied`. */
  promptResult: CameraPermission;
  openSettingsCount: number;
  readonly isCameraActive: boolean;
  readonly isTorchOn: boolean;
  /** Holds a label in front of the camera. Throws if the camera is not active. */
  emitScan(code: string): void;
  /** Reports that the camera cannot start. Throws if the camera is not active. */
  emitError(): void;
}

export function createTestScanner(permission: CameraPermission = 'granted'): TestScanner {
  let mountedProps: CameraViewProps | null = null;

  function getMountedProps(): CameraViewProps {
    if (!mountedProps) throw new Error('CameraView is not mounted');
    return mountedProps;
  }

  function CameraView(props: CameraViewProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  const scanner: TestScanner = {
    permission,
    promptResult: 'denied',
    openSettingsCount: 0,
    CameraView,
    get isCameraActive() {
      return mountedProps !== null;
    },
    get isTorchOn() {
      return mountedProps?.isTorchOn ?? false;
    },
    async getPermission() {
      return scanner.permission;
    },
    async requestPermission() {
      if (scanner.permission === 'denied') scanner.permission = scanner.promptResult;
      return scanner.permission;
    },
    async openSettings() {
      scanner.openSettingsCount += 1;
    },
    emitScan(code) {
      act(() => {
        getMountedProps().onScan(code);
      });
    },
    emitError() {
      act(() => {
        getMountedProps().onError();
      });
    },
  };
  return scanner;
}
