import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.js';
import { currentInstant, hasValidLength, instant, isValidAmount, isValidCoordinatePair } from '../columns.js';
import { users, versionColumns } from './users.js';

export const roleEnum = pgEnum('member_role', ['owner', 'member']);

export const trips = pgTable(
  'trips',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    destination: text().notNull(),
    destLat: doublePrecision(),
    destLon: doublePrecision(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    partySize: integer().notNull().default(1),
    budgetMinor: bigint({ mode: 'number' }),
    createdByAi: boolean().notNull().default(false),
    // No foreign key: a photo ID may name an upload that is still pending.
    coverPhotoId: uuid(),
    revision: integer().notNull().default(1),
    createdAt: instant().notNull().default(currentInstant),
    ...versionColumns,
  },
  (table) => [
    index().on(table.ownerId),
    index().on(table.updatedBy),
    check('trips_title_check', hasValidLength(table.title, limits.tripTitleLength)),
    check('trips_date_order_check', sql`${table.endDate} >= ${table.startDate}`),
    check(
      'trips_duration_check',
      sql`${table.endDate} - ${table.startDate} < ${limits.tripDays}`.inlineParams(),
    ),
    check('trips_coordinates_check', isValidCoordinatePair(table.destLat, table.destLon)),
    check('trips_party_size_check', sql`${table.partySize} >= 1`),
    check('trips_budget_check', isValidAmount(table.budgetMinor)),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    tripId: uuid()
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    joinedAt: instant().notNull().default(currentInstant),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.userId] }), index().on(table.userId)],
);

/** The result of each write that carried an Idempotency-Key, returned again if the write is repeated. */
export const writeResults = pgTable(
  'write_results',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    idempotencyKey: text().notNull(),
    /** The request's method and path. */
    operation: text().notNull(),
    /** Null, like `revision`, for a write to a private phrase. */
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    revision: integer(),
    result: json(),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [primaryKey({ columns: [table.userId, table.idempotencyKey] }), index().on(table.tripId)],
);
