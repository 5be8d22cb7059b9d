import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../adapters';

// By default NetInfo polls a Google address. Only the lab's server matters, and sync tests that.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const expoNetwork: NetworkMonitor = {
  /** An unknown state counts as connected, so that sync is attempted. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
};
