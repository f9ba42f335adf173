import { toRegion, toViewport } from './regions';

describe('toRegion', () => {
  it('spans the longitudes of one tile on a map that is one tile wide', () => {
    expect(toRegion({ center: { lat: 35, lon: 135 }, zoom: 3 }, 256).longitudeDelta).toBe(45);
  });
});

describe('toViewport', () => {
  it('inverts toRegion', () => {
    const center = { lat: 35, lon: 135 };

    expect(toViewport(toRegion({ center, zoom: 12.5 }, 390), 390)).toEqual({
      center,
      zoom: expect.closeTo(12.5),
    });
  });

  it('reads a negative longitudeDelta as a span across the antimeridian', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 10, longitudeDelta: -315 };

    expect(toViewport(region, 256).zoom).toBe(3);
  });
});
