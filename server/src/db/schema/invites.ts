import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { currentInstant, instant } from '../columns.js';
import { trips } from './trips.js';
import { platformEnum, users } from './users.js';

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: platformEnum().notNull(),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [
    index().on(table.tripId),
    index().on(table.createdBy),
    check('invites_code_check', sql`char_length(${table.code}) = 8`),
  ],
);

/** One row per rejected invite code, counted for the hourly limit. */
export const inviteFailures = pgTable(
  'invite_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
