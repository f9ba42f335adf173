import type { CostRange } from '@/domain/budget/costRange';
import type { MoneyFormatter } from '@/domain/money/formatMoney';
import { i18n } from '@/i18n/i18n';

/** Returns "€15.00 more", "€5.00 – 20.00 less", "€5.00 less to €10.00 more" or "Same cost". */
export function describeDifference(
  difference: CostRange,
  { formatAmount, formatCostRange }: MoneyFormatter,
): string {
  const { minMinor, maxMinor } = difference;
  if (minMinor === 0 && maxMinor === 0) return i18n.t('branches:difference.same');
  if (minMinor === 0) return i18n.t('branches:difference.upToMore', { amount: formatAmount(maxMinor) });
  if (maxMinor === 0) return i18n.t('branches:difference.upToLess', { amount: formatAmount(-minMinor) });
  if (minMinor > 0) return i18n.t('branches:difference.more', { amount: formatCostRange(difference) });
  if (maxMinor < 0) {
    return i18n.t('branches:difference.less', {
      amount: formatCostRange({ minMinor: -maxMinor, maxMinor: -minMinor }),
    });
  }
  return i18n.t('branches:difference.either', {
    lessAmount: formatAmount(-minMinor),
    moreAmount: formatAmount(maxMinor),
  });
}
