import { getPaper } from './paper';

describe('getPaper', () => {
  it.each([
    ['US', 'Letter'],
    ['MX', 'Letter'],
    ['DE', 'A4'],
    [null, 'A4'],
  ])('selects the paper of region %s: %s', (regionCode, expectedName) => {
    expect(getPaper(regionCode).name).toBe(expectedName);
  });
});
