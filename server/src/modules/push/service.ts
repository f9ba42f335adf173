import { and, eq, inArray } from 'drizzle-orm';
import type { AiPush } from '../../adapters/aiPush.js';
import { acquireAdvisoryLock, runTransaction, type Database } from '../../db/database.js';
import { pushTokens, users } from '../../db/schema/users.js';
import type { SessionUser } from '../auth/sessions.js';
import { findNotification } from '../notifications/service.js';

interface PushDependencies {
  database: Database;
  push: AiPush | null;
}

/** Replaces the session's token, and reassigns `token` if another session registered it before. */
export async function setPushToken(database: Database, user: SessionUser, token: string): Promise<void> {
  const owner = { sessionId: user.sessionId, userId: user.id, platform: user.platform };

  await runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `push-token:${user.sessionId}`);
    await transaction.delete(pushTokens).where(eq(pushTokens.sessionId, user.sessionId));
    await transaction
      .insert(pushTokens)
      .values({ ...owner, token })
      .onConflictDoUpdate({ target: pushTokens.token, set: owner });
  });
}

/** Sends nothing if the notification was read or deleted meanwhile, or its user turned notifications off. */
export async function sendPush({ database, push }: PushDependencies, notificationId: string): Promise<void> {
  if (!push) return;
  const notification = await findNotification(database, notificationId);
  if (!notification || notification.read) return;

  const { id, userId, tripId, tripTitle, text, targetType, targetId } = notification;
  const devices = await database
    .select({ token: pushTokens.token, platform: pushTokens.platform })
    .from(pushTokens)
    .innerJoin(users, eq(users.id, pushTokens.userId))
    .where(and(eq(users.id, userId), eq(users.notificationsEnabled, true)));
  if (devices.length === 0) return;

  const { unregisteredTokens } = await push.sendMessage(devices, {
    title: tripTitle ?? 'Branchline',
    body: text,
    data: { id, tripId, targetType, targetId },
  });
  await database.delete(pushTokens).where(inArray(pushTokens.token, unregisteredTokens));
}
