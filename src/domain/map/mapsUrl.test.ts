import { buildMapsUrl } from './mapsUrl';

describe('buildMapsUrl', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?q=Tea%20%26%20cake%20%28Gion%29&ll=35.00370,135.77510'],
    ['android', 'geo:35.00370,135.77510?q=35.00370,135.77510(Tea%20%26%20cake%20%28Gion%29)'],
  ] as const)('labels the coordinates with the encoded name on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl({ name: 'Tea & cake (Gion)', lat: 35.0037, lon: 135.7751 }, platform)).toBe(
      expectedUrl,
    );
  });

  it.each([
    ['ios', 'https://maps.apple.com/?q=Gion'],
    ['android', 'geo:0,0?q=Gion'],
  ] as const)('searches for a place without coordinates on %s', (platform, expectedUrl) => {
    expect(buildMapsUrl({ name: 'Gion', lat: null, lon: null }, platform)).toBe(expectedUrl);
  });
});
