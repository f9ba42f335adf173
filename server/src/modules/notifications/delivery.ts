import { and, eq, gt, ne, notInArray, sql } from 'drizzle-orm';
import { currentInstant } from '../../db/columns.js';
import { getOnlyRow, memoizeStatement, type Transaction } from '../../db/database.js';
import { notifications } from '../../db/schema/notifications.js';
import { memberships } from '../../db/schema/trips.js';
import { enqueueJob } from '../../jobs/queue.js';
import type { TripWrite } from '../writes/types.js';

export type Activity = Pick<
  typeof notifications.$inferInsert,
  'type' | 'targetType' | 'targetId' | 'summary' | 'eventCount'
>;

/** Lets a burst accumulate, so that its one push says "added 12 photos". */
const BURST_PUSH_DELAY_MS = 20_000;
const PUSH_ATTEMPTS = 5;

// One statement for all recipients, because it runs while the trip's row lock is held. That lock also
// prevents two writes from starting the same burst.
const getMergeOrInsertStatement = memoizeStatement((executor) => {
  // As subqueries these values are hidden from the planner, which then reuses one plan.
  const tripId = sql`(select ${sql.placeholder('tripId')}::uuid)`;
  const actorId = sql`(select ${sql.placeholder('actorId')}::uuid)`;
  const type = sql`${sql.placeholder('type')}`;
  const targetType = sql`${sql.placeholder('targetType')}`;
  const targetId = sql`${sql.placeholder('targetId')}::uuid`;
  const eventCount = sql`${sql.placeholder('eventCount')}::integer`;

  const isOpenBurst = and(
    eq(notifications.tripId, tripId),
    eq(notifications.actorId, actorId),
    eq(notifications.type, type),
    eq(notifications.read, false),
    gt(notifications.createdAt, sql`now() - interval '15 minutes'`),
  );
  const merged = executor.$with('merged').as(
    executor
      .update(notifications)
      .set({ targetType, targetId, eventCount: sql`${notifications.eventCount} + ${eventCount}` })
      .where(isOpenBurst)
      .returning({ userId: notifications.userId }),
  );
  const newRows = executor
    .select({
      id: sql`gen_random_uuid()`.as('id'),
      userId: memberships.userId,
      tripId: memberships.tripId,
      actorId: actorId.as('actor_id'),
      type: type.as('type'),
      targetType: targetType.as('target_type'),
      targetId: targetId.as('target_id'),
      summary: sql`${sql.placeholder('summary')}`.as('summary'),
      eventCount: eventCount.as('event_count'),
      read: sql`false`.as('read'),
      createdAt: currentInstant.as('created_at'),
    })
    .from(memberships)
    .where(
      and(
        eq(memberships.tripId, tripId),
        ne(memberships.userId, actorId),
        notInArray(memberships.userId, sql`(select user_id from merged)`),
      ),
    );

  return executor
    .with(merged)
    .insert(notifications)
    .select(newRows)
    .returning({ id: notifications.id })
    .prepare('merge_or_insert_notifications');
});

/** Notifies every member but the actor. Activity of one type merges into a recent unread notification. */
export async function notifyMembers(
  { transaction, userId, trip }: TripWrite,
  activity: Activity,
): Promise<void> {
  const insertedRows = await getMergeOrInsertStatement(transaction).execute({
    eventCount: 1,
    ...activity,
    tripId: trip.id,
    actorId: userId,
  });
  for (const { id } of insertedRows) {
    await enqueueJob(
      transaction,
      'sendPush',
      { notificationId: id },
      { delayMs: BURST_PUSH_DELAY_MS, maxAttempts: PUSH_ATTEMPTS },
    );
  }
}

/** Notifies one user of an event that has no actor, so `summary` is the whole text. */
export async function notifyUser(
  transaction: Transaction,
  activity: Activity & { userId: string },
): Promise<void> {
  const { id } = getOnlyRow(await transaction.insert(notifications).values(activity).returning());
  await enqueueJob(transaction, 'sendPush', { notificationId: id }, { maxAttempts: PUSH_ATTEMPTS });
}
