import { hasCoordinates } from '@/domain/places/coordinates';
import type { DeviceServices } from '@/services/types';

export interface NamedPlace {
  name: string;
  lat: number | null;
  lon: number | null;
}

/** Returns the link that shows `place` in the phone's maps app, or searches for it if it has no coordinates. */
export function buildMapsUrl(place: NamedPlace, platform: DeviceServices['platform']): string {
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them as they are.
  const name = encodeURIComponent(place.name).replace(/\(/g, '%28').replace(/\)/g, '%29');
  const position = hasCoordinates(place) ? `${place.lat.toFixed(5)},${place.lon.toFixed(5)}` : null;
  if (platform === 'ios') return `https://maps.apple.com/?q=${name}${position ? `&ll=${position}` : ''}`;
  return position ? `geo:${position}?q=${position}(${name})` : `geo:0,0?q=${name}`;
}
