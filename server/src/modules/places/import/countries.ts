import { getCountryDataList } from 'countries-list';
import { isCurrencyCode } from '../../../currencies.js';
import { toSearchWords } from '../searchWords.js';

export interface Country {
  code: string;
  name: string;
  aliases: string[];
  currency: string;
  language: string | null;
  qualifierWords: string[];
}

/** For Antarctica, which has no currency. */
const DEFAULT_CURRENCY = 'USD';
/** A country is also found by its name in these languages. */
const ALIAS_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'ja', 'ko', 'nl', 'pt', 'zh'];

export function loadCountriesByCode(): Map<string, Country> {
  const displayNames = ALIAS_LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  return new Map(
    getCountryDataList().map(({ iso2: code, name, native, alias = [], currency, languages }) => {
      const aliases = [native, ...alias, ...displayNames.map((names) => names.of(code) ?? name)];
      const country = {
        code,
        name,
        aliases,
        currency: currency.find(isCurrencyCode) ?? DEFAULT_CURRENCY,
        language: languages[0] ?? null,
        qualifierWords: toSearchWords([name, code, native, ...alias].join(' ')),
      };
      return [code, country];
    }),
  );
}
