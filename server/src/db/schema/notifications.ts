import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { currentInstant, instant } from '../columns.js';
import { trips } from './trips.js';
import { users } from './users.js';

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
    type: text().notNull(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    text: text().notNull(),
    /** The number of events merged into this notification. */
    eventCount: integer().notNull().default(1),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.tripId),
    index().on(table.actorId),
  ],
);
