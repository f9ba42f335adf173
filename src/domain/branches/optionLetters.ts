export const OPTION_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

/** An option that the user has not named has its letter as its name. */
export function isLetterName(name: string): boolean {
  return OPTION_LETTERS.includes(name);
}

export function getFirstUnusedLetter(usedLetters: string[]): string {
  const letter = OPTION_LETTERS.find((candidate) => !usedLetters.includes(candidate));
  if (!letter) throw new RangeError(`usedLetters (${usedLetters.join()}) contains every letter`);
  return letter;
}

/**
 * Returns the letter of the option `name`, given the names of all options in its branch and the letters of
 * the options before it. An option named "B" keeps that letter at any index.
 */
export function getOptionLetter(name: string, allNames: string[], previousLetters: string[]): string {
  if (isLetterName(name) && !previousLetters.includes(name)) return name;
  return getFirstUnusedLetter([...previousLetters, ...allNames]);
}
