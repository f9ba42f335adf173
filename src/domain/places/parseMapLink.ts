import { decodeUrlText } from '@/domain/links/links';

import type { Coordinates } from './coordinates';
import { parseCoordinates } from './parseCoordinates';

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** In order of precedence: a link's marker comes before the centre of its viewport. */
const COORDINATE_PATTERNS = [
  `.*!3d${DEGREES}!4d${DEGREES}`, // Google place; the last one is the selected one
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`, // OpenStreetMap marker
  `[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?${DEGREES},[ +]*${DEGREES}(?=$|[&#(]|[ +]\\()`,
  `/maps/(?:place|search)/${DEGREES},[ +]*${DEGREES}(?=$|[/?])`, // Google dropped pin
  `^(?!.*yandex\\.).*[?&]ll=${DEGREES},${DEGREES}`, // Apple and Waze; Yandex puts the longitude first
  `^geo:(?!0,0)${DEGREES},${DEGREES}`, // "geo:0,0" only carries a search
  `/@${DEGREES},${DEGREES}`, // Google viewport
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`, // OpenStreetMap viewport
  `[?&]cp=${DEGREES}~${DEGREES}`, // Bing viewport
].map((source) => new RegExp(source));

const NAME_PATTERNS = [
  /\/maps\/place\/([^/@?]+)/,
  /[?&]name=([^&#]+)/,
  /[?&]q=[-\d.,+]+\(([^)]+)\)/,
  /[?&]q=([^&#]+)/,
];

interface MapLink {
  name: string | null;
  coordinates: Coordinates | null;
}

function findFirstMatch(patterns: RegExp[], text: string): string[] {
  return patterns.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
}

/** Reads what `url` itself contains. A short link contains neither a name nor coordinates. */
export function parseMapLink(url: string): MapLink {
  const [, lat, lon] = findFirstMatch(COORDINATE_PATTERNS, decodeUrlText(url));
  const [, encodedName = ''] = findFirstMatch(NAME_PATTERNS, url);
  const name = decodeUrlText(encodedName.replaceAll('+', ' ')).trim();
  return {
    name: name && !parseCoordinates(name.replace(/^loc:/, '')) ? name : null,
    coordinates: lat && lon ? { lat: Number(lat), lon: Number(lon) } : null,
  };
}
