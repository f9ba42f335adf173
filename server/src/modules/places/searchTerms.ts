import { toSearchKey, toSearchWords } from './searchWords.js';

/** One interpretation of a query: a complete name, and conditions on the place that has it. */
export interface SearchTerm {
  searchKey: string;
  /** LIKE patterns that `places.qualifiers` must all match. */
  qualifierPatterns: string[];
}

const MAX_QUALIFIER_WORD_COUNT = 8;
const MIN_CORRECTED_KEY_LENGTH = 5;
const MAX_CORRECTED_KEY_LENGTH = 24;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Reads `words` as "Paris" or "Paris Texas". A qualifier may be incomplete, as in "Paris, Tex". */
function listNameFirstTerms(words: string[]): SearchTerm[] {
  return words
    .map((_word, index) => ({
      searchKey: toSearchKey(words.slice(0, index + 1)),
      qualifierPatterns: words.slice(index + 1).map((word) => `% ${word}%`),
    }))
    .slice(-MAX_QUALIFIER_WORD_COUNT - 1);
}

/** Reads `words` as "Tokyo Haneda". */
function listNameLastTerms(words: string[]): SearchTerm[] {
  return words.slice(1, MAX_QUALIFIER_WORD_COUNT + 1).map((_word, index) => ({
    searchKey: toSearchKey(words.slice(index + 1)),
    qualifierPatterns: words.slice(0, index + 1).map((word) => `% ${word} %`),
  }));
}

/** Returns the keys that differ by one deletion, transposition, substitution or insertion after index 0. */
function listSingleEdits(searchKey: string): string[] {
  const edits = new Set<string>();
  for (let index = 1; index <= searchKey.length; index++) {
    const head = searchKey.slice(0, index);
    const tail = searchKey.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.add(head + letter + tail.slice(1));
      edits.add(head + letter + tail);
    }
  }
  edits.delete(searchKey);
  return [...edits];
}

function isCorrectable({ searchKey }: SearchTerm): boolean {
  const { length } = searchKey;
  return (
    length >= MIN_CORRECTED_KEY_LENGTH && length <= MAX_CORRECTED_KEY_LENGTH && /^[a-z]+$/.test(searchKey)
  );
}

/** Reads `query` as an IATA code, the only kind of key that is stored in uppercase. */
function listAirportCodeTerms(query: string): SearchTerm[] {
  const searchKey = query.normalize('NFKC').trim();
  return /^[A-Z]{3}$/.test(searchKey) ? [{ searchKey, qualifierPatterns: [] }] : [];
}

/** Returns each way to split `query` into a name and its qualifiers. */
export function listSearchTerms(query: string): SearchTerm[] {
  const words = toSearchWords(query);
  return [...listNameFirstTerms(words), ...listNameLastTerms(words), ...listAirportCodeTerms(query)];
}

/** Returns the terms that result from correcting one typing error in the name. */
export function listCorrectedTerms(query: string): SearchTerm[] {
  return listNameFirstTerms(toSearchWords(query))
    .filter(isCorrectable)
    .flatMap((term) => listSingleEdits(term.searchKey).map((searchKey) => ({ ...term, searchKey })));
}
