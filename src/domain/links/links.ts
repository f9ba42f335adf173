import { limits } from '@/domain/limits';

type LinkError = 'malformed' | 'unsupportedScheme' | 'severalLinks' | 'tooLong';

type ParsedLink = { url: string; error: null } | { url: null; error: LinkError };

const EMBEDDED_URL_PATTERN = /(?:^|[^\w=/:])(https?:\/\/[^\s<>"“”「」]+)/gi;
/** Matches "mailto:" but not the port in "example.com:8080". */
const OTHER_SCHEME_PATTERN = /^(?!https?:)[a-z][a-z\d+-]*:/i;

/** Removes the punctuation of the surrounding sentence. A bracket that the URL itself opens is kept. */
function trimTrailingPunctuation(urlText: string): string {
  return urlText.replace(urlText.includes('(') ? /[.,;!。]+$/ : /[.,;!。)]+$/, '');
}

function parseWebUrl(urlText: string): URL | null {
  if (/\s/.test(urlText)) return null;
  try {
    const url = new URL(urlText);
    // With a scheme in front, an email address parses as a user name and a host.
    return /[^.]\.[^.]/.test(url.hostname) && url.username === '' ? url : null;
  } catch {
    return null;
  }
}

/** Parses a web address with or without its scheme, or shared text that contains one. */
export function parseLink(text: string): ParsedLink {
  const trimmedText = text.replace(/\p{Cf}/gu, '').trim();
  const embeddedUrls = Array.from(trimmedText.matchAll(EMBEDDED_URL_PATTERN), (match) => match[1]);
  if (embeddedUrls.length > 1) return { url: null, error: 'severalLinks' };
  const [embeddedUrl] = embeddedUrls;
  if (!embeddedUrl && OTHER_SCHEME_PATTERN.test(trimmedText))
    return { url: null, error: 'unsupportedScheme' };

  const urlText = embeddedUrl ?? `https://${trimmedText}`;
  const url = parseWebUrl(urlText === trimmedText ? urlText : trimTrailingPunctuation(urlText));
  if (!url) return { url: null, error: 'malformed' };
  return url.href.length > limits.linkLength
    ? { url: null, error: 'tooLong' }
    : { url: url.href, error: null };
}

/** Returns the http and https addresses that occur in `text`. */
export function findLinks(text: string): string[] {
  return Array.from(text.matchAll(EMBEDDED_URL_PATTERN)).flatMap(
    ([, urlText = '']) => parseWebUrl(trimTrailingPunctuation(urlText))?.href ?? [],
  );
}

/** Returns "example.com" for https://www.example.com/menu. */
export function getLinkHost(url: string): string {
  return parseWebUrl(url)?.hostname.replace(/^www\./, '') ?? url;
}

/** Returns `text` with percent escapes decoded, or unchanged if they are not valid UTF-8. */
export function decodeUrlText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns "example.com/menu" for https://www.example.com/menu/?lang=en. */
export function formatLink(url: string): string {
  const path = parseWebUrl(url)?.pathname.replace(/\/$/, '') ?? '';
  return getLinkHost(url) + decodeUrlText(path);
}
