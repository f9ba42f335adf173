import { deburr, sumBy } from 'es-toolkit';

import type { Trip } from '@/api/types';

import { NAME_RULES, REGION_RULES } from './destinationRules';
import { NIGHT_VARIANTS, type DayPaletteName } from './palettes';
import type { Cover, SceneName } from './sceneCatalog';

export type CoverSubject = Pick<Trip, 'id' | 'destination' | 'destLat' | 'destLon'>;

const SCENE_PALETTES: Record<SceneName, [DayPaletteName, ...DayPaletteName[]]> = {
  alpine: ['ocean', 'dusk', 'mint'],
  canyon: ['sunset', 'dusk'],
  coast: ['lagoon', 'dusk', 'ocean'],
  desert: ['sunset'],
  forest: ['mint', 'sunset'],
  hills: ['ocean', 'mint', 'dusk', 'sunset'],
  island: ['lagoon', 'sunset'],
  oldTown: ['lagoon', 'sunset', 'ocean'],
  savanna: ['sunset', 'mint'],
  skyline: ['ocean', 'dusk', 'sunset'],
  temple: ['dusk'],
};

function findSceneByName(destination: string): SceneName | undefined {
  const normalizedName = deburr(destination).trim().toLowerCase();
  return NAME_RULES.find(([, pattern]) => pattern.test(normalizedName))?.[0];
}

function findSceneByCoordinates(lat: number | null, lon: number | null): SceneName | undefined {
  if (lat === null || lon === null) return undefined;
  return REGION_RULES.find(
    ([, south, north, west, east]) => lat >= south && lat < north && lon >= west && lon < east,
  )?.[0];
}

/** Returns a scene that suits the destination, in a palette that depends only on `trip.id` and `isNight`. */
export function selectCover(trip: CoverSubject, isNight = false): Cover {
  const sceneName =
    findSceneByName(trip.destination) ?? findSceneByCoordinates(trip.destLat, trip.destLon) ?? 'hills';
  const paletteNames = SCENE_PALETTES[sceneName];
  const idHash = sumBy([...trip.id], (character) => character.charCodeAt(0));
  const paletteName = paletteNames[idHash % paletteNames.length] ?? paletteNames[0];
  return { sceneName, paletteName: isNight ? NIGHT_VARIANTS[paletteName] : paletteName };
}
