import { buildTrip } from '../../../test/factories';
import { filterTrips, getTripCountdown } from './tripList';

const NOW_MS = Date.parse('2027-04-07T16:00:00Z');

const TRIPS = [
  buildTrip({ title: 'Summer', startDate: '2027-07-01', endDate: '2027-07-09' }),
  buildTrip({ title: 'Last year', startDate: '2026-05-01', endDate: '2026-05-03' }),
  buildTrip({ title: 'Ongoing', startDate: '2027-04-05', endDate: '2027-04-07' }),
  buildTrip({ title: 'Winter', startDate: '2027-01-02', endDate: '2027-01-06' }),
];

it.each([
  ['upcoming', ['Ongoing', 'Summer']],
  ['past', ['Winter', 'Last year']],
  ['all', ['Ongoing', 'Summer', 'Winter', 'Last year']],
])('lists %s trips, the closest first', (filter, expected) => {
  expect(filterTrips(TRIPS, filter, NOW_MS).map(({ title }) => title)).toEqual(expected);
});

it('ends a trip at midnight in its own zone', () => {
  expect(
    filterTrips([buildTrip({ endDate: '2027-04-07', timeZone: 'Asia/Tokyo' })], 'upcoming', NOW_MS),
  ).toEqual([]);
});

it.each([
  ['2027-04-05', '2027-04-09', { phase: 'ongoing', dayNumber: 3, dayCount: 5 }],
  ['2027-04-08', '2027-04-09', { phase: 'upcoming', unit: 'days', count: 1 }],
  ['2027-06-23', '2027-06-25', { phase: 'upcoming', unit: 'weeks', count: 11 }],
  ['2026-10-01', '2026-10-07', { phase: 'past', unit: 'months', count: 6 }],
  ['2024-04-01', '2024-04-07', { phase: 'past', unit: 'years', count: 3 }],
])('counts down to a trip from %s to %s', (startDate, endDate, expected) => {
  expect(getTripCountdown(buildTrip({ startDate, endDate }), NOW_MS)).toEqual(expected);
});
