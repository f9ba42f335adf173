import { sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn } from 'drizzle-orm/pg-core';
import { limits } from '../limits.js';

/** A timestamp read and written as an ISO 8601 UTC string, so rows need no mapping to API records. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const currentInstant = sql<string>`clock_timestamp()`;

export function isValidAmount(amountMinor: PgColumn): SQL {
  return sql`${amountMinor} between 0 and ${limits.amountMinor}`.inlineParams();
}

export function hasValidLength(text: PgColumn, maxLength: number): SQL {
  return sql`char_length(${text}) between 1 and ${maxLength}`.inlineParams();
}

export function isValidCoordinatePair(lat: PgColumn, lon: PgColumn): SQL {
  return sql`(${lat} is null) = (${lon} is null) and abs(${lat}) <= 90 and abs(${lon}) <= 180`;
}
