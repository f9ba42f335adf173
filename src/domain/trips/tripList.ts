import { orderBy, partition } from 'es-toolkit';

import type { Trip } from '@/api/types';
import { countDays, getDayDifference, getDayNumber } from '@/domain/time/calendarDates';
import { getToday } from '@/domain/time/localTimes';

export const TRIP_FILTERS = ['upcoming', 'past', 'all'] as const;

export type TripFilter = (typeof TRIP_FILTERS)[number];

type TripCountdown =
  | { phase: 'ongoing'; dayNumber: number; dayCount: number }
  | ({ phase: 'upcoming' | 'past' } & RoundedPeriod);

interface RoundedPeriod {
  unit: 'days' | 'weeks' | 'months' | 'years';
  count: number;
}

/** Ongoing and upcoming trips come first, soonest first. Past trips follow, latest first. */
export function filterTrips<T extends Trip>(trips: T[], filter: TripFilter, nowMs: number): T[] {
  const [pastTrips, upcomingTrips] = partition(
    trips,
    (trip) => trip.endDate < getToday(nowMs, trip.timeZone),
  );
  return [
    ...(filter === 'past' ? [] : orderBy(upcomingTrips, ['startDate', 'id'], ['asc'])),
    ...(filter === 'upcoming' ? [] : orderBy(pastTrips, ['endDate', 'id'], ['desc'])),
  ];
}

function roundPeriod(dayCount: number): RoundedPeriod {
  if (dayCount <= 30) return { unit: 'days', count: dayCount };
  if (dayCount <= 90) return { unit: 'weeks', count: Math.round(dayCount / 7) };
  if (dayCount < 700) return { unit: 'months', count: Math.round(dayCount / 30.44) };
  return { unit: 'years', count: Math.round(dayCount / 365.25) };
}

/** Counts from today in the trip's zone to its start, or from its end to today. */
export function getTripCountdown(trip: Trip, nowMs: number): TripCountdown {
  const today = getToday(nowMs, trip.timeZone);
  const dayNumber = getDayNumber(today, trip);
  if (dayNumber !== null) return { phase: 'ongoing', dayNumber, dayCount: countDays(trip) };
  return today < trip.startDate
    ? { phase: 'upcoming', ...roundPeriod(getDayDifference(today, trip.startDate)) }
    : { phase: 'past', ...roundPeriod(getDayDifference(trip.endDate, today)) };
}
