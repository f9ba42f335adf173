import type { Database } from '../database';
import { defineRoute } from '../defineRoute';
import { selectPage } from '../selectPage';

function listNotifications({ notifications }: Database, userId: string) {
  return notifications.filter((notification) => notification.userId === userId);
}

export const notificationRoutes = [
  defineRoute('get', '/notifications', ({ database, user, query }) => {
    const notifications = listNotifications(database, user.id);
    return {
      ...selectPage(notifications, query),
      unreadCount: notifications.filter(({ read }) => !read).length,
    };
  }),

  defineRoute('post', '/notifications/read', ({ database, user }) => {
    for (const notification of listNotifications(database, user.id)) notification.read = true;
  }),

  defineRoute('post', '/notifications/{notificationId}/read', ({ database, user, params }) => {
    const notification = listNotifications(database, user.id).find(({ id }) => id === params.notificationId);
    if (notification) notification.read = true;
  }),

  defineRoute('put', '/me/push-token', () => {}),
];
