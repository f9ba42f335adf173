import { Duration } from 'luxon';
import type { ClockSpan } from '../../src/modules/ai/generation/times.js';

const DAY_MINUTES = 24 * 60;

/** Minutes since midnight. An end on the next date exceeds a day's minutes. */
export interface MinuteSpan {
  startMinute: number;
  endMinute: number;
}

export function parseClockSpan({ start, end }: ClockSpan): MinuteSpan {
  const parseTime = (time: string): number => Duration.fromISOTime(time).as('minutes');
  return { startMinute: parseTime(start), endMinute: parseTime(end) + (end < start ? DAY_MINUTES : 0) };
}

export function buildClockSpan(startMinute: number, durationMinutes: number): ClockSpan {
  const formatTime = (minute: number): string =>
    Duration.fromObject({ minutes: minute % DAY_MINUTES }).toFormat('hh:mm');
  return { start: formatTime(startMinute), end: formatTime(startMinute + durationMinutes) };
}
