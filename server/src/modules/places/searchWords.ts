/** Letters that Unicode does not decompose into a base letter and a combining mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ə: 'a',
  ς: 'σ',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');
const DIACRITIC_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f]|['`‘’ʻʼ]/g;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
/** Most names need no Unicode normalization, which dominates the import time. */
const PLAIN_WORDS_PATTERN = /^[A-Za-z]+( [A-Za-z]+)*$/;

const WORD_BY_ABBREVIATION = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['sankt', 'saint'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['koh', 'ko'],
]);

/** Splits `text` into lowercase words without diacritics or punctuation. */
export function toSearchWords(text: string): string[] {
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase().split(' ');
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_OR_APOSTROPHE_PATTERN, '')
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter);
  return foldedText.match(WORD_PATTERN) ?? [];
}

/**
 * Joins `words` without a separator, so that "Kinkakuji" equals "Kinkaku-ji". The last word may be
 * incomplete, so it is never read as an article or an abbreviation.
 */
export function toSearchKey(words: string[]): string {
  return words
    .map((word, index) => {
      if (index === words.length - 1) return word;
      return word === 'the' ? '' : (WORD_BY_ABBREVIATION.get(word) ?? word);
    })
    .join('');
}
