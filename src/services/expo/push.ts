import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';

import type { NotificationLink, PushPermission, PushService } from '../push';

/** The server names this channel in each Android message. */
const ANDROID_CHANNEL_ID = 'trips';

function toPushPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  // Before Android 13 there is no prompt, so a missing permission was turned off in the system settings.
  const hasPrompt = Platform.OS !== 'android' || Platform.Version >= 33;
  return hasPrompt && canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the prompt nor a notification until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications:channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createPushService(): PushService {
  // Without a handler, a notification that arrives in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    async getDeviceToken() {
      await createAndroidChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    async unregisterDevice() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const { data } = notification.request.content;
        if (data?.targetType) listener(data as NotificationLink);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
