import { memoize } from 'es-toolkit';

import { getMinorUnitDigits, getNarrowSymbol, isPricedInWholeUnits } from './currencies';

/** Nearly every locale has a one-character symbol for it, so its format shows where a narrow symbol goes. */
const PATTERN_CURRENCY = 'EUR';
const NO_BREAK_SPACE = '\u00a0';

export interface MoneyFormatter {
  currency: string;
  languageTag: string;
  /** Returns "€1,150.32" or "Rp 1,250,000". */
  formatAmount(amountMinor: number): string;
  /** Returns "1,150.32", which `parseAmount` reads back as the same amount. */
  formatNumber(amountMinor: number): string;
  /** Returns "€125.00 – 140.00", or one amount if both bounds are equal. */
  formatCostRange(range: { minMinor: number; maxMinor: number }): string;
  /** Returns "+€15.00" or "−€15.00". Zero has no sign. */
  formatDifference(differenceMinor: number): string;
}

/** Returns the text before and after the number in the locale's own format for `currency`. */
export function getCurrencyAffixes(
  currency: string,
  languageTag: string,
): { prefix: string; suffix: string } {
  // Hermes on iOS has no formatToParts.
  const [prefix = '', suffix = ''] = new Intl.NumberFormat(languageTag, { style: 'currency', currency })
    .format(0)
    .replace(/\p{Cf}/gu, '')
    .split(/\p{Nd}(?:.\p{Nd}+)?/u);
  return { prefix, suffix };
}

/**
 * Takes only the number format and the symbol's position from `Intl`. Hermes ignores
 * `currencyDisplay: 'narrowSymbol'`, and its digit counts differ between iOS and Android.
 */
function createMoneyFormatter(currency: string, languageTag: string): MoneyFormatter {
  const digits = getMinorUnitDigits(currency);
  const integerFormat = new Intl.NumberFormat(languageTag);
  const decimalFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
  const symbol = getNarrowSymbol(currency);
  const { prefix, suffix } = getCurrencyAffixes(PATTERN_CURRENCY, languageTag);
  const separator = /\s/.test(prefix + suffix) || /\p{L}$/u.test(symbol) ? NO_BREAK_SPACE : '';

  function formatNumber(amountMinor: number): string {
    const amount = amountMinor / 10 ** digits;
    const omitsFraction = isPricedInWholeUnits(currency) && Number.isInteger(amount);
    return (omitsFraction ? integerFormat : decimalFormat).format(amount);
  }

  function formatAmount(amountMinor: number): string {
    const numberText = formatNumber(amountMinor);
    return prefix ? symbol + separator + numberText : numberText + separator + symbol;
  }

  return {
    currency,
    languageTag,
    formatAmount,
    formatNumber,
    formatCostRange({ minMinor, maxMinor }) {
      if (minMinor === maxMinor) return formatAmount(minMinor);
      return prefix
        ? `${formatAmount(minMinor)} – ${formatNumber(maxMinor)}`
        : `${formatNumber(minMinor)} – ${formatAmount(maxMinor)}`;
    },
    formatDifference(differenceMinor) {
      if (differenceMinor === 0) return formatAmount(0);
      return `${differenceMinor > 0 ? '+' : '−'}${formatAmount(Math.abs(differenceMinor))}`;
    },
  };
}

const getFormatterCache = memoize((languageTag: string) =>
  memoize((currency: string) => createMoneyFormatter(currency, languageTag)),
);

/** Returns the same object for the same arguments, because an `Intl.NumberFormat` is slow to construct. */
export function getMoneyFormatter(currency: string, languageTag: string): MoneyFormatter {
  return getFormatterCache(languageTag)(currency);
}
