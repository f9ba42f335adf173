import { partition } from 'es-toolkit';

import { splitSearchWords } from '@/domain/search/textSearch';

export interface Choice {
  /** Not searched, because it can be a record ID. */
  value: string;
  title: string;
  subtitle: string;
  /** Further text that a query can match. */
  keywords: string[];
}

function splitWords(text: string): string[] {
  return splitSearchWords(text.replace(/[,()/_·-]/g, ' '));
}

/** Returns how many of `queryWords` begin one of `words`. */
function countMatches(words: string[], queryWords: string[]): number {
  return queryWords.filter((queryWord) => words.some((word) => word.startsWith(queryWord))).length;
}

/**
 * The returned function finds the choices that match the most words of a query, with matches of the title
 * first. Not every word must match, because ISO 4217 names the Japanese yen just "Yen".
 */
export function createChoiceSearch(choices: Choice[]): (query: string) => Choice[] {
  const entries = choices.map((choice) => ({
    choice,
    titleWords: splitWords(choice.title),
    words: splitWords([choice.title, choice.subtitle, ...choice.keywords].join(' ')),
  }));

  return function searchChoices(query) {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return choices;
    const matchCounts = entries.map(({ words }) => countMatches(words, queryWords));
    const bestCount = Math.max(1, ...matchCounts);
    const matches = entries.filter((_entry, index) => matchCounts[index] === bestCount);
    const [titleMatches, otherMatches] = partition(
      matches,
      ({ titleWords }) => countMatches(titleWords, queryWords) === bestCount,
    );
    return [...titleMatches, ...otherMatches].map(({ choice }) => choice);
  };
}
