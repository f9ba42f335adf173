import { foreignKey, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { memberships } from './trips.js';

/** `branchId` and `optionId` have no foreign key, so undoing a deletion brings the votes back. */
export const votes = pgTable(
  'votes',
  {
    tripId: uuid().notNull(),
    userId: uuid().notNull(),
    branchId: uuid().notNull(),
    optionId: uuid().notNull(),
    /** When the scheduled clean-up first found the option missing. */
    orphanedSince: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.userId, table.branchId] }),
    foreignKey({
      name: 'votes_membership_fk',
      columns: [table.tripId, table.userId],
      foreignColumns: [memberships.tripId, memberships.userId],
    }).onDelete('cascade'),
  ],
);
