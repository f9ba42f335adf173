import { and, count, eq, getTableColumns, inArray, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { getOnlyRow, memoizeStatement, type Database } from '../../db/database.js';
import {
  buildPage,
  getPageParameters,
  isAfterCursor,
  orderNewestFirst,
  rowLimit,
} from '../../db/pagination.js';
import { notifications } from '../../db/schema/notifications.js';
import { trips } from '../../db/schema/trips.js';
import { users } from '../../db/schema/users.js';
import type { PageQuery } from '../../schemas/pagination.js';
import type { Notification, NotificationPage } from './schemas.js';
import { addNotificationText } from './text.js';

function isUnreadBy(userId: string | Placeholder): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.read, false));
}

const getStatements = memoizeStatement((executor) => {
  const userId = sql.placeholder('userId');
  const joinedRows = executor
    .select({ ...getTableColumns(notifications), tripTitle: trips.title, actorName: users.displayName })
    .from(notifications)
    .leftJoin(trips, eq(trips.id, notifications.tripId))
    .leftJoin(users, eq(users.id, notifications.actorId))
    .as('joined_rows');

  return {
    selectOne: executor
      .select()
      .from(joinedRows)
      .where(eq(joinedRows.id, sql.placeholder('id')))
      .prepare('select_notification'),
    selectPage: executor
      .select()
      .from(joinedRows)
      .where(and(eq(joinedRows.userId, userId), isAfterCursor(joinedRows)))
      .orderBy(...orderNewestFirst(joinedRows))
      .limit(rowLimit)
      .prepare('select_notification_page'),
    countUnread: executor
      .select({ unreadCount: count() })
      .from(notifications)
      .where(isUnreadBy(userId))
      .prepare('count_unread_notifications'),
  };
});

export async function findNotification(database: Database, id: string): Promise<Notification | undefined> {
  const [row] = await getStatements(database).selectOne.execute({ id });
  return row && addNotificationText(row);
}

export async function listNotifications(
  database: Database,
  userId: string,
  query: PageQuery,
): Promise<NotificationPage> {
  const { selectPage, countUnread } = getStatements(database);
  const rows = await selectPage.execute({ userId, ...getPageParameters(query) });
  const { unreadCount } = getOnlyRow(await countUnread.execute({ userId }));
  return { ...buildPage(rows.map(addNotificationText), query.limit), unreadCount };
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
