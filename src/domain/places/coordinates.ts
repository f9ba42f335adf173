import { round } from 'es-toolkit';

export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_MILE = 1609.344;
const REGIONS_USING_MILES = ['US', 'GB', 'LR', 'MM'];

export function hasCoordinates<T extends { lat: number | null; lon: number | null }>(
  record: T,
): record is T & Coordinates {
  return record.lat !== null && record.lon !== null;
}

/** Returns "35.0116, 135.7681". Five decimals are about one metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${round(lat, 5)}, ${round(lon, 5)}`;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns "850 m", "4.2 km" or "364 km", or miles in a region that uses them. */
export function formatDistance(
  meters: number,
  { languageTag, regionCode }: { languageTag: string; regionCode: string | null },
): string {
  const usesMiles = REGIONS_USING_MILES.includes(regionCode ?? '');
  const roundedMeters = Math.round(meters / 10) * 10;
  if (!usesMiles && roundedMeters < 1000) return `${roundedMeters} m`;
  const distance = meters / (usesMiles ? METERS_PER_MILE : 1000);
  const numberText = distance.toLocaleString(languageTag, { maximumFractionDigits: distance < 10 ? 1 : 0 });
  return `${numberText} ${usesMiles ? 'mi' : 'km'}`;
}
