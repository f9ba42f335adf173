import { compact } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';
import { rescaleAmount } from '@/domain/money/currencies';

interface CurrencyChangePreview {
  /** One of the trip's amounts before and after the change; a rounded one if any is rounded. */
  example: { fromMinor: number; toMinor: number };
  roundedCount: number;
}

/** Returns null if the trip has no amount above 0, so that the change affects nothing. */
export function previewCurrencyChange(
  { trip, items, costLines }: TripSnapshot,
  currency: string,
): CurrencyChangePreview | null {
  const amounts = compact([
    ...items.map((item) => item.costMinor),
    ...costLines.map((costLine) => costLine.amountMinor),
    trip.budgetMinor,
  ]).map((fromMinor) => ({ fromMinor, toMinor: rescaleAmount(fromMinor, trip.currency, currency) }));
  const roundedAmounts = amounts.filter(
    ({ fromMinor, toMinor }) => rescaleAmount(toMinor, currency, trip.currency) !== fromMinor,
  );
  const example = roundedAmounts[0] ?? amounts[0];
  return example ? { example, roundedCount: roundedAmounts.length } : null;
}
