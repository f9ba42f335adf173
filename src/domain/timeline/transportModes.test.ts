import { inferTransportMode } from './transportModes';

it.each([
  ['Flight to Osaka', 'flight'],
  ['TAXI to the inn', 'car'],
  ['Water taxi to Murano', 'ferry'],
  ['Cable car to the summit', 'train'],
])('infers the mode of "%s"', (title, expected) => {
  expect(inferTransportMode(title)).toBe(expected);
});

it('takes the first of two modes', () => {
  expect(inferTransportMode('Bus to the train station')).toBe('bus');
});

it('ignores a mode inside another word', () => {
  expect(inferTransportMode('Busan by ferry')).toBe('ferry');
});

it('defaults to a train', () => {
  expect(inferTransportMode('Haruka express to Kyoto')).toBe('train');
});
