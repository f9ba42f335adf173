import { getDownscaledSize, parseExifDate } from './photoEncoding';

describe('getDownscaledSize', () => {
  it('scales the long edge to 2048 px', () => {
    expect(getDownscaledSize({ width: 3024, height: 4032 })).toEqual({ width: 1536, height: 2048 });
  });

  it('does not upscale a small image', () => {
    expect(getDownscaledSize({ width: 800, height: 600 })).toBeNull();
  });
});

describe('parseExifDate', () => {
  it("returns the date on the camera's clock", () => {
    expect(parseExifDate('2027:03:22 07:32:00')).toBe('2027-03-22');
  });

  it.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  '])('returns null for %p', (value) => {
    expect(parseExifDate(value)).toBeNull();
  });
});
