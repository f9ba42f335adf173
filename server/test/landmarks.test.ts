import { describe, expect, it } from 'vitest';
import { getDistanceKm } from '../src/coordinates.js';
import { loadLandmarks } from '../src/modules/places/import/landmarkEntries.js';
import { loadTowns } from '../src/modules/places/import/towns.js';

const landmarks = await loadLandmarks(await loadTowns());

describe('data/landmarks.tsv', () => {
  it('lists at least 400 distinct names', () => {
    expect(new Set(landmarks.map(({ name }) => name)).size).toBeGreaterThanOrEqual(400);
  });

  it.each([
    ['sight', 40],
    ['region', 90],
  ])('puts every %s within %i km of its GeoNames town', (kind, maxDistanceKm) => {
    const distantLandmarks = landmarks.filter(
      (landmark) => landmark.kind === kind && getDistanceKm(landmark, landmark.town) > maxDistanceKm,
    );

    expect(distantLandmarks.map(({ name }) => name)).toEqual([]);
  });
});
