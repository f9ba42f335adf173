import { sanitizeText } from './sanitizeText';

it.each([
  ['separate accents', 'Sa\u0303o Paulo'],
  ['no-break spaces', '\u00A0São\u00A0Paulo'],
  ['direction marks', '\u202ASão Paulo\u202C'],
  ['a soft hyphen', 'São Pau\u00ADlo'],
  ['a NUL character', 'São Paulo\0'],
])('returns plain text for text with %s', (_description, text) => {
  expect(sanitizeText(text)).toBe('São Paulo');
});

it('converts Windows line ends', () => {
  expect(sanitizeText('Seat 41\r\nGate B')).toBe('Seat 41\nGate B');
});

it.each(['👩‍🔧', '37 ㎡', '京都　２日目'])('leaves %s unchanged', (text) => {
  expect(sanitizeText(text)).toBe(text);
});
