import { limits } from '@/domain/limits';

import { formatCoordinates, type Coordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';
import { parseMapLink } from './parseMapLink';

type PlaceTextError = 'linkWithoutCoordinates' | 'coordinatesOutOfRange';

type ParsedPlaceText =
  | { type: 'text' }
  | ({ type: 'location'; name: string } & Coordinates)
  | { type: 'error'; error: PlaceTextError };

const LINK_PATTERN =
  /\b(?:https?:\/\/|geo:|(?:www\.)?google\.[a-z.]+\/maps|maps\.(?:app|apple|google)\.)\S+/i;

function buildLocation(coordinates: Coordinates, name: string | null): ParsedPlaceText {
  if (Math.abs(coordinates.lat) > 90 || Math.abs(coordinates.lon) > 180) {
    return { type: 'error', error: 'coordinatesOutOfRange' };
  }
  return { type: 'location', name: name || formatCoordinates(coordinates), ...coordinates };
}

/** Recognizes coordinates and map links in the text of a place field. */
export function parsePlaceText(text: string): ParsedPlaceText {
  if (text.length > limits.linkLength) return { type: 'text' };
  const url = LINK_PATTERN.exec(text)?.[0];
  if (!url) {
    const coordinates = parseCoordinates(text);
    return coordinates ? buildLocation(coordinates, null) : { type: 'text' };
  }
  const { name, coordinates } = parseMapLink(url);
  if (!coordinates) return { type: 'error', error: 'linkWithoutCoordinates' };
  // A share sheet puts the name of the place next to the link.
  const surroundingText = text.replace(url, '').replace(/\s+/g, ' ').trim();
  return buildLocation(coordinates, surroundingText || name);
}
