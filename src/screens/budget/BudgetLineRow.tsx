import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { IconTile } from '@/components/core/IconTile';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { BudgetLine } from '@/domain/budget/budgetLines';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { useIsRecordUnsynced } from '@/state/syncStatus';
import { createThemedStyles } from '@/theme/createThemedStyles';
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
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(trip.currency);
  const isUnsynced = useIsRecordUnsynced(trip.id, line.id);
  const isStacked = useHasLargeText();
  const { costRange, missingCount } = line;

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconTile {...getLineStyle(line)} />
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <View style={!isStacked && styles.texts}>
          <Text variant="subheading" weight="medium" numberOfLines={2}>
            {line.label}
          </Text>
          {line.type === 'branch' && (
            <Text variant="footnote" color="warning">
              {t('undecided')}
            </Text>
          )}
          {isUnsynced && (
            <Text variant="footnote" color="textMuted">
              {t('sync:waitingToSync')}
            </Text>
          )}
        </View>
        <View style={!isStacked && styles.amount}>
          {costRange ? (
            <Text weight="semibold" align={isStacked ? 'left' : 'right'} isTabular>
              {costRange.maxMinor === 0 && missingCount === 0 ? t('costs.free') : formatCostRange(costRange)}
            </Text>
          ) : (
            <Badge label={t('costs.noAmount')} icon="pencil-outline" tone="warning" />
          )}
          {costRange && missingCount > 0 && (
            <Text variant="footnote" color="warning">
              {t('missing', { count: missingCount })}
            </Text>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedContent: { flex: 1, alignItems: 'flex-start' },
  texts: { flex: 1 },
  amount: { alignItems: 'flex-end', maxWidth: '58%' },
}));
