import fc from 'fast-check';

import { limits } from '@/domain/limits';

import { getMoneyFormatter } from './formatMoney';
import { parseAmount } from './parseAmount';

it.each([
  ['1500', 'JPY', 'en-US', 1500],
  ['１５００', 'JPY', 'en-US', 1500],
  ['￥１，５００', 'JPY', 'en-US', 1500],
  ['1,500円', 'JPY', 'de-DE', 1500],
  ['1.500', 'JPY', 'de-DE', 1500],
  ['1500.00', 'JPY', 'en-US', 1500],
  ['1500 yen', 'JPY', 'en-US', 1500],
  ['1.250', 'KWD', 'en-US', 1250],
  ['1.250', 'KWD', 'de-DE', 1250000],
  ['12,50', 'EUR', 'en-US', 1250],
  ['€ 12.5', 'EUR', 'en-US', 1250],
  ['12.50 eur', 'EUR', 'de-DE', 1250],
  ['12 euros', 'EUR', 'en-US', 1200],
  ['1.150,32', 'EUR', 'en-US', 115032],
  ['1,150.32', 'EUR', 'de-DE', 115032],
  ['1 150,32', 'EUR', 'en-US', 115032],
  ['\u200e1\u202f150,32\u00a0€\n', 'EUR', 'en-US', 115032],
  ['1,150', 'EUR', 'en-US', 115000],
  ['12,–', 'EUR', 'de-DE', 1200],
  ['12.', 'EUR', 'en-US', 1200],
  ['.5', 'EUR', 'en-US', 50],
  ['$.99', 'USD', 'en-US', 99],
  ['0', 'EUR', 'en-US', 0],
  ['Fr. 1’150.30', 'CHF', 'en-US', 115030],
  ['Rs.1,50,000/-', 'INR', 'en-US', 15000000],
  ['Rs.50', 'INR', 'en-US', 5000],
  ['S/.50', 'PEN', 'en-US', 5000],
  ['Rp 1.500.000', 'IDR', 'en-US', 150000000],
  ['Rp 25.000', 'IDR', 'en-US', 2500000],
  ['JP¥184,200', 'JPY', 'en-US', 184200],
  ['CA$20', 'CAD', 'de-DE', 2000],
  ['$20', 'CAD', 'en-US', 2000],
  ['١٢٫٥٠', 'EUR', 'ar-EG', 1250],
])('parses %j as %s in %s to %i', (text, currency, languageTag, expected) => {
  expect(parseAmount(text, currency, languageTag)).toEqual({ amountMinor: expected, error: null });
});

it('parses blank text as a missing amount, not as 0', () => {
  expect(parseAmount('  ', 'EUR', 'en-US')).toEqual({ amountMinor: null, error: null });
});

it.each([
  ['1,2,3', 'malformed'],
  ['12 50', 'malformed'],
  ['10-15', 'malformed'],
  ['10.-20', 'malformed'],
  ['€12⁹⁹', 'malformed'],
  ['1e3', 'malformed'],
  ['12k', 'malformed'],
  ['€', 'malformed'],
  ['-5', 'negative'],
  ['€ −5', 'negative'],
  ['$12', 'otherCurrency'],
  ['12 CHF', 'otherCurrency'],
  ['1.500', 'ambiguousSeparator'],
  ['0.125', 'tooManyDecimals'],
  ['1000000000.01', 'tooLarge'],
])('rejects %j for euros in English as %s', (text, expected) => {
  expect(parseAmount(text, 'EUR', 'en-US').error).toBe(expected);
});

it.each(['formatNumber', 'formatAmount'])('reads back every output of %s', (methodName) => {
  const currencies = fc.constantFrom('EUR', 'JPY', 'KWD', 'INR', 'CHF', 'USD', 'DKK', 'IDR', 'IQD');
  const languageTags = fc.constantFrom(
    'en-US',
    'de-DE',
    'de-CH',
    'fr-FR',
    'es-ES',
    'en-IN',
    'ja-JP',
    'da-DK',
    'ar-EG',
  );
  const amountsMinor = fc.oneof(
    fc.nat(2_000_000),
    fc.nat(20_000).map((amount) => amount * 1000),
    fc.integer({ min: 0, max: limits.amountMinor }),
  );

  fc.assert(
    fc.property(currencies, languageTags, amountsMinor, (currency, languageTag, amountMinor) => {
      const text = getMoneyFormatter(currency, languageTag)[methodName](amountMinor);

      expect(parseAmount(text, currency, languageTag)).toEqual({ amountMinor, error: null });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
