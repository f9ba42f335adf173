import type { PushService } from '@/services/push';

import { readDeviceSettings } from './deviceSettings';

/** Grants the permission without a prompt. The dev server prints the messages that it would send. */
export function createPushService(deviceId: string): PushService {
  const permissionKey = `${deviceId}:pushPermission`;
  return {
    async getPermission() {
      if (readDeviceSettings(deviceId).isPushDenied) return 'denied';
      return localStorage.getItem(permissionKey) ? 'granted' : 'undetermined';
    },
    async requestPermission() {
      localStorage.setItem(permissionKey, 'granted');
      return 'granted';
    },
    getDeviceToken: async () => deviceId,
    unregisterDevice: async () => {},
    subscribeToTaps: () => () => {},
  };
}
