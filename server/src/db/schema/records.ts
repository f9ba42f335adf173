// The foreign keys between these tables are deferrable, which Drizzle cannot declare.
// They are in migrations/0001_record_references.sql.
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { limits } from '../../limits.js';
import { currentInstant, hasValidLength, instant, isValidAmount, isValidCoordinatePair } from '../columns.js';
import { trips } from './trips.js';
import { users, versionColumns } from './users.js';

export const itemKindEnum = pgEnum('item_kind', ['sight', 'meal', 'transport', 'stay', 'other']);
export const optionSourceEnum = pgEnum('option_source', [
  'manual',
  'ai_rain',
  'ai_slow',
  'ai_cheap',
  'ai_quiet',
]);
export const optionTagEnum = pgEnum('option_tag', ['main', 'backup', 'rain', 'slower', 'cheaper', 'quiet']);
export const albumEntryTypeEnum = pgEnum('album_entry_type', ['photo', 'place', 'note']);

const recordColumns = {
  id: uuid().primaryKey(),
  tripId: uuid()
    .notNull()
    .references(() => trips.id, { onDelete: 'cascade' }),
  ...versionColumns,
};

const authorColumns = {
  authorId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  createdAt: instant().notNull().default(currentInstant),
};

export const items = pgTable(
  'items',
  {
    ...recordColumns,
    /** Null for an item on the main line. */
    optionId: uuid(),
    day: date().notNull(),
    sortIndex: integer().notNull().default(0),
    kind: itemKindEnum().notNull(),
    title: text().notNull(),
    startAt: instant(),
    endAt: instant(),
    timeZone: text().notNull(),
    endTimeZone: text(),
    placeName: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    costMinor: bigint({ mode: 'number' }),
    notes: text().notNull().default(''),
    links: text().array().notNull().default([]),
    reservationCode: text(),
    photoIds: uuid().array().notNull().default([]),
    done: boolean().notNull().default(false),
  },
  (table) => [
    unique('items_trip_id_id_unique').on(table.tripId, table.id),
    index().on(table.optionId),
    index().on(table.updatedBy),
    check('items_title_check', hasValidLength(table.title, limits.titleLength)),
    check('items_time_order_check', sql`${table.endAt} > ${table.startAt}`),
    check('items_coordinates_check', isValidCoordinatePair(table.lat, table.lon)),
    check('items_cost_check', isValidAmount(table.costMinor)),
  ],
);

export const branches = pgTable(
  'branches',
  {
    ...recordColumns,
    label: text().notNull(),
    day: date().notNull(),
    sortIndex: integer().notNull().default(0),
    chosenOptionId: uuid(),
  },
  (table) => [
    unique('branches_trip_id_id_unique').on(table.tripId, table.id),
    index().on(table.updatedBy),
    check('branches_label_check', hasValidLength(table.label, limits.titleLength)),
  ],
);

export const options = pgTable(
  'options',
  {
    ...recordColumns,
    branchId: uuid().notNull(),
    name: text().notNull(),
    sortIndex: integer().notNull().default(0),
    source: optionSourceEnum().notNull().default('manual'),
    tag: optionTagEnum(),
    notes: text().notNull().default(''),
  },
  (table) => [
    unique('options_trip_id_id_unique').on(table.tripId, table.id),
    unique('options_branch_id_id_unique').on(table.branchId, table.id),
    index().on(table.updatedBy),
    check('options_name_check', hasValidLength(table.name, limits.titleLength)),
  ],
);

/** Costs that belong to no item. An item's cost is stored on the item alone. */
export const costLines = pgTable(
  'cost_lines',
  {
    ...recordColumns,
    label: text().notNull(),
    date: date(),
    amountMinor: bigint({ mode: 'number' }),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [
    index().on(table.tripId),
    index().on(table.updatedBy),
    check('cost_lines_label_check', hasValidLength(table.label, limits.titleLength)),
    check('cost_lines_amount_check', isValidAmount(table.amountMinor)),
  ],
);

export const todos = pgTable(
  'todos',
  {
    ...recordColumns,
    itemId: uuid(),
    text: text().notNull(),
    done: boolean().notNull().default(false),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [
    index().on(table.tripId, table.itemId),
    index().on(table.updatedBy),
    check('todos_text_check', hasValidLength(table.text, limits.shortTextLength)),
  ],
);

export const phrases = pgTable(
  'phrases',
  {
    ...recordColumns,
    /** Null for a phrase that is private to `userId`. */
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    /** Null for a trip's phrase whose author deleted their account. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    source: text().notNull(),
    target: text().notNull(),
    transliteration: text(),
    lang: text().notNull(),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [
    index().on(table.tripId),
    index().on(table.userId),
    index().on(table.updatedBy),
    check('phrases_owner_check', sql`${table.tripId} is not null or ${table.userId} is not null`),
  ],
);

export const albumEntries = pgTable(
  'album_entries',
  {
    ...recordColumns,
    ...authorColumns,
    type: albumEntryTypeEnum().notNull(),
    // No foreign key: a photo ID may name an upload that is still pending.
    photoId: uuid(),
    blobUrl: text().generatedAlwaysAs(sql`'/trips/' || trip_id::text || '/photos/' || photo_id::text`),
    placeName: text(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    day: date(),
    text: text().notNull().default(''),
  },
  (table) => [
    unique('album_entries_trip_id_id_unique').on(table.tripId, table.id),
    index().on(table.tripId, table.createdAt, table.id),
    index().on(table.photoId),
    index().on(table.authorId),
    index().on(table.updatedBy),
    check('album_entries_photo_check', sql`${table.type} <> 'photo' or ${table.photoId} is not null`),
    check('album_entries_coordinates_check', isValidCoordinatePair(table.lat, table.lon)),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...recordColumns,
    ...authorColumns,
    entryId: uuid().notNull(),
    text: text().notNull(),
  },
  (table) => [
    index().on(table.tripId, table.createdAt, table.id),
    index().on(table.entryId),
    index().on(table.authorId),
    index().on(table.updatedBy),
    check('comments_text_check', hasValidLength(table.text, limits.shortTextLength)),
  ],
);
