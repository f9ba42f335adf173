import { addNetworkStateListener } from 'expo-network';

import type { NetworkMonitor } from '../types';

export const network: NetworkMonitor = {
  subscribe(listener) {
    // `isInternetReachable` is ignored, because the server may be on the local network.
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
    return () => subscription.remove();
  },
};
