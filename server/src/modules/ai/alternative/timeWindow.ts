import type { Item } from '../../records/schemas.js';
import {
  getDaySpan,
  MINUTE_MS,
  resolveClockSpan,
  type LocalDay,
  type TimeSpan,
} from '../generation/times.js';

const DEFAULT_WINDOW = { start: '07:00', end: '23:00' };
/** The duration of an item that has a start and no end. */
const ASSUMED_DURATION_MS = 60 * MINUTE_MS;
/** How far an alternative may extend past the plan that it replaces, so that a morning stays a morning. */
const MAX_EXTENSION_MS = 120 * MINUTE_MS;

interface WindowItems {
  earlierItems: Item[];
  currentItems: Item[];
  laterItems: Item[];
}

export function getItemTimeSpan({ startAt, endAt }: Item): TimeSpan | null {
  if (startAt === null) return null;
  const startMs = Date.parse(startAt);
  return { startMs, endMs: endAt === null ? startMs + ASSUMED_DURATION_MS : Date.parse(endAt) };
}

function listTimeSpans(items: Item[]): TimeSpan[] {
  return items.flatMap((item) => getItemTimeSpan(item) ?? []);
}

/** Returns the time between the neighbouring items. It includes the times of `currentItems` on `day`. */
export function getTimeWindow(
  { earlierItems, currentItems, laterItems }: WindowItems,
  day: LocalDay,
): TimeSpan {
  const defaultWindow = resolveClockSpan(DEFAULT_WINDOW, day);
  const gapStartMs = Math.max(
    defaultWindow.startMs,
    ...listTimeSpans(earlierItems).map(({ endMs }) => endMs),
  );
  const gapEndMs = Math.min(defaultWindow.endMs, ...listTimeSpans(laterItems).map(({ startMs }) => startMs));

  const statedTimesMs = currentItems.flatMap(({ startAt, endAt }) =>
    [startAt, endAt].filter((instant) => instant !== null).map(Date.parse),
  );
  if (statedTimesMs.length === 0) return { startMs: gapStartMs, endMs: gapEndMs };

  const firstMs = Math.min(...statedTimesMs);
  const lastMs = Math.max(...statedTimesMs);
  const startMs = Math.min(firstMs, Math.max(gapStartMs, firstMs - MAX_EXTENSION_MS));
  const endMs = Math.max(lastMs, Math.min(gapEndMs, lastMs + MAX_EXTENSION_MS));
  const daySpan = getDaySpan(day);
  return { startMs: Math.max(startMs, daySpan.startMs), endMs: Math.min(endMs, daySpan.endMs) };
}

/** Splits the time that consecutive windows share at its midpoint, so that their alternatives cannot overlap. */
export function separateWindows<Entry extends { window: TimeSpan; hasTimes: boolean }>(
  entries: Entry[],
): Entry[] {
  const getBoundaryMs = (earlier: TimeSpan, later: TimeSpan): number => {
    const stepMs = 5 * MINUTE_MS;
    return Math.round((earlier.endMs + later.startMs) / 2 / stepMs) * stepMs;
  };
  const timedWindows = entries.filter(({ hasTimes }) => hasTimes).map(({ window }) => window);

  return entries.map((entry) => {
    const { window, hasTimes } = entry;
    if (!hasTimes) return entry;
    const previous = timedWindows[timedWindows.indexOf(window) - 1];
    const next = timedWindows[timedWindows.indexOf(window) + 1];
    const startMs = previous ? Math.max(window.startMs, getBoundaryMs(previous, window)) : window.startMs;
    const endMs = next ? Math.min(window.endMs, getBoundaryMs(window, next)) : window.endMs;
    return { ...entry, window: { startMs, endMs } };
  });
}
