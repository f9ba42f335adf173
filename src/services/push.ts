import type { Notification } from '@/api/types';

/** After `denied`, only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** The data that the server sends with a push notification. */
export type NotificationLink = Pick<Notification, 'id' | 'tripId' | 'targetType' | 'targetId'>;

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the APNs or FCM token, and rejects where the device has neither. */
  getDeviceToken(): Promise<string>;
  /** Invalidates the token and removes the delivered notifications. */
  unregisterDevice(): Promise<void>;
  /** Calls `listener` for each tap, including one that started the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: (link: NotificationLink) => void): () => void;
}
