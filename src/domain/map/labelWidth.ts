import { sumBy } from 'es-toolkit';

const LABEL_PADDING = 14;

/** Returns the approximate width in dp, in 12 pt semibold Inter. */
function getCharacterWidth(character: string): number {
  // Chinese, Japanese and Korean characters, and emoji.
  if (/[\u{2E80}-\u{1FFFF}]/u.test(character)) return 12;
  if (/[mwMW]/.test(character)) return 11;
  if (/[fijlrtI .,'’]/.test(character)) return 4;
  return character === character.toLowerCase() ? 7 : 8.5;
}

export function estimateLabelWidth(text: string): number {
  return sumBy([...text], getCharacterWidth) + LABEL_PADDING;
}
