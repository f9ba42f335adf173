import currencyCodes from 'currency-codes';

const minorUnitDigitsByCode = new Map<string, number>([
  ...currencyCodes.data.map(({ code, digits }) => [code, digits] as const),
  // The Caribbean guilder is newer than the ISO 4217 list in currency-codes.
  ['XCG', 2],
]);

export function isCurrencyCode(code: string): boolean {
  return minorUnitDigitsByCode.has(code);
}

/** Returns the ISO 4217 number of decimal digits: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getMinorUnitDigits(currency: string): number {
  const digits = minorUnitDigitsByCode.get(currency);
  if (digits === undefined) throw new RangeError(`currency (${currency}) is not an ISO 4217 code`);
  return digits;
}
