import { findCurrency, getNarrowSymbol } from './currencies';
import { getCurrencyAffixes } from './formatMoney';

/** Labels on local price tags, in lower case. */
const LOCAL_LABELS: Record<string, string[]> = {
  CHF: ['fr', 'sfr'],
  CNY: ['元', 'rmb'],
  CZK: ['kč'],
  DKK: ['kr'],
  GEL: ['₾'],
  HUF: ['ft'],
  IDR: ['rp'],
  INR: ['rs'],
  ISK: ['kr'],
  JPY: ['円', 'jp¥'],
  KRW: ['원'],
  LKR: ['rs'],
  MYR: ['rm'],
  NOK: ['kr'],
  NPR: ['rs'],
  PEN: ['s/'],
  PKR: ['rs'],
  PLN: ['zł'],
  RON: ['lei'],
  RUB: ['₽'],
  SEK: ['kr'],
  SGD: ['s$'],
  THB: ['฿', 'บาท'],
  TRY: ['₺', 'tl'],
  TWD: ['元'],
  UAH: ['₴'],
  USD: ['us$'],
  VND: ['đ'],
  ZAR: ['r'],
};

function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase().replace(/[.\s]/g, '');
}

function getLocaleSymbol(currency: string, languageTag: string): string {
  const { prefix, suffix } = getCurrencyAffixes(currency, languageTag);
  return prefix + suffix;
}

/** Returns whether `label` is the code, a symbol or a name of `currency`. */
export function isLabelOfCurrency(label: string, currency: string, languageTag: string): boolean {
  const name = findCurrency(currency)?.name ?? currency;
  const narrowSymbol = getNarrowSymbol(currency);
  const acceptedLabels = [
    currency,
    getLocaleSymbol(currency, languageTag),
    getLocaleSymbol(currency, 'en-US'),
    narrowSymbol,
    ...(narrowSymbol.match(/\p{Sc}/u) ?? []),
    ...(/Dollar|Peso/.test(name) ? ['$'] : []),
    ...[name, ...name.split(' ')].flatMap((word) => [word, `${word}s`]),
    ...(LOCAL_LABELS[currency] ?? []),
  ];
  return acceptedLabels.map(normalizeLabel).includes(normalizeLabel(label));
}

export function isLabelOfAnyCurrency(label: string): boolean {
  return (
    /\p{Sc}/u.test(label) ||
    findCurrency(label.toUpperCase()) !== undefined ||
    Object.values(LOCAL_LABELS).flat().includes(normalizeLabel(label))
  );
}
