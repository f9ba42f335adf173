import { compact } from 'es-toolkit';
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
  const { t } = useTranslation(['budget', 'sync']);
  const isUnsynced = useIsRecordUnsynced(trip.id, line.id);
  const isUndecided = line.type === 'branch';

  return (
    <ListRow
      leading={<IconTile {...getLineStyle(line)} />}
      title={line.label}
      subtitle={compact([isUndecided && t('undecided'), isUnsynced && t('sync:waitingToSync')]).join(' · ')}
      subtitleColor={isUndecided ? 'warning' : 'textMuted'}
      value={<LineAmount line={line} currency={trip.currency} />}
      onPress={onPress}
    />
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
