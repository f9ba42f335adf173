import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { currentInstant, instant } from '../columns.js';
import { trips } from './trips.js';
import { users } from './users.js';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Identifies the upload attempt whose files hold this photo. */
    uploadId: uuid().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull().default(currentInstant),
    /** When the scheduled clean-up first found no record that names this photo. */
    unreferencedSince: instant(),
  },
  (table) => [
    index().on(table.tripId),
    index().on(table.authorId),
    check('photos_size_check', sql`${table.width} > 0 and ${table.height} > 0`),
  ],
);
