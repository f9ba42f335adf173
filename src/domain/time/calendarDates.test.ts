import { addDays, countDays, getDayNumber, getMonthStart, getNextWeekend, listDates } from './calendarDates';

const APRIL_TRIP = { startDate: '2027-04-05', endDate: '2027-04-07' };

it.each([
  ['2027-03-25', 9, '2027-04-03'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('adds to %s a day count of %i and gets %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

it('counts both end dates of a range', () => {
  expect(countDays(APRIL_TRIP)).toBe(3);
});

it('lists every date of a range', () => {
  expect(listDates(APRIL_TRIP)).toEqual(['2027-04-05', '2027-04-06', '2027-04-07']);
});

it.each([
  ['2027-04-04', null],
  ['2027-04-05', 1],
  ['2027-04-07', 3],
  ['2027-04-08', null],
])('gives %s the day number %s', (date, expected) => {
  expect(getDayNumber(date, APRIL_TRIP)).toBe(expected);
});

it('finds the start of the next month across a year boundary', () => {
  expect(getMonthStart('2027-12-31', 1)).toBe('2028-01-01');
});

it.each(['2027-04-03', '2027-04-09'])('finds the next Friday to Sunday from %s', (date) => {
  expect(getNextWeekend(date)).toEqual({ startDate: '2027-04-09', endDate: '2027-04-11' });
});
