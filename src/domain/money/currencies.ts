import { data as iso4217Records } from 'currency-codes';

import narrowSymbols from './narrowSymbols.json';

interface Currency {
  code: string;
  name: string;
  /** Number of minor-unit digits according to ISO 4217. */
  digits: number;
  countries: string[];
}

/** ISO 4217 codes for funds, metals and tests, in which nothing is priced. */
const NON_TENDER_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' '),
);

/** Newer than the list in currency-codes. */
const CARIBBEAN_GUILDER: Currency = {
  code: 'XCG',
  name: 'Caribbean Guilder',
  digits: 2,
  countries: ['Curaçao', 'Sint Maarten'],
};

/** Currencies with a minor unit in ISO 4217 whose prices are written without it (0 digits in CLDR 48). */
const WHOLE_UNIT_CODES = new Set(
  'AFN ALL COP HUF IDR IQD IRR KPW LAK LBP MGA MMK PKR SOS SYP YER'.split(' '),
);

const DEFAULT_DIGITS = 2;

export const currencies: Currency[] = iso4217Records
  .filter(({ code }) => !NON_TENDER_CODES.has(code))
  .map(({ code, currency, digits, countries }) => ({ code, name: currency.trim(), digits, countries }))
  .concat(CARIBBEAN_GUILDER);

const currenciesByCode = new Map(currencies.map((currency) => [currency.code, currency]));
const narrowSymbolsByCode = new Map(Object.entries(narrowSymbols));

export function findCurrency(code: string): Currency | undefined {
  return currenciesByCode.get(code);
}

export function getMinorUnitDigits(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_DIGITS;
}

/** Returns the CLDR narrow symbol ("¥", not "JP¥"), or the code if `currency` has none. */
export function getNarrowSymbol(currency: string): string {
  return narrowSymbolsByCode.get(currency) ?? currency;
}

export function isPricedInWholeUnits(currency: string): boolean {
  return getMinorUnitDigits(currency) === 0 || WHOLE_UNIT_CODES.has(currency);
}

/** Rounds a computed amount to the smallest unit that prices in `currency` have: a cent, a yen or a rupiah. */
export function roundToPriceUnit(amountMinor: number, currency: string): number {
  const unitMinor = isPricedInWholeUnits(currency) ? 10 ** getMinorUnitDigits(currency) : 1;
  return Math.round(amountMinor / unitMinor) * unitMinor;
}

/** Keeps the face value and applies no exchange rate: 40.00 EUR becomes 40 JPY. A half rounds up. */
export function rescaleAmount(amountMinor: number, fromCurrency: string, toCurrency: string): number {
  return Math.round(
    (amountMinor * 10 ** getMinorUnitDigits(toCurrency)) / 10 ** getMinorUnitDigits(fromCurrency),
  );
}
