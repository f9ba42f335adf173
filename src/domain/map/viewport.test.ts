import fc from 'fast-check';

import { fitViewport, isInViewport } from './viewport';

const FRAME_SIZE = { width: 390, height: 420 };

describe('fitViewport', () => {
  it('shows a single position at street zoom', () => {
    expect(fitViewport([{ lat: 35, lon: 135 }], FRAME_SIZE)).toEqual({
      center: { lat: expect.closeTo(35), lon: expect.closeTo(135) },
      zoom: 16,
    });
  });

  it('centres Tokyo and Los Angeles on the Pacific', () => {
    const positions = [
      { lat: 35, lon: 140 },
      { lat: 34, lon: -118 },
    ];

    expect(fitViewport(positions, FRAME_SIZE).center.lon).toBeCloseTo(-169);
  });

  it('stays at city zoom in a frame that is smaller than its margins', () => {
    const positions = [
      { lat: 35, lon: 135 },
      { lat: 35.01, lon: 135 },
    ];

    expect(fitViewport(positions, { width: 320, height: 100 }).zoom).toBeGreaterThan(12);
  });

  it('contains every position of one continent', () => {
    const position = fc.record({
      lat: fc.double({ min: -10, max: 70, noNaN: true }),
      lon: fc.double({ min: 60, max: 180, noNaN: true }),
    });
    const property = fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      const viewport = fitViewport(positions, FRAME_SIZE);
      expect(positions.filter((each) => !isInViewport(each, viewport, FRAME_SIZE))).toEqual([]);
    });

    fc.assert(property, { seed: 1 });
  });
});

it('returns a valid zoom for a frame that the controls cover entirely', () => {
  expect(fitViewport([{ lat: 35, lon: 135 }], { width: 320, height: 0 }).zoom).toBe(16);
});
