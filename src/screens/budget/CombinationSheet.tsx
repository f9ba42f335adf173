import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { ListRow } from '@/components/core/ListRow';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Sheet } from '@/components/feedback/Sheet';
import { formatTripDay } from '@/components/fields/formatTripDay';
import type { Combination } from '@/domain/budget/combinations';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { formatOptionCost } from '@/screens/branches/OptionCost';
import { describeOption } from '@/screens/branches/optionNames';

import { useApplyCombination } from './useApplyCombination';

interface CombinationSheetProps {
  trip: Trip;
  combination: Combination;
  onClose: () => void;
}

/** Lists every choice that using `combination` would change. */
export function CombinationSheet({ trip, combination, onClose }: CombinationSheetProps): ReactElement {
  const { t } = useTranslation('budget');
  const money = useMoneyFormatter(trip.currency);
  const applyCombination = useApplyCombination(trip);

  function applyAndClose(): void {
    onClose();
    applyCombination(combination);
  }

  return (
    <Sheet
      isVisible
      title={money.formatAmount(combination.totalMinor)}
      subtitle={t('combinations.changeCount', { count: combination.differences.length })}
      footer={<Button label={t('combinations.useThis')} onPress={applyAndClose} />}
      onClose={onClose}
    >
      {combination.differences.map(({ node, option }) => (
        <ListRow
          key={node.id}
          title={describeOption(option)}
          subtitle={`${node.branch.label} · ${formatTripDay(node.branch.day, trip)}`}
          leading={<OptionLetter letter={option.letter} isChosen={false} />}
          value={formatOptionCost(option, money)}
          isPadded={false}
        />
      ))}
    </Sheet>
  );
}
