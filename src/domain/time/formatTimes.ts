import { compact } from 'es-toolkit';

import { getEndDayOffset, getEndTimeZone, type ItemTimes } from './itemTimes';
import { toLocalDateTime, type LocalDateTime } from './localTimes';
import { getZoneAbbreviation } from './timeZones';

const MIN_HOURS_SHOWN_AS_DAYS = 48;

/** Returns "45 min", "15 h 30 min" or "3 d 20 h". */
export function formatDuration(totalMinutes: number): string {
  const totalHours = Math.floor(totalMinutes / 60);
  const days = totalHours >= MIN_HOURS_SHOWN_AS_DAYS ? Math.floor(totalHours / 24) : 0;
  const hours = totalHours - days * 24;
  const minutes = totalMinutes % 60;
  const parts = [days && `${days} d`, hours && `${hours} h`, minutes && `${minutes} min`];
  return compact(parts).join(' ') || '0 min';
}

/** Returns "+1", "−1", or an empty string for 0. */
function formatDayOffset(dayOffset: number): string {
  if (dayOffset === 0) return '';
  return `${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
}

/** Returns the digits and the period of `HH:mm` on a 12-hour clock. */
function toTwelveHourTime(time: string): { digits: string; period: 'AM' | 'PM' } {
  const hour = Number(time.slice(0, 2));
  return { digits: `${hour % 12 || 12}:${time.slice(3)}`, period: hour < 12 ? 'AM' : 'PM' };
}

function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}

export interface TimeFormatter {
  /** Formats `HH:mm` as "18:30" or "6:30 PM". */
  formatClockTime(time: string): string;
  /** Returns "18:30". */
  formatTime(instant: string, timeZone: string): string;
  /** Returns "18:30 JST". */
  formatZonedTime(instant: string, timeZone: string): string;
  /** Returns "13:00 JST", "08:40 – 09:00 JST" or "11:00 CET – 10:30 JST +1"; null if the item has no time. */
  formatItemTimes(item: ItemTimes): string | null;
}

export function createTimeFormatter(uses24HourClock: boolean): TimeFormatter {
  function formatClockTime(time: string): string {
    if (uses24HourClock) return time;
    const { digits, period } = toTwelveHourTime(time);
    return `${digits} ${period}`;
  }

  function formatTime(instant: string, timeZone: string): string {
    return formatClockTime(toLocalDateTime(instant, timeZone).time);
  }

  function formatZonedTime(instant: string, timeZone: string): string {
    return `${formatTime(instant, timeZone)} ${getZoneAbbreviation(instant, timeZone)}`;
  }

  /** Omits an AM or PM that the end of the range repeats, as in "8:40 – 9:00 AM". */
  function formatRangeStart(start: LocalDateTime, end: LocalDateTime): string {
    const { digits, period } = toTwelveHourTime(start.time);
    const sharesPeriod = start.date === end.date && period === toTwelveHourTime(end.time).period;
    return sharesPeriod && !uses24HourClock ? digits : formatClockTime(start.time);
  }

  function formatItemTimes(item: ItemTimes): string | null {
    const { startAt, endAt, timeZone } = item;
    if (!endAt) return startAt && formatZonedTime(startAt, timeZone);
    const endTimeZone = getEndTimeZone(item);
    const endText =
      `${formatZonedTime(endAt, endTimeZone)} ${formatDayOffset(getEndDayOffset(item))}`.trimEnd();
    if (!startAt) return `– ${endText}`;
    const hasOneZone = getZoneAbbreviation(startAt, timeZone) === getZoneAbbreviation(endAt, endTimeZone);
    if (!hasOneZone) return [formatZonedTime(startAt, timeZone), endText].map(preventLineBreaks).join(' – ');
    const startText = formatRangeStart(
      toLocalDateTime(startAt, timeZone),
      toLocalDateTime(endAt, endTimeZone),
    );
    return `${startText} – ${endText}`;
  }

  return { formatClockTime, formatTime, formatZonedTime, formatItemTimes };
}
