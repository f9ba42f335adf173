import { compact, deburr, trim } from 'es-toolkit';

export type SearchedText = string | null | undefined;

const SENTENCE_PUNCTUATION = [...'"“”.,;!?。、'];

/** Removes invisible characters and differences of case, character width, accents and apostrophe style. */
export function normalizeSearchText(text: string): string {
  // NFC recomposes kana and Hangul. Upper case has one form of sigma, where lower case has two.
  return deburr(text.normalize('NFKD'))
    .normalize('NFC')
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/\p{Cf}/gu, '');
}

/** Returns the normalized words of `text`, without the punctuation around them. */
export function splitSearchWords(text: string): string[] {
  return compact(
    normalizeSearchText(text)
      .split(/\s+/)
      .map((word) => trim(word, SENTENCE_PUNCTUATION)),
  );
}

/**
 * Returns a function that keeps the entries whose texts contain every word of `query`.
 * It normalizes each entry once, so entries must be immutable.
 */
export function createTextSearch<Entry extends object>(
  listTexts: (entry: Entry) => SearchedText[],
): (entries: Entry[], query: string) => Entry[] {
  const textByEntry = new WeakMap<Entry, string>();

  function getSearchText(entry: Entry): string {
    const text = textByEntry.get(entry) ?? normalizeSearchText(compact(listTexts(entry)).join('\n'));
    textByEntry.set(entry, text);
    return text;
  }

  return function searchEntries(entries, query) {
    const words = splitSearchWords(query);
    if (words.length === 0) return entries;
    return entries.filter((entry) => {
      const text = getSearchText(entry);
      return words.every((word) => text.includes(word));
    });
  };
}
