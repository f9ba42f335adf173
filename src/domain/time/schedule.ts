import { addDays, getDayDifference } from './calendarDates';
import { getEndTimeZone, type ItemTimes } from './itemTimes';
import {
  addMinutes,
  getDurationMinutes,
  isExistingLocalTime,
  toInstant,
  toLocalDateTime,
} from './localTimes';
import { isSameTimeZone } from './timeZones';

export const DEFAULT_CHECK_IN_TIME = '15:00';
export const DEFAULT_CHECK_OUT_TIME = '11:00';

/** An item's times as a user enters them: local dates and `HH:mm` clock times. */
export interface Schedule {
  startDate: string;
  startTime: string | null;
  timeZone: string;
  /** Null means the first date on which `endTime` follows the start. */
  endDate: string | null;
  endTime: string | null;
  /** Null means the same as `timeZone`. */
  endTimeZone: string | null;
}

type ScheduleError = 'nonexistentStart' | 'nonexistentEnd' | 'endNotAfterStart';

function getStartAt({ startDate, startTime, timeZone }: Schedule): string | null {
  return startTime && toInstant({ date: startDate, time: startTime }, timeZone);
}

export function resolveEndDate(schedule: Schedule): string {
  if (schedule.endDate) return schedule.endDate;
  const startAt = getStartAt(schedule);
  if (!startAt || !schedule.endTime) return schedule.startDate;
  const startInEndZone = toLocalDateTime(startAt, getEndTimeZone(schedule));
  return addDays(startInEndZone.date, schedule.endTime < startInEndZone.time ? 1 : 0);
}

export function toItemTimes(schedule: Schedule): ItemTimes {
  const { startDate, timeZone, endTime } = schedule;
  const endTimeZone = getEndTimeZone(schedule);
  return {
    day: startDate,
    startAt: getStartAt(schedule),
    timeZone,
    endAt: endTime && toInstant({ date: resolveEndDate(schedule), time: endTime }, endTimeZone),
    endTimeZone: endTime && !isSameTimeZone(endTimeZone, timeZone) ? endTimeZone : null,
  };
}

export function toSchedule(times: ItemTimes): Schedule {
  const { day, startAt, endAt, timeZone, endTimeZone } = times;
  const end = endAt ? toLocalDateTime(endAt, getEndTimeZone(times)) : null;
  const schedule: Schedule = {
    startDate: day,
    startTime: startAt && toLocalDateTime(startAt, timeZone).time,
    timeZone,
    endDate: null,
    endTime: end?.time ?? null,
    endTimeZone,
  };
  return end && end.date !== resolveEndDate(schedule) ? { ...schedule, endDate: end.date } : schedule;
}

export function findScheduleError(schedule: Schedule): ScheduleError | null {
  const { startDate, startTime, timeZone, endTime } = schedule;
  if (startTime && !isExistingLocalTime({ date: startDate, time: startTime }, timeZone))
    return 'nonexistentStart';
  if (!endTime) return null;
  const endDate = resolveEndDate(schedule);
  if (!isExistingLocalTime({ date: endDate, time: endTime }, getEndTimeZone(schedule)))
    return 'nonexistentEnd';
  const isOrdered = startTime ? getScheduleMinutes(schedule) !== null : endDate >= startDate;
  return isOrdered ? null : 'endNotAfterStart';
}

/** Returns the duration, or null unless the schedule has a start and a later end. */
export function getScheduleMinutes(schedule: Schedule): number | null {
  const { startAt, endAt } = toItemTimes(schedule);
  return startAt && endAt && endAt > startAt ? getDurationMinutes(startAt, endAt) : null;
}

/** Returns the end date minus the start date. For a stay this is its number of nights. */
export function getScheduleDayOffset(schedule: Schedule): number {
  return getDayDifference(schedule.startDate, resolveEndDate(schedule));
}

/** The end moves by the same number of days. */
export function setStartDate(schedule: Schedule, startDate: string): Schedule {
  return {
    ...schedule,
    startDate,
    endDate: schedule.endDate && addDays(startDate, getScheduleDayOffset(schedule)),
  };
}

export function setEndTime(schedule: Schedule, endTime: string | null): Schedule {
  return endTime ? { ...schedule, endTime } : { ...schedule, endTime, endDate: null, endTimeZone: null };
}

/** Has no effect on a schedule without a start time. */
export function setDuration(schedule: Schedule, minuteCount: number): Schedule {
  const startAt = getStartAt(schedule);
  if (!startAt) return schedule;
  const { startDate: day, timeZone, endTimeZone } = schedule;
  const { endDate, endTime } = toSchedule({
    day,
    startAt,
    endAt: addMinutes(startAt, minuteCount),
    timeZone,
    endTimeZone,
  });
  return { ...schedule, endDate, endTime };
}

/**
 * Keeps the duration, unless the end is in another zone, where it is an arrival time from a ticket.
 * Removing the start also removes the end.
 */
export function moveStartTime(schedule: Schedule, startTime: string | null): Schedule {
  const movedSchedule = { ...schedule, startTime };
  if (!startTime) return setEndTime(movedSchedule, null);
  const minuteCount = getScheduleMinutes(schedule);
  return minuteCount && !schedule.endTimeZone ? setDuration(movedSchedule, minuteCount) : movedSchedule;
}

export function setNightCount(schedule: Schedule, nightCount: number): Schedule {
  return {
    ...schedule,
    endDate: addDays(schedule.startDate, nightCount),
    endTime: schedule.endTime ?? DEFAULT_CHECK_OUT_TIME,
  };
}
