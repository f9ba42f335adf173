import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import { Text } from '@/components/core/Text';
import type { BudgetLine } from '@/domain/budget/budgetLines';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { branchStyle, extraCostStyle, kindStyles, type CategoryStyle } from '@/theme/icons';

interface BudgetLineRowProps {
  trip: Trip;
  line: BudgetLine;
  onPress: () => void;
}

function getLineStyle(line: BudgetLine): CategoryStyle {
  if (line.type === 'item') return kindStyles[line.item.kind];
  return line.type === 'branch' ? branchStyle : extraCostStyle;
}

export function BudgetLineRow({ trip, line, onPress }: BudgetLineRowProps): ReactElement {
  const { t } = useTranslation(['budget', 'sync']);
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(trip.currency);
  const isUnsynced = useIsRecordUnsynced(trip.id, line.id);
  const { costRange, missingCount } = line;
  const branchNote = line.type === 'branch' ? t('undecided') : undefined;

  return (
    <ListRow
      title={line.label}
      subtitle={isUnsynced ? t('sync:waitingToSync') : branchNote}
      leading={<IconTile {...getLineStyle(line)} />}
      trailing={
        <View style={styles.amount}>
          {costRange ? (
            <Text weight="semibold" align="right" isTabular>
              {costRange.maxMinor === 0 ? t('costs.free') : formatCostRange(costRange)}
            </Text>
          ) : (
            <Badge label={t('costs.noAmount')} icon="pencil-outline" tone="warning" />
          )}
          {costRange && missingCount > 0 && (
            <Badge label={t('missing', { count: missingCount })} tone="warning" />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  amount: { alignItems: 'flex-end', gap: spacing.xxs, maxWidth: '50%' },
}));
