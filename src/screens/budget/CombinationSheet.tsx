import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Sheet } from '@/components/feedback/Sheet';
import type { Combination } from '@/domain/budget/combinations';
import { toCostRange } from '@/domain/budget/costRange';
import { SwitchFooter } from '@/screens/branches/switchPlan/SwitchFooter';
import { SwitchPreview } from '@/screens/branches/switchPlan/SwitchPreview';

import { useApplyCombination } from './useApplyCombination';

interface CombinationSheetProps {
  trip: Trip;
  combination: Combination;
  onClose: () => void;
}

/** Lists every choice that using `combination` would change. */
export function CombinationSheet({ trip, combination, onClose }: CombinationSheetProps): ReactElement {
  const { t } = useTranslation('budget');
  const applyCombination = useApplyCombination(trip);

  function applyAndClose(): void {
    onClose();
    applyCombination(combination);
  }

  return (
    <Sheet
      isVisible
      title={t('combinations.sheetTitle')}
      footer={
        <SwitchFooter
          choices={combination.differences}
          differenceRange={combination.costDifference}
          totalRange={toCostRange(combination.totalMinor)}
          currency={trip.currency}
          confirmLabel={t('combinations.useThis')}
          onConfirm={applyAndClose}
        />
      }
      onClose={onClose}
    >
      <SwitchPreview choices={combination.differences} trip={trip} />
    </Sheet>
  );
}
