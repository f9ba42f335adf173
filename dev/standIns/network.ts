import { AxiosError, getAdapter } from 'axios';

import type { ApiConnection, NetworkMonitor } from '@/services/types';

import { readDeviceSettings, subscribeToDeviceSettings } from './deviceSettings';

export function isDeviceConnected(deviceId: string): boolean {
  return navigator.onLine && !readDeviceSettings(deviceId).isOffline;
}

export function createApiConnection(deviceId: string): ApiConnection {
  const sendRequest = getAdapter('xhr');
  return {
    baseUrl: readDeviceSettings(deviceId).apiUrl,
    async adapter(config) {
      if (!isDeviceConnected(deviceId)) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return sendRequest(config);
    },
  };
}

export function createNetworkMonitor(deviceId: string): NetworkMonitor {
  return {
    subscribe(listener) {
      const notifyListener = (): void => listener(isDeviceConnected(deviceId));
      const unsubscribeFromSettings = subscribeToDeviceSettings(deviceId, notifyListener);
      window.addEventListener('online', notifyListener);
      window.addEventListener('offline', notifyListener);
      return () => {
        unsubscribeFromSettings();
        window.removeEventListener('online', notifyListener);
        window.removeEventListener('offline', notifyListener);
      };
    },
  };
}
