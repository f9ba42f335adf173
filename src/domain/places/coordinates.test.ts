import { formatDistance, getDistanceMeters, hasCoordinates } from './coordinates';

it('measures one degree across the antimeridian as 111 km', () => {
  expect(getDistanceMeters({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

it('treats 0 as a coordinate', () => {
  expect(hasCoordinates({ lat: 0, lon: 0 })).toBe(true);
});

it.each([
  [846, 'de-DE', 'DE', '850 m'],
  [998, 'de-DE', 'DE', '1 km'],
  [4230, 'de-DE', 'DE', '4,2 km'],
  [364_400, 'en-AU', 'AU', '364 km'],
  [4230, 'en-US', 'US', '2.6 mi'],
])('formats %i metres in %s (%s) as %s', (meters, languageTag, regionCode, expected) => {
  expect(formatDistance(meters, { languageTag, regionCode })).toBe(expected);
});
