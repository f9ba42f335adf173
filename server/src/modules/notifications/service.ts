import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { buildPage, isAfterCursor, orderNewestFirst } from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import type { PageQuery } from '../../schemas/pagination.js';
import type { Notification, NotificationPage } from './schemas.js';
import { formatNotificationText } from './text.js';

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.read, false));
}

export async function selectNotifications(
  database: Database,
  condition: SQL | undefined,
  limit: number,
): Promise<Notification[]> {
  const rows = await database
    .select({ ...getTableColumns(notifications), tripTitle: trips.title, actorName: users.displayName })
    .from(notifications)
    .leftJoin(trips, eq(trips.id, notifications.tripId))
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(condition)
    .orderBy(...orderNewestFirst(notifications))
    .limit(limit);
  return rows.map((row) => ({ ...row, text: formatNotificationText(row) }));
}

export async function listNotifications(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const isOnPage = and(eq(notifications.userId, userId), isAfterCursor(notifications, cursor));
  const rows = await selectNotifications(database, isOnPage, limit + 1);
  return { ...buildPage(rows, limit), unreadCount: await database.$count(notifications, isUnreadBy(userId)) };
}

/** Marks one notification as read, or all of the user's if `notificationId` is omitted. */
export async function markNotificationsRead(
  database: Database,
  userId: string,
  notificationId?: string,
): Promise<void> {
  const hasId = notificationId ? eq(notifications.id, notificationId) : undefined;
  // A locked row is receiving a new event, so it stays unread. Waiting for that write could deadlock.
  const unreadIds = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isUnreadBy(userId), hasId))
    .for('no key update', { skipLocked: true });
  await database.update(notifications).set({ read: true }).where(inArray(notifications.id, unreadIds));
}
