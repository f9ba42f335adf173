import { hash, randomBytes } from 'node:crypto';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { memoizeStatement, type Database, type QueryExecutor } from '../../db/database.js';
import { sessions, users } from '../../db/schema/users.js';
import type { Platform } from '../../schemas/fields.js';
import type { User } from '../users/schemas.js';

export interface SessionUser extends User {
  sessionId: string;
  platform: Platform;
}

const nextExpiry = sql`now() + interval '180 days'`;

const getSessionStatement = memoizeStatement((executor) =>
  executor
    .select({
      ...getTableColumns(users),
      sessionId: sessions.id,
      platform: sessions.platform,
      isDueForRenewal: sql<boolean>`${sessions.expiresAt} < ${nextExpiry} - interval '1 day'`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)))
    .prepare('select_session'),
);

/** Returns the new session's bearer token. Only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  userId: string,
  platform: Platform,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor
    .insert(sessions)
    .values({ userId, platform, tokenHash: hash('sha256', token), expiresAt: nextExpiry });
  return token;
}

/** Returns the token's user, or null. Use extends the session, with at most one write a day. */
export async function authenticateToken(database: Database, token: string): Promise<SessionUser | null> {
  const [row] = await getSessionStatement(database).execute({ tokenHash: hash('sha256', token) });
  if (!row) return null;

  const { isDueForRenewal, ...user } = row;
  if (isDueForRenewal) {
    await database.update(sessions).set({ expiresAt: nextExpiry }).where(eq(sessions.id, user.sessionId));
  }
  return user;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
