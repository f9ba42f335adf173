import { Settings } from 'luxon';

import { formatDate, formatDateRange } from './formatDates';

afterEach(() => {
  Settings.defaultZone = 'system';
});

it.each([
  ['Pacific/Honolulu', 'short', 'Jan 19'],
  ['Pacific/Kiritimati', 'withWeekday', 'Tue, Jan 19'],
])('ignores a device zone of %s', (deviceTimeZone, style, expected) => {
  Settings.defaultZone = deviceTimeZone;

  expect(formatDate('2027-01-19', style)).toBe(expected);
});

it.each([
  ['2027-04-05', '2027-04-05', 'short', 'Apr 5'],
  ['2027-04-05', '2027-04-11', 'short', 'Apr 5 – 11'],
  ['2027-03-25', '2027-04-03', 'short', 'Mar 25 – Apr 3'],
  ['2027-04-05', '2027-04-11', 'withYear', 'Apr 5 – 11, 2027'],
  ['2027-12-28', '2028-01-03', 'short', 'Dec 28, 2027 – Jan 3, 2028'],
])('formats %s to %s in the %s style as %s', (startDate, endDate, style, expected) => {
  expect(formatDateRange({ startDate, endDate }, style)).toBe(expected);
});
