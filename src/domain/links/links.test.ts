import { formatLink, parseLink } from './links';

it.each([
  ['example.com/menu', 'https://example.com/menu'],
  ['  WWW.Example.com\n', 'https://www.example.com/'],
  ['http://example.com/a?b=c#d', 'http://example.com/a?b=c#d'],
  ['Https://example.com/menu', 'https://example.com/menu'],
  ['example.com:8080/menu', 'https://example.com:8080/menu'],
  ['example.com/go?to=https://example.org', 'https://example.com/go?to=https://example.org'],
  ['Look at this hotel: https://example.com/h/1.', 'https://example.com/h/1'],
  ['Menu (https://example.com/menu)', 'https://example.com/menu'],
  ['See https://example.org/wiki/Nara_(city)', 'https://example.org/wiki/Nara_(city)'],
  ['https://example.org/wiki/Washington,_D.C.', 'https://example.org/wiki/Washington,_D.C.'],
])('parses %j as %s', (text, expected) => {
  expect(parseLink(text).url).toBe(expected);
});

it.each([
  ['javascript:alert(1)', 'unsupportedScheme'],
  ['file:///menu.pdf', 'unsupportedScheme'],
  ['mailto:mia@example.com', 'unsupportedScheme'],
  ['mia@example.com', 'malformed'],
  ['menu', 'malformed'],
  ['the menu.pdf', 'malformed'],
  ['https://', 'malformed'],
  ['', 'malformed'],
  ['https://example.com https://example.org', 'severalLinks'],
])('rejects %j as %s', (text, expected) => {
  expect(parseLink(text).error).toBe(expected);
});

it('rejects a link above the length limit', () => {
  expect(parseLink(`example.com/${'a'.repeat(2048)}`).error).toBe('tooLong');
});

it.each([
  ['https://www.example.com/menu/?lang=en', 'example.com/menu'],
  ['https://example.org/%E4%BA%AC%E9%83%BD', 'example.org/京都'],
  ['https://example.org/100%', 'example.org/100%'],
])('displays %s as %s', (url, expected) => {
  expect(formatLink(url)).toBe(expected);
});
