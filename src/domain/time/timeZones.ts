import type { RawTimeZone } from '@vvo/tzdb';
import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { memoize } from 'es-toolkit';
import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';

import { MS_PER_DAY } from './calendarDates';

export const timeZoneRecords: RawTimeZone[] = rawTimeZones;

const recordsByName = new Map<string, RawTimeZone>([
  ...timeZoneRecords.flatMap((record) => record.group.map((alias) => [alias, record] as const)),
  ...timeZoneRecords.map((record) => [record.name, record] as const),
]);

export function findTimeZoneRecord(timeZone: string): RawTimeZone | undefined {
  return recordsByName.get(timeZone);
}

/** A device may know a zone only by an alias (Asia/Calcutta), or not at all if the zone is new. */
const resolveZone = memoize((timeZone: string): Zone => {
  const record = recordsByName.get(timeZone);
  const supportedName = [timeZone, ...(record?.group ?? [])].find((name) => IANAZone.isValidZone(name));
  return supportedName
    ? IANAZone.create(supportedName)
    : FixedOffsetZone.instance(record?.rawOffsetInMinutes ?? 0);
});

const getMidnightOffsetReader = memoize((timeZone: string) =>
  memoize((epochDay: number): number => resolveZone(timeZone).offset(epochDay * MS_PER_DAY)),
);

export function getOffsetMinutes(epochMs: number, timeZone: string): number {
  // A luxon look-up calls into Intl, which is slow. Only a day with a transition needs one per instant.
  const readMidnightOffset = getMidnightOffsetReader(timeZone);
  const epochDay = Math.floor(epochMs / MS_PER_DAY);
  const offsetMinutes = readMidnightOffset(epochDay);
  const hasTransition = offsetMinutes !== readMidnightOffset(epochDay + 1);
  return hasTransition ? resolveZone(timeZone).offset(epochMs) : offsetMinutes;
}

/** Returns the current IANA name for `timeZone`, which may be an alias. */
export function getCanonicalTimeZone(timeZone: string): string {
  return recordsByName.get(timeZone)?.name ?? timeZone;
}

export function isSameTimeZone(firstTimeZone: string, secondTimeZone: string): boolean {
  return getCanonicalTimeZone(firstTimeZone) === getCanonicalTimeZone(secondTimeZone);
}

/** Returns "UTC+5:30", "UTC−8" or "UTC". */
export function formatUtcOffset(offsetMinutes: number): string {
  return FixedOffsetZone.instance(offsetMinutes).name.replace('-', '−');
}

/** Returns the abbreviation in effect at `instant` ("CEST"), or the UTC offset if tzdb has none. */
export function getZoneAbbreviation(instant: string, timeZone: string): string {
  const offsetMinutes = getOffsetMinutes(Date.parse(instant), timeZone);
  const record = recordsByName.get(timeZone);
  if (record?.rawOffsetInMinutes === offsetMinutes) return record.abbreviation;
  if (record?.dstAbbreviation && offsetMinutes > record.rawOffsetInMinutes) return record.dstAbbreviation;
  return formatUtcOffset(offsetMinutes);
}

/** Returns "Los Angeles" for America/Los_Angeles. */
export function getZoneCity(timeZone: string): string {
  const name = getCanonicalTimeZone(timeZone);
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
