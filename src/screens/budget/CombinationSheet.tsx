import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { ListRow } from '@/components/core/ListRow';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Sheet } from '@/components/feedback/Sheet';
import type { Combination } from '@/domain/budget/combinations';
import { formatDate } from '@/domain/time/formatDates';
import type { BranchNode } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { i18n } from '@/i18n/i18n';
import { describeDifference } from '@/screens/branches/describeDifference';
import { formatOptionCost } from '@/screens/branches/OptionCost';
import { describeOption } from '@/screens/branches/optionNames';

import { useApplyCombination } from './useApplyCombination';

interface CombinationSheetProps {
  trip: Trip;
  combination: Combination;
  onClose: () => void;
}

/** Returns "Apr 6 · Morning, instead of Gardens". */
function describeReplacedChoice({ branch, chosenOption }: BranchNode): string {
  const decision = `${formatDate(branch.day, 'short')} · ${branch.label}`;
  if (!chosenOption) return decision;
  return i18n.t('budget:combinations.insteadOf', { decision, option: describeOption(chosenOption) });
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
      title={t('combinations.total', { amount: money.formatAmount(combination.totalMinor) })}
      subtitle={t('combinations.changeCount', {
        count: combination.differences.length,
        difference: describeDifference(combination.costDifference, money),
      })}
      footer={<Button label={t('combinations.useThis')} onPress={applyAndClose} />}
      onClose={onClose}
    >
      <View>
        {combination.differences.map(({ node, option }) => (
          <ListRow
            key={node.id}
            title={describeOption(option)}
            subtitle={describeReplacedChoice(node)}
            leading={<OptionLetter letter={option.letter} isChosen={false} />}
            value={formatOptionCost(option, money)}
            isPadded={false}
          />
        ))}
      </View>
    </Sheet>
  );
}
