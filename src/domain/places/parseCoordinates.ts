import type { Coordinates } from './coordinates';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Decimal degrees, or degrees with minutes and optional seconds. */
const ANGLE = String.raw`[+-]?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)?`;
const SEPARATOR = '(?: ?[,;/] ?| )';
/** The hemisphere letters come first, last or not at all. */
const PAIR_PATTERNS = [
  new RegExp(`^([NSEW] ?${ANGLE})${SEPARATOR}?([NSEW] ?${ANGLE})$`),
  new RegExp(`^(${ANGLE} ?[NSEW])${SEPARATOR}?(${ANGLE} ?[NSEW])$`),
  new RegExp(`^(${ANGLE})${SEPARATOR}(${ANGLE})$`),
];

function normalizeText(text: string): string {
  const asciiText = text
    .replace(/[º˚]/g, '°')
    .replace(/[″”]|''/g, '"')
    .replace(/[′’]/g, "'")
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/[\p{Cf}()[\]]/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase();
  const usesDecimalCommas = !asciiText.includes('.');
  return usesDecimalCommas ? asciiText.replace(/(\d+),(\d+)/g, '$1.$2') : asciiText;
}

function parseAngle(angleText: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angleText.match(/[\d.]+/g) ?? []).map(Number);
  const sign = /[-SW]/.test(angleText) ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

/**
 * Parses a latitude and a longitude, without checking their range. Returns null for other text, which
 * includes two bare integers such as the house numbers in "12 14".
 */
export function parseCoordinates(text: string): Coordinates | null {
  const normalizedText = normalizeText(text);
  if (!/[.°]/.test(normalizedText)) return null;
  const [, first, second] = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean) ?? [];
  if (!first || !second) return null;
  const [latText, lonText] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(latText) || /[NS]/.test(lonText)) return null;
  return { lat: parseAngle(latText), lon: parseAngle(lonText) };
}
