import { getMoneyFormatter } from './formatMoney';

const euros = getMoneyFormatter('EUR', 'en-US');

it.each([
  ['EUR', 'en-US', 115032, '€1,150.32'],
  ['EUR', 'de-DE', 1250, '12,50\u00a0€'],
  ['JPY', 'en-US', 1500, '¥1,500'],
  ['EUR', 'nl-NL', 1250, '€\u00a012,50'],
  ['JPY', 'en-GB', 184200, '¥184,200'],
  ['CAD', 'en-GB', 1250, '$12.50'],
  ['THB', 'en-GB', 1250, '฿12.50'],
  ['KWD', 'en-US', 1250, 'KWD\u00a01.250'],
])('formats %s in %s: %i is %s', (currency, languageTag, amountMinor, expected) => {
  expect(getMoneyFormatter(currency, languageTag).formatAmount(amountMinor)).toBe(expected);
});

it('omits the zero fraction of a currency that is priced in whole units', () => {
  expect(getMoneyFormatter('IDR', 'en-GB').formatAmount(125_000_000)).toBe('Rp\u00a01,250,000');
});

it('keeps a non-zero fraction of a currency that is priced in whole units', () => {
  expect(getMoneyFormatter('IDR', 'en-GB').formatAmount(125_050)).toBe('Rp\u00a01,250.50');
});

it('uses the ISO 4217 digit count where Intl has another', () => {
  expect(getMoneyFormatter('IQD', 'en-US').formatNumber(1250)).toBe('1.250');
});

it.each([
  ['en-US', '€125.00 – 140.00'],
  ['de-DE', '125,00 – 140,00\u00a0€'],
])('shows the symbol of a range once in %s', (languageTag, expected) => {
  expect(getMoneyFormatter('EUR', languageTag).formatCostRange({ minMinor: 12500, maxMinor: 14000 })).toBe(
    expected,
  );
});

it('formats a range with equal bounds as one amount', () => {
  expect(euros.formatCostRange({ minMinor: 500, maxMinor: 500 })).toBe('€5.00');
});

it.each([
  [1500, '+€15.00'],
  [-1500, '−€15.00'],
  [0, '€0.00'],
])('formats a difference of %i as %s', (differenceMinor, expected) => {
  expect(euros.formatDifference(differenceMinor)).toBe(expected);
});
