import { clamp } from 'es-toolkit';

import type { Coordinates } from '@/domain/places/coordinates';

/** A position in dp from the north-west corner of the world map. */
export interface Point {
  x: number;
  y: number;
}

export const TILE_SIZE = 256;
const MAX_MERCATOR_LAT = 85.05;

/** Applies the Web Mercator projection, in which the world is `TILE_SIZE * 2 ** zoom` wide. */
export function projectToPoint({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latRadians = (clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT) * Math.PI) / 180;
  return {
    x: worldSize * (lon / 360 + 0.5),
    y: worldSize * (0.5 - Math.atanh(Math.sin(latRadians)) / (2 * Math.PI)),
  };
}

/** Adds the multiple of 360 that brings `lon` within 180 of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}

/** The inverse of `projectToPoint`. The longitude of the result is between -180 and 180. */
export function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / worldSize))) * 180) / Math.PI,
    lon: unwrapLongitude((x / worldSize - 0.5) * 360, 0),
  };
}
