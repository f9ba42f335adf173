import { and, exists, isNotNull, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { currentInstant } from '../db/columns.js';
import { runTransaction, type Database } from '../db/database.js';
import { inviteFailures, invites } from '../db/schema/invites.js';
import { notifications } from '../db/schema/notifications.js';
import { photos } from '../db/schema/photos.js';
import { options } from '../db/schema/records.js';
import { trips, writeResults } from '../db/schema/trips.js';
import { sessions, signInCodes } from '../db/schema/users.js';
import { votes } from '../db/schema/votes.js';
import { deleteExpiredAiJobs } from '../modules/ai/jobs/deleteExpiredJobs.js';
import { isRecentCode } from '../modules/auth/service.js';
import { isRecentFailure } from '../modules/invites/acceptInvite.js';
import { deletePhotos } from '../modules/photos/deletion.js';
import { isCoverPhoto, isReferencedByRecord } from '../modules/photos/references.js';
import { isVotedOption } from '../modules/votes/service.js';

/** How long a phone can be offline and still undo a deletion, finish an upload or repeat a write. */
const GRACE_PERIOD = '30 days';
const NOTIFICATION_RETENTION = '90 days';

function isOlderThan(column: PgColumn, interval: string): SQL {
  return lt(column, sql`now() - ${interval}::interval`);
}

async function deleteOrphanedVotes(database: Database): Promise<void> {
  const hasOption = exists(database.select().from(options).where(isVotedOption));

  await database
    .update(votes)
    .set({ orphanedSince: null })
    .where(and(isNotNull(votes.orphanedSince), hasOption));
  await database
    .update(votes)
    .set({ orphanedSince: currentInstant })
    .where(and(isNull(votes.orphanedSince), not(hasOption)));
  await database.delete(votes).where(and(isOlderThan(votes.orphanedSince, GRACE_PERIOD), not(hasOption)));
}

async function deleteUnreferencedPhotos(database: Database): Promise<void> {
  const isCover = exists(database.select().from(trips).where(isCoverPhoto));
  const isReferenced = sql`(${isCover} or ${isReferencedByRecord(database)})`;

  await database
    .update(photos)
    .set({ unreferencedSince: null })
    .where(and(isNotNull(photos.unreferencedSince), isReferenced));
  await database
    .update(photos)
    .set({ unreferencedSince: currentInstant })
    .where(and(isNull(photos.unreferencedSince), not(isReferenced)));
  await runTransaction(database, (transaction) =>
    deletePhotos(transaction, and(isOlderThan(photos.unreferencedSince, GRACE_PERIOD), not(isReferenced))),
  );
}

/** The daily clean-up. */
export async function deleteExpiredData(database: Database): Promise<void> {
  await database.delete(sessions).where(lt(sessions.expiresAt, currentInstant));
  await database.delete(invites).where(lt(invites.expiresAt, currentInstant));
  await database.delete(signInCodes).where(not(isRecentCode));
  await database.delete(inviteFailures).where(not(isRecentFailure));
  await database.delete(writeResults).where(isOlderThan(writeResults.createdAt, GRACE_PERIOD));
  await database.delete(notifications).where(isOlderThan(notifications.createdAt, NOTIFICATION_RETENTION));
  await deleteExpiredAiJobs(database);
  await deleteOrphanedVotes(database);
  await deleteUnreferencedPhotos(database);
}
