import { findCurrency, rescaleAmount } from './currencies';

it.each([
  [4000, 'EUR', 'JPY', 40],
  [1250, 'EUR', 'JPY', 13],
  [1500, 'JPY', 'EUR', 150000],
  [1005, 'KWD', 'USD', 101],
])('rescales %i minor units of %s to %s as %i', (amountMinor, fromCurrency, toCurrency, expected) => {
  expect(rescaleAmount(amountMinor, fromCurrency, toCurrency)).toBe(expected);
});

it('includes the Caribbean guilder', () => {
  expect(findCurrency('XCG')).toMatchObject({ digits: 2 });
});

it('excludes codes that are not legal tender', () => {
  expect(findCurrency('XAU')).toBeUndefined();
});
