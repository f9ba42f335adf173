import { memoize } from 'es-toolkit';

import { limits } from '@/domain/limits';

import { getMinorUnitDigits, isPricedInWholeUnits } from './currencies';
import { isLabelOfAnyCurrency, isLabelOfCurrency } from './currencyLabels';

type AmountError =
  'malformed' | 'negative' | 'otherCurrency' | 'ambiguousSeparator' | 'tooManyDecimals' | 'tooLarge';

/** Blank text is valid and gives an `amountMinor` of null. */
type ParsedAmount = { amountMinor: number | null; error: null } | { amountMinor: null; error: AmountError };

interface NumberSymbols {
  /** The locale's digits from 0 to 9. */
  digits: string[];
  decimalSeparator: string;
}

/** Captures the prefix, the number and the suffix. In "Rs.50" and "S/.50" the period belongs to the prefix. */
const AMOUNT_PATTERN = /^(\p{L}+\/?\.|\D*?)\s*([.,]?\d(?:[\d.,' ]*\d)?)[.,]?\s*(\D*)$/u;
/** No grouping, groups of three, or Indian grouping (1_50_000). */
const INTEGER_PATTERN = /^(\d*|[1-9]\d{0,2}(_\d{3})+|[1-9]\d?(_\d{2})+_\d{3})$/;
/** The dash that stands for zero decimals in "12,–", "12.-", "12:-" and "12/-". */
const ZERO_DECIMALS_PATTERN = /(\d)[.,:/][-–—]+(?=\D*$)/;

/** NFKC would turn the superscript cents of "12⁹⁹" into digits of the integer. */
const NON_DECIMAL_DIGIT_PATTERN = /\p{No}/u;
const MAX_TEXT_LENGTH = 64;

const getNumberSymbols = memoize((languageTag: string): NumberSymbols => {
  const numberFormat = new Intl.NumberFormat(languageTag);
  return {
    digits: Array.from({ length: 10 }, (_, digit) => numberFormat.format(digit)),
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
  };
});

/** Maps full-width and locale-specific characters to ASCII, and removes invisible ones. */
function normalizeText(text: string, { digits }: NumberSymbols): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => (digits.includes(digit) ? String(digits.indexOf(digit)) : digit))
    .replace(/[’٬]/g, "'")
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .replace(ZERO_DECIMALS_PATTERN, '$1')
    .trim();
}

/** Returns the role of the last period or comma in `numberText`. */
function classifyLastSeparator(
  numberText: string,
  currency: string,
  { decimalSeparator }: NumberSymbols,
): 'decimal' | 'grouping' | 'ambiguous' {
  const separators: string[] = numberText.match(/[.,]/g) ?? [];
  const lastSeparator = separators.pop();
  if (!lastSeparator || separators.includes(lastSeparator)) return 'grouping';
  const hasTwoReadings = /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  if (!hasTwoReadings) return 'decimal';
  if (lastSeparator !== decimalSeparator) return 'grouping';
  if (getMinorUnitDigits(currency) === 3) return 'decimal';
  return isPricedInWholeUnits(currency) ? 'grouping' : 'ambiguous';
}

function rejectAmount(error: AmountError): ParsedAmount {
  return { amountMinor: null, error };
}

function parseNumber(numberText: string, currency: string, symbols: NumberSymbols): ParsedAmount {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const separatorRole = classifyLastSeparator(numberText, currency, symbols);
  if (separatorRole === 'ambiguous') return rejectAmount('ambiguousSeparator');

  const [integerText = '', fraction = ''] =
    separatorRole === 'decimal' ? numberText.split(/[.,](?=[^.,]*$)/) : [numberText];
  const groupedInteger = integerText.replace(/\D/g, '_');
  if (!INTEGER_PATTERN.test(groupedInteger) || /\D/.test(fraction)) return rejectAmount('malformed');
  if (/[1-9]/.test(fraction.slice(minorUnitDigits))) return rejectAmount('tooManyDecimals');

  const minorDigits = fraction.slice(0, minorUnitDigits).padEnd(minorUnitDigits, '0');
  const amountMinor = Number(groupedInteger.replaceAll('_', '') + minorDigits);
  return amountMinor > limits.amountMinor ? rejectAmount('tooLarge') : { amountMinor, error: null };
}

/**
 * Parses a typed or pasted amount of `currency` in any common notation. `languageTag` decides only
 * between the two readings of text such as "1.250".
 */
export function parseAmount(text: string, currency: string, languageTag: string): ParsedAmount {
  const symbols = getNumberSymbols(languageTag);
  const normalizedText = normalizeText(text, symbols);
  if (normalizedText === '') return { amountMinor: null, error: null };
  if (normalizedText.length > MAX_TEXT_LENGTH || NON_DECIMAL_DIGIT_PATTERN.test(text)) {
    return rejectAmount('malformed');
  }

  const [, prefix = '', numberText, suffix = ''] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (!numberText) return rejectAmount('malformed');
  if (/[-−–]/.test(prefix)) return rejectAmount('negative');

  const unknownLabel = [prefix, suffix].find(
    (label) => label && !isLabelOfCurrency(label, currency, languageTag),
  );
  if (unknownLabel) return rejectAmount(isLabelOfAnyCurrency(unknownLabel) ? 'otherCurrency' : 'malformed');

  return parseNumber(numberText, currency, symbols);
}
