import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { currentInstant, instant } from '../columns.js';
import { trips } from './trips.js';
import { users } from './users.js';

const NOTIFICATION_TYPES = [
  'member_joined',
  'plan_changed',
  'option_chosen',
  'vote_cast',
  'photo_added',
  'comment_added',
  'draft_ready',
  'draft_failed',
] as const;
const TARGET_TYPES = ['trip', 'member', 'item', 'branch', 'costLine', 'albumEntry', 'aiJob'] as const;

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a finished draft. */
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** Describes the first event, without the actor's name: "added a photo". */
    summary: text().notNull(),
    /** The number of events merged into this notification. */
    eventCount: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.tripId, table.actorId, table.createdAt),
    index().on(table.actorId),
  ],
);
