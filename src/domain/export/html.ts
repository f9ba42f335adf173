import { escape } from 'es-toolkit';

/** Markup that is inserted as it is. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | false | null;

function toMarkup(value: HtmlValue): string {
  if (!value) return '';
  if (typeof value === 'string') return escape(value);
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

/** A template tag that escapes each interpolated string, and omits `false` and `null`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index] ?? null)).join('') };
}

/** Returns a quoted CSS string in which no character of `text` can end the string or its style element. */
export function toCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}
