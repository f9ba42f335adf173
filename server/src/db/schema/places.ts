import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  real,
  text,
} from 'drizzle-orm/pg-core';

/** Sorted by code point, so that every key with a given prefix lies in one index range. */
const codePointText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

export const placeKindEnum = pgEnum('place_kind', ['city', 'region', 'country', 'airport', 'sight']);

export const places = pgTable('places', {
  id: integer().primaryKey(),
  name: text().notNull(),
  label: text().notNull(),
  kind: placeKindEnum().notNull(),
  countryCode: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  language: text(),
  /** Search words that may accompany the name, such as its region and country, each between spaces. */
  qualifiers: text().notNull(),
});

export const placeNames = pgTable(
  'place_names',
  {
    searchKey: codePointText().notNull(),
    // No foreign key: one transaction replaces both tables, and a check per row would double its duration.
    placeId: integer().notNull(),
    /** False for a translation, a code or a part of a name. Typing errors are not corrected to those. */
    isPrimary: boolean().notNull(),
    /** The score when the query equals `searchKey`. */
    exactScore: real().notNull(),
    /** The score when the query is a prefix of `searchKey`. */
    prefixScore: real().notNull(),
  },
  (table) => [index().on(table.searchKey, table.prefixScore)],
);

/** Holds one row, which identifies the data in `places` and `placeNames`. */
export const placeImports = pgTable('place_imports', {
  dataVersion: text().primaryKey(),
});
