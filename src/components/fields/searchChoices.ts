import { deburr, partition } from 'es-toolkit';

export interface Choice {
  value: string;
  title: string;
  subtitle: string;
  /** Further text that a query can match. */
  keywords: string[];
}

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[^\s,()/_·-]+/g) ?? []
  );
}

/** Returns the choices in which each word of `query` begins some word, with matches of the title first. */
export function searchChoices(choices: Choice[], query: string): Choice[] {
  const queryWords = splitWords(query);
  function matchesQuery(...texts: string[]): boolean {
    const words = splitWords(texts.join(' '));
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  }
  const matches = choices.filter(({ value, title, subtitle, keywords }) =>
    matchesQuery(value, title, subtitle, ...keywords),
  );
  const [titleMatches, otherMatches] = partition(matches, ({ title }) => matchesQuery(title));
  return [...titleMatches, ...otherMatches];
}
