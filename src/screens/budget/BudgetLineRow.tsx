import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { BudgetLine } from '@/domain/budget/budgetLines';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { UnsyncedMark } from '@/screens/sync/UnsyncedMark';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { branchStyle, extraCostStyle, getItemStyle, type CategoryStyle } from '@/theme/icons';

interface BudgetLineRowProps {
  trip: Trip;
  line: BudgetLine;
  onPress: () => void;
}

function getLineStyle(line: BudgetLine): CategoryStyle {
  if (line.type === 'item') return getItemStyle(line.item);
  return line.type === 'branch' ? branchStyle : extraCostStyle;
}

export function BudgetLineRow({ trip, line, onPress }: BudgetLineRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const isUnsynced = useIsRecordUnsynced(trip.id, line.id);

  return (
    <ListRow
      leading={<IconTile {...getLineStyle(line)} />}
      title={line.label}
      value={<LineAmount line={line} currency={trip.currency} />}
      onPress={onPress}
    >
      {line.type === 'branch' && (
        <Text variant="footnote" color="warning">
          {t('undecided')}
        </Text>
      )}
      {isUnsynced && <UnsyncedMark />}
    </ListRow>
  );
}

function LineAmount({ line, currency }: { line: BudgetLine; currency: string }): ReactElement {
  const { t } = useTranslation('budget');
  const { formatCostRange } = useMoneyFormatter(currency);
  const hasLargeText = useHasLargeText();
  const { costRange, missingCount } = line;
  if (!costRange) return <Badge label={t('costs.noAmount')} icon="pencil-outline" tone="warning" />;

  return (
    <>
      <Text weight="semibold" align={hasLargeText ? 'left' : 'right'} isTabular>
        {costRange.maxMinor === 0 && missingCount === 0 ? t('costs.free') : formatCostRange(costRange)}
      </Text>
      {missingCount > 0 && (
        <Text variant="footnote" color="warning">
          {t('missing', { count: missingCount })}
        </Text>
      )}
    </>
  );
}
