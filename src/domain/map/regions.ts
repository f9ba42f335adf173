import { TILE_SIZE } from './projection';
import type { Viewport } from './viewport';

/** The form in which the phone's map takes and reports its visible area. */
interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** The map fits a region whole. With a region this flat, the width alone determines the zoom. */
const REGION_ASPECT_RATIO = 1 / 8;

export function toRegion({ center, zoom }: Viewport, mapWidth: number): Region {
  const longitudeDelta = Math.min((360 * mapWidth) / (TILE_SIZE * 2 ** zoom), 359);
  const latitudeDelta = longitudeDelta * Math.cos((center.lat * Math.PI) / 180) * REGION_ASPECT_RATIO;
  return { latitude: center.lat, longitude: center.lon, latitudeDelta, longitudeDelta };
}

export function toViewport({ latitude, longitude, longitudeDelta }: Region, mapWidth: number): Viewport {
  // Android reports east minus west, which is negative across the antimeridian.
  const spanDegrees = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    center: { lat: latitude, lon: longitude },
    zoom: Math.log2((360 * mapWidth) / (TILE_SIZE * spanDegrees)),
  };
}
