/** The server's alphabet omits 0, O, 1, I and L. */
const CODE_PATTERN = /^[A-HJKMNP-Z2-9]{8}$/;
const LINK_PATTERN = /\/join\/(\w+)/i;
const SEPARATOR_PATTERN = /[\s\u200B-\u2015-]/g;

/** Reads a code that is typed in any case with spaces or hyphens, or an invite link anywhere in `text`. */
export function parseInviteCode(text: string): string | null {
  const codeText = LINK_PATTERN.exec(text)?.[1] ?? text;
  const code = codeText.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
