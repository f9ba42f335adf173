import type { ApiClient } from './client';
import type { NotificationPage } from './types';

const PAGE_SIZE = 30;

export async function fetchNotificationPage(
  api: ApiClient,
  cursor: string | null,
  signal: AbortSignal,
): Promise<NotificationPage> {
  const params = { cursor, limit: PAGE_SIZE };
  return (await api.get<NotificationPage>('/notifications', { params, signal })).data;
}

/** Marks one notification as read, or all of them if `notificationId` is null. */
export async function markNotificationsRead(api: ApiClient, notificationId: string | null): Promise<void> {
  await api.post(notificationId ? `/notifications/${notificationId}/read` : '/notifications/read', {});
}

export async function registerPushToken(api: ApiClient, token: string): Promise<void> {
  await api.put('/me/push-token', { token });
}
