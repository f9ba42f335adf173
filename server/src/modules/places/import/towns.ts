import { readFile } from 'node:fs/promises';
import type { Coordinates } from '../../../coordinates.js';
import { toSearchKey, toSearchWords } from '../searchWords.js';
import { loadCountriesByCode, type Country } from './countries.js';
import { readTsvRows, REGION_NAMES_PATH, TOWNS_PATH } from './dataFiles.js';

/** A first-level administrative division. */
export interface Region {
  name: string;
  searchKey: string;
  qualifierWords: string[];
}

/** A GeoNames populated place. */
export interface Town extends Coordinates {
  name: string;
  /** Separated by commas. */
  alternateNames: string;
  population: number;
  isCapital: boolean;
  timeZone: string;
  country: Country;
  region: Region | undefined;
}

/** Column indexes of the GeoNames dump format. */
const COLUMNS = {
  name: 1,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
  timeZone: 17,
};

/** `code` has the form "US.TX" or "AU.02". Its letters and the initials of `name` ("NSW") are abbreviations. */
function buildRegion(code: string, name: string): Region {
  const words = toSearchWords(name);
  const codeWords = toSearchWords(code).filter((word) => /^[a-z]+$/.test(word));
  const initials = words.length > 1 ? [words.map((word) => word.charAt(0)).join('')] : [];
  return { name, searchKey: toSearchKey(words), qualifierWords: [...words, ...codeWords, ...initials] };
}

async function loadRegionsByCode(): Promise<Map<string, Region>> {
  const rows = JSON.parse(await readFile(REGION_NAMES_PATH, 'utf8')) as { code: string; name: string }[];
  return new Map(rows.map(({ code, name }) => [code, buildRegion(code, name)]));
}

/** Returns every town, in descending order of population. */
export async function loadTowns(): Promise<Town[]> {
  const countriesByCode = loadCountriesByCode();
  const regionsByCode = await loadRegionsByCode();

  const towns = await readTsvRows(TOWNS_PATH, (columns): Town => {
    const getColumn = (name: keyof typeof COLUMNS): string => columns[COLUMNS[name]] ?? '';
    const countryCode = getColumn('countryCode');
    const country = countriesByCode.get(countryCode);
    if (!country) throw new Error(`countryCode (${countryCode}) of ${getColumn('name')} is unknown`);
    return {
      name: getColumn('name'),
      alternateNames: getColumn('alternateNames'),
      lat: Number(getColumn('lat')),
      lon: Number(getColumn('lon')),
      population: Number(getColumn('population')),
      isCapital: getColumn('featureCode') === 'PPLC',
      timeZone: getColumn('timeZone'),
      country,
      region: regionsByCode.get(`${countryCode}.${getColumn('regionCode')}`),
    };
  });
  return towns.sort((first, second) => second.population - first.population);
}

/** Groups `towns` by key, preserving their order. Towns whose key is undefined are omitted. */
export function groupTowns<Key>(
  towns: Town[],
  getKey: (town: Town) => Key | undefined,
): Map<Key, [Town, ...Town[]]> {
  const townsByKey = new Map<Key, [Town, ...Town[]]>();
  for (const town of towns) {
    const key = getKey(town);
    if (key === undefined) continue;
    const group = townsByKey.get(key);
    if (group) group.push(town);
    else townsByKey.set(key, [town]);
  }
  return townsByKey;
}
