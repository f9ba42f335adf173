import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import type { Combination } from '@/domain/budget/combinations';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useChooseOption } from '@/screens/branches/useChooseOption';

/** Returns the function that applies all choices of a combination as one undoable edit. */
export function useApplyCombination(trip: Trip): (combination: Combination) => void {
  const { t } = useTranslation('budget');
  const { formatAmount } = useMoneyFormatter(trip.currency);
  const { applyChoices } = useChooseOption(trip.id);

  return ({ differences, totalMinor }) =>
    applyChoices(differences, t('combinations.applied', { amount: formatAmount(totalMinor) }));
}
