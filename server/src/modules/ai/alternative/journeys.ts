import type { Item } from '../../records/schemas.js';
import type { Activity } from '../generation/activity.js';
import {
  formatClockSpan,
  getDaySpan,
  type ClockSpan,
  type LocalDay,
  type TimeSpan,
} from '../generation/times.js';
import { isStop } from '../generation/venues.js';
import { getItemTimeSpan } from './timeWindow.js';

/** A timed transport item. The model sees only `clockSpan`, which has neither its end date nor its time zones. */
export interface Journey {
  item: Item;
  timeSpan: TimeSpan;
  clockSpan: ClockSpan;
  /** Whether it ends after the day does, as a night train does. An alternative must keep such a journey. */
  isOvernight: boolean;
}

export function listJourneys(items: Item[], day: LocalDay): Journey[] {
  return items.flatMap((item) => {
    const timeSpan = getItemTimeSpan(item);
    if (!timeSpan || isStop(item)) return [];
    const clockSpan = formatClockSpan(timeSpan, day.timeZone);
    return { item, timeSpan, clockSpan, isOvernight: timeSpan.endMs > getDaySpan(day).endMs };
  });
}

/** Returns the journey that `activity` keeps by repeating its clock times. */
export function findKeptJourney(activity: Activity & ClockSpan, journeys: Journey[]): Journey | undefined {
  if (isStop(activity)) return undefined;
  return journeys.find(
    ({ clockSpan }) => clockSpan.start === activity.start && clockSpan.end === activity.end,
  );
}
