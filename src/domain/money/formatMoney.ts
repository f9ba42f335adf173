import { memoize } from 'es-toolkit';

import { getMinorUnitDigits } from './currencies';

export interface MoneyFormatter {
  currency: string;
  languageTag: string;
  /** "€", or the code if the locale has no symbol for the currency. */
  symbol: string;
  /** Returns "€1,150.32". */
  formatAmount(amountMinor: number): string;
  /** Returns "1,150.32", which `parseAmount` reads back as the same amount. */
  formatNumber(amountMinor: number): string;
  /** Returns "€125.00 – 140.00", or one amount if both bounds are equal. */
  formatCostRange(range: { minMinor: number; maxMinor: number }): string;
  /** Returns "+€15.00" or "−€15.00". Zero has no sign. */
  formatDifference(differenceMinor: number): string;
}

function createMoneyFormatter(currency: string, languageTag: string): MoneyFormatter {
  // Intl's own digit counts differ from ISO 4217 for some currencies, and between platforms.
  const digits = getMinorUnitDigits(currency);
  const digitOptions = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  const numberFormat = new Intl.NumberFormat(languageTag, digitOptions);
  const currencyFormat = new Intl.NumberFormat(languageTag, { ...digitOptions, style: 'currency', currency });

  const formatAmount = (amountMinor: number): string => currencyFormat.format(amountMinor / 10 ** digits);
  const formatNumber = (amountMinor: number): string => numberFormat.format(amountMinor / 10 ** digits);
  const [prefix = '', suffix = ''] = formatAmount(0)
    .replace(/\p{Cf}/gu, '')
    .split(/\p{Nd}(?:.\p{Nd}+)?/u);

  return {
    currency,
    languageTag,
    symbol: (prefix + suffix).trim() || currency,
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
