import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters, type CameraPermission } from '@/device';

/** Asks for the camera once, and notices a change made in the system settings. */
export function useCameraPermission() {
  const { scanner } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void scanner.requestPermission().then(setPermission, () => setPermission('denied'));
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void scanner.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [scanner]);

  return {
    permission,
    requestPermission: () => void scanner.requestPermission().then(setPermission),
  };
}
