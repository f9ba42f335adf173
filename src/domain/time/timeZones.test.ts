import { IANAZone } from 'luxon';

import { getOffsetMinutes, getZoneAbbreviation, getZoneCity, isSameTimeZone } from './timeZones';

const WINTER = '2027-01-15T12:00:00.000Z';
const SUMMER = '2027-07-15T12:00:00.000Z';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Europe/Berlin', WINTER, 'CET'],
  ['Europe/Berlin', SUMMER, 'CEST'],
  ['Asia/Tokyo', SUMMER, 'JST'],
  ['Australia/Sydney', WINTER, 'AEDT'],
  ['Asia/Calcutta', SUMMER, 'IST'],
  ['Etc/GMT+8', SUMMER, 'UTC−8'],
  ['UTC', SUMMER, 'UTC'],
])('abbreviates %s at %s as %s', (timeZone, instant, expected) => {
  expect(getZoneAbbreviation(instant, timeZone)).toBe(expected);
});

it('treats a zone and its alias as the same', () => {
  expect(isSameTimeZone('Asia/Kolkata', 'Asia/Calcutta')).toBe(true);
});

it('uses an alias on a device that rejects the current name', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockImplementation((name) => name === 'Europe/Kiev');

  expect(getOffsetMinutes(Date.parse(SUMMER), 'Europe/Kyiv')).toBe(180);
});

it('uses the standard offset on a device that rejects every name', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockReturnValue(false);

  expect(getOffsetMinutes(Date.parse(SUMMER), 'America/Coyhaique')).toBe(-180);
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Asia/Calcutta', 'Kolkata'],
])('names %s as %s', (timeZone, expected) => {
  expect(getZoneCity(timeZone)).toBe(expected);
});
