import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { addDays } from '@/domain/time/calendarDates';

import { buildTrip, FIRST_DAY } from './factories';
import { buildPlanSnapshot, buildPricedOption, buildTimes } from './planFactories';

/** Breakfast, Museum and Park on Day 1. The museum has a link and a photo. */
export function buildThreeItemTrip() {
  return buildPlanSnapshot([
    { title: 'Breakfast', kind: 'meal', costMinor: 1200 },
    { title: 'Museum', costMinor: 1800, links: ['https://example.com/'], photoIds: [randomUUID()] },
    { title: 'Park', costMinor: 0 },
  ]);
}

export function buildTimedTrip() {
  return buildPlanSnapshot([
    { title: 'Breakfast', kind: 'meal', costMinor: 1200, ...buildTimes('08:00', '09:00') },
    { title: 'Museum', costMinor: 1800, ...buildTimes('10:00', '12:00') },
  ]);
}

/** A main line of €100, and Dinner with Steak (A, €40, chosen) and Ramen (B, €25). */
export function buildDinnerTrip() {
  return buildPlanSnapshot([
    { title: 'Museum', costMinor: 6000 },
    {
      label: 'Dinner',
      options: [buildPricedOption('Steak', 4000, { isChosen: true }), buildPricedOption('Ramen', 2500)],
    },
    { title: 'Boat tour', costMinor: 4000, day: '2027-04-06' },
  ]);
}

/** The third item of Day 2 is titled "Stop 2.3". */
export function buildSixtyDayTrip(itemsPerDay: number) {
  const items = range(60).flatMap((dayIndex) =>
    range(itemsPerDay).map((itemIndex) => ({
      title: `Stop ${dayIndex + 1}.${itemIndex + 1}`,
      day: addDays(FIRST_DAY, dayIndex),
      costMinor: 500,
    })),
  );
  return buildPlanSnapshot(items, { trip: buildTrip({ endDate: addDays(FIRST_DAY, 59) }) });
}
