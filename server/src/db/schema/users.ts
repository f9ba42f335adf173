import { boolean, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { currentInstant, instant } from '../columns.js';

export const platformEnum = pgEnum('platform', ['ios', 'android']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  notificationsEnabled: boolean().notNull().default(true),
  createdAt: instant().notNull().default(currentInstant),
});

/** The columns of every editable record. */
export const versionColumns = {
  updatedAt: instant().notNull().default(currentInstant),
  updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
};

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    platform: platformEnum().notNull(),
    createdAt: instant().notNull().default(currentInstant),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row per requested code. The rows of the last hour also count towards the sign-in limits. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    ipAddress: text().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: instant().notNull().default(currentInstant),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** One token per device. Signing out deletes it with the session. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .unique('push_tokens_session_id_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: platformEnum().notNull(),
  },
  (table) => [index().on(table.userId)],
);
