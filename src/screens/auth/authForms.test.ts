import { normalizeCode, normalizeEmail } from './authForms';

it.each([
  ' Mia@Example.com\n',
  'Mia <mia@example.com>',
  '“mia@example.com”',
  'mia@example.com. ',
  'mailto:mia@example.com',
  'ｍｉａ＠example.com\u200b',
])('reads %j as an email address', (text) => {
  expect(normalizeEmail(text)).toBe('mia@example.com');
});

it.each([
  ['48', '48'],
  ['481 207', '481207'],
  ['４８１２０７', '481207'],
  ['Valid for 10 minutes: 481207', '481207'],
  ['4812079', '481207'],
])('reads %j as the code %s', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

it('replaces the digits typed so far with a pasted code', () => {
  expect(normalizeCode('48481207', '48')).toBe('481207');
});
