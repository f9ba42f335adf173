import type { Coordinates } from '../../../coordinates.js';
import type { Place } from '../schemas.js';
import { toSearchKey, toSearchWords } from '../searchWords.js';
import type { Country } from './countries.js';

export interface SearchName {
  searchKey: string;
  isPrimary: boolean;
  exactScore: number;
  prefixScore: number;
}

/** A place as a data source describes it, with every name under which it is found. */
export interface PlaceEntry extends Coordinates {
  name: string;
  label: string;
  kind: Place['kind'];
  timeZone: string;
  country: Country;
  /** In addition to those of `country`. */
  qualifierWords: string[];
  /** Where two have the same key, the first applies. */
  searchNames: SearchName[];
}

const EXACT_MATCH_BONUS = 2;
const SECONDARY_EXACT_PENALTY = 1.75;
const SECONDARY_PREFIX_PENALTY = 3;

/** `prominence` is on the scale of the base-10 logarithm of a population. */
export function buildPrimaryName(name: string, prominence: number): SearchName {
  const searchKey = toSearchKey(toSearchWords(name));
  return { searchKey, isPrimary: true, exactScore: prominence + EXACT_MATCH_BONUS, prefixScore: prominence };
}

/** A translation or a part of a name. The result does not display it, so its prefix is weak evidence. */
export function buildSecondaryName(name: string, prominence: number): SearchName {
  const { searchKey, exactScore, prefixScore } = buildPrimaryName(name, prominence);
  return {
    searchKey,
    isPrimary: false,
    exactScore: exactScore - SECONDARY_EXACT_PENALTY,
    prefixScore: prefixScore - SECONDARY_PREFIX_PENALTY,
  };
}

/** Returns the names that start at each of `words`: "London Heathrow" and "Heathrow". */
export function listWordSuffixes(words: string[]): string[] {
  return words.map((_word, index) => words.slice(index).join(' '));
}

/** Joins the distinct `parts`, so that Kyoto in the region Kyoto becomes "Kyoto, Japan". */
export function formatLabel(parts: (string | undefined)[]): string {
  return [...new Set(parts)].filter((part) => part !== undefined).join(', ');
}
