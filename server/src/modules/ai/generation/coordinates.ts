import { getDistanceKm, type Coordinates } from '../../../coordinates.js';

export interface OptionalCoordinates {
  lat: number | null;
  lon: number | null;
}

/** The points within `radiusKm` of any centre. */
export interface PlausibleArea {
  centers: Coordinates[];
  radiusKm: number;
}

/** Rejects (0, 0) too, which models write for an unknown location. */
export function hasCoordinates<Point extends OptionalCoordinates>(
  point: Point,
): point is Point & Coordinates {
  const { lat, lon } = point;
  return (
    lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  );
}

/** Returns the median latitude and longitude, which a few wrong points do not move. */
export function getMedianCoordinates(points: OptionalCoordinates[]): OptionalCoordinates {
  const validPoints = points.filter(hasCoordinates);
  const getMedian = (values: number[]): number | null =>
    values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? null;
  return {
    lat: getMedian(validPoints.map(({ lat }) => lat)),
    lon: getMedian(validPoints.map(({ lon }) => lon)),
  };
}

export function dropImplausibleCoordinates(
  point: OptionalCoordinates,
  area: PlausibleArea,
): OptionalCoordinates {
  const isPlausible =
    hasCoordinates(point) && area.centers.some((center) => getDistanceKm(center, point) <= area.radiusKm);
  return isPlausible ? { lat: point.lat, lon: point.lon } : { lat: null, lon: null };
}
