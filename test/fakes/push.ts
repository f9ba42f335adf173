import type { NotificationLink, PushPermission } from '@/services/push';

import { createLaunchEvents } from './createLaunchEvents';

export function createFakePush() {
  const { emit: tapNotification, subscribe: subscribeToTaps } = createLaunchEvents<NotificationLink>();

  const push = {
    permission: 'undetermined' as PushPermission,
    tapNotification,
    subscribeToTaps,
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') push.permission = 'granted';
      return push.permission;
    },
    getDeviceToken: async () => 'device-token',
    unregisterDevice: jest.fn(async () => {}),
  };
  return push;
}
