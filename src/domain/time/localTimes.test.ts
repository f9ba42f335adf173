import fc from 'fast-check';
import { DateTime } from 'luxon';

import { getDurationMinutes, getToday, isExistingLocalTime, toInstant, toLocalDateTime } from './localTimes';

it.each([
  ['2027-03-20 11:00 Europe/Berlin', '2027-03-21 10:30 Asia/Tokyo', 930],
  ['2027-04-10 00:30 Asia/Tokyo', '2027-04-09 18:30 America/Los_Angeles', 600],
  ['2027-03-27 22:00 Europe/Berlin', '2027-03-28 07:00 Europe/Berlin', 480],
])('measures %s to %s as %i minutes', (start, end, expected) => {
  const [startAt, endAt] = [start, end].map((text) => {
    const [date, time, timeZone] = text.split(' ');
    return toInstant({ date, time }, timeZone);
  });

  expect(getDurationMinutes(startAt, endAt)).toBe(expected);
});

it('reads the date in the given zone, not in UTC', () => {
  expect(toLocalDateTime('2027-03-21T22:00:00.000Z', 'Asia/Tokyo')).toEqual({
    date: '2027-03-22',
    time: '07:00',
  });
});

it.each([
  ['01:59', true],
  ['02:00', false],
  ['02:30', false],
  ['03:00', true],
])('reports whether %s exists in Berlin when clocks go forward: %s', (time, expected) => {
  expect(isExistingLocalTime({ date: '2027-03-28', time }, 'Europe/Berlin')).toBe(expected);
});

it('moves a skipped time forward by the gap', () => {
  expect(toInstant({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

it('takes the first occurrence of a repeated time', () => {
  expect(toInstant({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin')).toBe('2027-10-31T00:30:00.000Z');
});

it.each([
  ['Pacific/Honolulu', '2027-01-19'],
  ['Pacific/Kiritimati', '2027-01-20'],
])('gives today in %s as %s', (timeZone, expected) => {
  expect(getToday(Date.parse('2027-01-19T12:00:00Z'), timeZone)).toBe(expected);
});

it('agrees with uncached luxon conversions throughout a year', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );
  const minutesOfYear = fc.integer({ min: 0, max: 365 * 24 * 60 });

  fc.assert(
    fc.property(timeZones, minutesOfYear, (timeZone, minutes) => {
      const expected = DateTime.utc(2027).plus({ minutes }).setZone(timeZone);

      expect(toLocalDateTime(expected.toUTC().toISO(), timeZone)).toEqual({
        date: expected.toISODate(),
        time: expected.toFormat('HH:mm'),
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
