import { findCurrency, rescaleAmount, roundToPriceUnit } from './currencies';

it.each([
  [4000, 'EUR', 'JPY', 40],
  [1250, 'EUR', 'JPY', 13],
  [1500, 'JPY', 'EUR', 150000],
  [1005, 'KWD', 'USD', 101],
])('rescales %i minor units of %s to %s as %i', (amountMinor, fromCurrency, toCurrency, expected) => {
  expect(rescaleAmount(amountMinor, fromCurrency, toCurrency)).toBe(expected);
});

it.each([
  [3333.3, 'EUR', 3333],
  [3333.3, 'JPY', 3333],
  [3333.3, 'IDR', 3300],
])('rounds %d minor units of %s to %i', (amountMinor, currency, expected) => {
  expect(roundToPriceUnit(amountMinor, currency)).toBe(expected);
});

it('includes the Caribbean guilder', () => {
  expect(findCurrency('XCG')).toMatchObject({ digits: 2 });
});

it('excludes codes that are not legal tender', () => {
  expect(findCurrency('XAU')).toBeUndefined();
});
