import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Violation } from './violations.js';

export const MINUTE_MS = 60_000;
const MAX_DURATION_MS = 12 * 60 * MINUTE_MS;
/** An end before this clock time, and before its start, is on the next date. */
const LATEST_OVERNIGHT_END = '05:00';

const clockTimeSchema = z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/, 'must be a 24-hour time, HH:MM');

export const clockSpanSchema = z.object({
  start: clockTimeSchema.describe('Local time, HH:MM'),
  end: clockTimeSchema,
});

export type ClockSpan = z.infer<typeof clockSpanSchema>;

/** Epoch milliseconds. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

export interface LocalDay {
  date: string;
  timeZone: string;
}

export function formatClockSpan({ startMs, endMs }: TimeSpan, timeZone: string): ClockSpan {
  const formatTime = (epochMs: number): string =>
    DateTime.fromMillis(epochMs, { zone: timeZone }).toFormat('HH:mm');
  return { start: formatTime(startMs), end: formatTime(endMs) };
}

function parseClockTime(time: string, { date, timeZone }: LocalDay): DateTime {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone });
}

export function resolveClockSpan({ start, end }: ClockSpan, day: LocalDay): TimeSpan {
  const isOvernight = end < start && end <= LATEST_OVERNIGHT_END;
  const endTime = parseClockTime(end, day).plus({ days: isOvernight ? 1 : 0 });
  return { startMs: parseClockTime(start, day).toMillis(), endMs: endTime.toMillis() };
}

/** Returns what a clock span on `day` can express: from midnight to the latest overnight end. */
export function getDaySpan(day: LocalDay): TimeSpan {
  return {
    startMs: parseClockTime('00:00', day).toMillis(),
    endMs: parseClockTime(LATEST_OVERNIGHT_END, day).plus({ days: 1 }).toMillis(),
  };
}

export function findDurationViolations(spans: (ClockSpan & TimeSpan)[]): Violation[] {
  return spans
    .filter(({ startMs, endMs }) => endMs <= startMs || endMs - startMs > MAX_DURATION_MS)
    .map(({ start, end }) => ({
      rule: 'times',
      message: `${start}-${end} must end after it starts, within 12 hours.`,
    }));
}

export function findOverlapViolations(spans: (ClockSpan & TimeSpan)[]): Violation[] {
  return spans
    .filter(({ startMs }, index) => startMs < (spans[index - 1]?.endMs ?? -Infinity))
    .map(({ start, end }) => ({
      rule: 'times',
      message: `${start}-${end} starts before the previous entry ends.`,
    }));
}
