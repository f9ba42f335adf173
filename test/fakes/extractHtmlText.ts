import { unescape } from 'es-toolkit';

/** Returns the visible text of a document, with single spaces between its parts. */
export function extractHtmlText(html: string) {
  const body = html.slice(html.indexOf('<body'));
  return unescape(body.replace(/<[^>]*>/g, ' '))
    .replace(/\s+/g, ' ')
    .trim();
}
