/** Control characters other than tab and line feed. */
const CONTROL_PATTERN = /(?![\t\n])\p{Cc}/gu;
/** Soft hyphen, zero-width space, direction overrides and byte order mark. Emoji and Persian need the joiners. */
const INVISIBLE_PATTERN = /[\u00AD\u200B\u202A-\u202E\uFEFF]/g;

/** Removes the invisible differences between pasted text and the same text typed by hand. */
export function sanitizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ')
    .replace(CONTROL_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .trim();
}
