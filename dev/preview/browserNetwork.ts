import type { NetworkMonitor } from '@/device';

export const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const reportConnection = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};
