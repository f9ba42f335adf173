import { getCountryDataList, languages, type ILanguage } from 'countries-list';
import { last } from 'es-toolkit';

import type { Phrase, Trip, TripSnapshot } from '@/api/types';
import { normalizeSearchText } from '@/domain/search/textSearch';
import { findTimeZoneRecord } from '@/domain/time/timeZones';

interface Language {
  /** A BCP 47 tag. */
  tag: string;
  name: string;
  nativeName: string;
}

/** The variants for which phones have a separate voice. */
const REGIONAL_TAGS = ['en-AU', 'en-GB', 'es-MX', 'fr-CA', 'nl-BE', 'pt-BR', 'zh-HK', 'zh-TW'];

/** The countries for which the first language in countries-list is not the one that a visitor needs. */
const LANGUAGE_OVERRIDE_BY_COUNTRY: Partial<Record<string, string>> = {
  IE: 'en',
  KE: 'sw',
  MU: 'fr',
  PH: 'tl',
  PK: 'ur',
  ZA: 'en',
};

const countries = getCountryDataList();
const languageByCode: Partial<Record<string, ILanguage>> = languages;

/** Returns "pt" for "pt-BR". */
export function getLanguageCode(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}

/** Names an unknown `tag` by the tag itself. Hermes has no Intl.DisplayNames. */
export function getLanguage(tag: string): Language {
  const { name = tag, native: nativeName = tag } = languageByCode[getLanguageCode(tag)] ?? {};
  const country = REGIONAL_TAGS.includes(tag) && countries.find(({ iso2 }) => tag.endsWith(iso2));
  return {
    tag,
    name: country ? `${name} (${country.name})` : name,
    nativeName: nativeName.replace(/ \/ .*/, ''),
  };
}

export function listLanguages(): Language[] {
  return [...Object.keys(languages), ...REGIONAL_TAGS].map(getLanguage);
}

/** Takes the country from the end of `destination` ("Kyoto, Japan"), or else from `timeZone`. */
export function findDestinationLanguageTag({
  destination,
  timeZone,
}: Pick<Trip, 'destination' | 'timeZone'>): string | null {
  const countryName = normalizeSearchText(destination).replace(/.*,/, '').trim();
  const zoneCountryCode = findTimeZoneRecord(timeZone)?.countryCode;
  const country =
    countries.find(({ name }) => normalizeSearchText(name) === countryName) ??
    countries.find(({ iso2 }) => iso2 === zoneCountryCode);
  if (!country) return null;

  const code = LANGUAGE_OVERRIDE_BY_COUNTRY[country.iso2] ?? country.languages[0] ?? null;
  return REGIONAL_TAGS.find((tag) => tag === `${code}-${country.iso2}`) ?? code;
}

/**
 * Returns the language for a new phrase: that of the trip's newest phrase, or else the destination's.
 * Without a `snapshot` it is that of the newest private phrase.
 */
export function findDefaultLanguageTag(
  snapshot: TripSnapshot | null,
  privatePhrases: Phrase[] = [],
): string | null {
  if (!snapshot) return last(privatePhrases)?.lang ?? null;
  return last(snapshot.phrases)?.lang ?? findDestinationLanguageTag(snapshot.trip);
}
