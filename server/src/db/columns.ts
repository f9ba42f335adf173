import { sql, type SQL } from 'drizzle-orm';
import { customType, type PgColumn } from 'drizzle-orm/pg-core';
import { limits } from '../limits.js';

/** Turns `2027-04-05 08:25:00.5+00` into `2027-04-05T08:25:00.500Z`. Every connection uses UTC. */
function formatInstant(timestamp: string): string {
  const milliseconds = timestamp.slice(20, -3).padEnd(3, '0');
  return `${timestamp.slice(0, 10)}T${timestamp.slice(11, 19)}.${milliseconds}Z`;
}

/** A timestamp read and written as an ISO 8601 UTC string, so rows need no mapping to API records. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: formatInstant,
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
