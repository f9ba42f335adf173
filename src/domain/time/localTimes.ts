import { MS_PER_DAY, MS_PER_MINUTE } from './calendarDates';
import { getOffsetMinutes } from './timeZones';

// An instant is a UTC string in the format of `Date.prototype.toISOString`.

export const NOON = '12:00';

export interface LocalDateTime {
  date: string;
  /** Clock time as `HH:mm`. */
  time: string;
}

function getLocalDateTimeAt(epochMs: number, timeZone: string): LocalDateTime {
  const wallClock = new Date(epochMs + getOffsetMinutes(epochMs, timeZone) * MS_PER_MINUTE).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function toLocalDateTime(instant: string, timeZone: string): LocalDateTime {
  return getLocalDateTimeAt(Date.parse(instant), timeZone);
}

export function getToday(nowMs: number, timeZone: string): string {
  return getLocalDateTimeAt(nowMs, timeZone).date;
}

/**
 * Returns the instant at which clocks in `timeZone` show `date` and `time`. A time that occurs twice gives
 * its first occurrence. A time that a transition skips moves forward by the length of the gap.
 */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): string {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const isOffsetInEffect = (offsetMinutes: number): boolean =>
    getOffsetMinutes(wallClockMs - offsetMinutes * MS_PER_MINUTE, timeZone) === offsetMinutes;
  const offsetBefore = getOffsetMinutes(wallClockMs - MS_PER_DAY, timeZone);
  const offsetAfter = getOffsetMinutes(wallClockMs + MS_PER_DAY, timeZone);
  const isAfterTransition = !isOffsetInEffect(offsetBefore) && isOffsetInEffect(offsetAfter);
  const offsetMinutes = isAfterTransition ? offsetAfter : offsetBefore;
  return new Date(wallClockMs - offsetMinutes * MS_PER_MINUTE).toISOString();
}

/** Returns false if clocks in `timeZone` skip `local` at a transition. */
export function isExistingLocalTime(local: LocalDateTime, timeZone: string): boolean {
  return toLocalDateTime(toInstant(local, timeZone), timeZone).time === local.time;
}

export function addMinutes(instant: string, minuteCount: number): string {
  return new Date(Date.parse(instant) + minuteCount * MS_PER_MINUTE).toISOString();
}

export function getDurationMinutes(startAt: string, endAt: string): number {
  return Math.round((Date.parse(endAt) - Date.parse(startAt)) / MS_PER_MINUTE);
}
