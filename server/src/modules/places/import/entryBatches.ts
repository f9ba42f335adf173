import { loadAirportEntries } from './airportEntries.js';
import { buildCountryEntries, buildRegionEntries, buildTownEntry } from './geoNamesEntries.js';
import { buildLandmarkEntry, loadLandmarks } from './landmarkEntries.js';
import type { PlaceEntry } from './placeEntry.js';
import { loadTowns } from './towns.js';

const TOWN_BATCH_SIZE = 1_000;

export async function* loadEntryBatches(): AsyncGenerator<PlaceEntry[]> {
  const towns = await loadTowns();
  yield (await loadLandmarks(towns)).map(buildLandmarkEntry);
  yield buildCountryEntries(towns);
  yield buildRegionEntries(towns);
  yield await loadAirportEntries(towns);
  for (let index = 0; index < towns.length; index += TOWN_BATCH_SIZE) {
    yield towns.slice(index, index + TOWN_BATCH_SIZE).map(buildTownEntry);
  }
}
