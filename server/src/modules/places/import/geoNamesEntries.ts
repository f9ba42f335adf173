import {
  buildPrimaryName,
  buildSecondaryName,
  formatLabel,
  type PlaceEntry,
  type SearchName,
} from './placeEntry.js';
import { groupTowns, type Town } from './towns.js';

/** Below this prominence, alternate names are mostly transliterations that would double the index size. */
const MIN_PROMINENCE_FOR_ALTERNATE_NAMES = 4.5;
/** GeoNames holds machine romanizations, such as "jing dou" for Kyoto, in lowercase ASCII. */
const ROMANIZATION_PATTERN = /^[a-z]/;
const DIVISION_SUFFIX_PATTERN = /[ -](city|shi|town|county|district|prefecture|province|region|state)$/i;
const DIVISION_WORDS = ['county', 'islands', 'prefecture', 'province', 'region', 'state'];
const MIN_COUNTRY_PROMINENCE = 7.5;
const COUNTRY_BONUS = 1.75;
const CAPITAL_BONUS = 0.5;
const BONUS_PER_ALTERNATE_NAME = 0.025;
const MAX_ALTERNATE_NAME_BONUS = 2.25;

/** The number of translations of a name separates Venice from a suburb with the same population. */
function getTownProminence(town: Town, alternateNameCount: number): number {
  const nameBonus = Math.min(alternateNameCount * BONUS_PER_ALTERNATE_NAME, MAX_ALTERNATE_NAME_BONUS);
  return getAreaProminence([town]) + nameBonus + (town.isCapital ? CAPITAL_BONUS : 0);
}

function getAreaProminence(towns: Town[]): number {
  return Math.log10(towns.reduce((population, town) => population + town.population, 100));
}

/** Returns "New York City" and "New York". */
function buildNameVariants(name: string, prominence: number): [SearchName, ...SearchName[]] {
  const fullName = buildPrimaryName(name, prominence);
  const shortName = name.replace(DIVISION_SUFFIX_PATTERN, '');
  return shortName === name ? [fullName] : [fullName, buildPrimaryName(shortName, prominence)];
}

/** Omits a region that repeats the town's name, and a capital's, except where "Washington" is also a state. */
function getLabelRegionName({ isCapital, country, region }: Town, townKey: string): string | undefined {
  if (!region || (isCapital && country.code !== 'US')) return undefined;
  return region.searchKey.startsWith(townKey) ? undefined : region.name;
}

export function buildTownEntry(town: Town): PlaceEntry {
  const { name, lat, lon, timeZone, country, region } = town;
  const alternateNames = town.alternateNames.split(',');
  const prominence = getTownProminence(town, alternateNames.length);
  const primaryNames = buildNameVariants(name, prominence);
  const indexedNames =
    prominence >= MIN_PROMINENCE_FOR_ALTERNATE_NAMES
      ? alternateNames.filter((alternateName) => !ROMANIZATION_PATTERN.test(alternateName))
      : [];
  return {
    name,
    label: formatLabel([name, getLabelRegionName(town, primaryNames[0].searchKey), country.name]),
    kind: 'city',
    lat,
    lon,
    timeZone,
    country,
    qualifierWords: ['city', ...(region?.qualifierWords ?? [])],
    searchNames: [
      ...primaryNames,
      ...indexedNames.map((alternateName) => buildSecondaryName(alternateName, prominence)),
    ],
  };
}

/** A region takes the position and time zone of its most populous town. */
export function buildRegionEntries(towns: Town[]): PlaceEntry[] {
  return [...groupTowns(towns, (town) => town.region)].map(([{ name }, regionTowns]) => {
    const [{ lat, lon, timeZone, country }] = regionTowns;
    const prominence = getAreaProminence(regionTowns);
    return {
      name,
      label: formatLabel([name, country.name]),
      kind: 'region',
      lat,
      lon,
      timeZone,
      country,
      qualifierWords: DIVISION_WORDS,
      searchNames: buildNameVariants(name, prominence),
    };
  });
}

/** A country takes the position and time zone of its most populous town. */
export function buildCountryEntries(towns: Town[]): PlaceEntry[] {
  return [...groupTowns(towns, (town) => town.country)].map(([country, countryTowns]) => {
    const [{ lat, lon, timeZone }] = countryTowns;
    const prominence = Math.max(getAreaProminence(countryTowns) + COUNTRY_BONUS, MIN_COUNTRY_PROMINENCE);
    return {
      name: country.name,
      label: country.name,
      kind: 'country',
      lat,
      lon,
      timeZone,
      country,
      qualifierWords: [],
      searchNames: [
        buildPrimaryName(country.name, prominence),
        ...country.aliases.map((alias) => buildSecondaryName(alias, prominence)),
      ],
    };
  });
}
