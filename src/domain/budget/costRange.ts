import { sumBy } from 'es-toolkit';

import type { Item } from '@/api/types';

/** The lowest and highest cost that the undecided branches allow. Both are equal if none is undecided. */
export interface CostRange {
  minMinor: number;
  maxMinor: number;
}

export function toCostRange(amountMinor: number): CostRange {
  return { minMinor: amountMinor, maxMinor: amountMinor };
}

/** Returns the smallest range that contains all of `amountsMinor`, which must not be empty. */
export function getEnclosingRange(amountsMinor: number[]): CostRange {
  return { minMinor: Math.min(...amountsMinor), maxMinor: Math.max(...amountsMinor) };
}

/** A missing amount counts as 0. */
export function sumCostsMinor(items: Item[]): number {
  return sumBy(items, ({ costMinor }) => costMinor ?? 0);
}

export function sumCostRanges(ranges: CostRange[]): CostRange {
  return {
    minMinor: sumBy(ranges, (range) => range.minMinor),
    maxMinor: sumBy(ranges, (range) => range.maxMinor),
  };
}

/** Returns `total` with its summand `part` replaced by `amountMinor`. */
export function replaceSummand(total: CostRange, part: CostRange, amountMinor: number): CostRange {
  return {
    minMinor: total.minMinor - part.minMinor + amountMinor,
    maxMinor: total.maxMinor - part.maxMinor + amountMinor,
  };
}
