import { clamp } from 'es-toolkit';

import { MS_PER_MINUTE } from '@/domain/time/calendarDates';
import { toInstant } from '@/domain/time/localTimes';

import type { ItemInterval, TimeSpan } from './timeSpans';

/** The time left for a node without an end time. */
const ASSUMED_DURATION_MS = 60 * MS_PER_MINUTE;

/** The nearest timed nodes on each side of a drop position. */
export interface NeighborSpans {
  previous: TimeSpan | undefined;
  next: TimeSpan | undefined;
}

export function isInTimeOrder(startMs: number, { previous, next }: NeighborSpans): boolean {
  return (previous?.startMs ?? -Infinity) <= startMs && startMs <= (next?.startMs ?? Infinity);
}

function getDurationMs(span: TimeSpan): number {
  return span.endMs - span.startMs || ASSUMED_DURATION_MS;
}

/** A node moved later starts when the previous one ends. A node moved earlier ends when the next one starts. */
function findPreferredStartMs(span: TimeSpan, { previous, next }: NeighborSpans): number {
  const previousEndMs = previous ? previous.startMs + getDurationMs(previous) : -Infinity;
  const nextStartMs = next?.startMs ?? Infinity;
  const isMovedEarlier = span.startMs > nextStartMs;
  const startMs = isMovedEarlier ? Math.max(previousEndMs, nextStartMs - getDurationMs(span)) : previousEndMs;
  return Math.min(startMs, nextStartMs);
}

function getOffsetToClockTime({ item, startMs }: ItemInterval, time: string): number {
  return Date.parse(toInstant({ date: item.day, time }, item.timeZone)) - startMs;
}

/**
 * Returns the offset in minutes that fits a node between `neighbors` while each of its `intervals` still
 * starts on its own day, or null if there is no such offset.
 */
export function suggestOffsetMinutes(
  span: TimeSpan,
  intervals: ItemInterval[],
  neighbors: NeighborSpans,
): number | null {
  const minOffsetMs = Math.max(...intervals.map((interval) => getOffsetToClockTime(interval, '00:00')));
  const maxOffsetMs = Math.min(...intervals.map((interval) => getOffsetToClockTime(interval, '23:59')));
  const offsetMs = clamp(findPreferredStartMs(span, neighbors) - span.startMs, minOffsetMs, maxOffsetMs);
  return isInTimeOrder(span.startMs + offsetMs, neighbors) ? offsetMs / MS_PER_MINUTE : null;
}
