import type { NetworkMonitor } from '@/device';

type ConnectionListener = (isConnected: boolean) => void;

export class TestNetwork implements NetworkMonitor {
  private readonly listeners = new Set<ConnectionListener>();

  /** Reports a change of connection to the app. It does not make requests fail. */
  setConnected(isConnected: boolean): void {
    this.listeners.forEach((listener) => listener(isConnected));
  }

  subscribe(listener: ConnectionListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
