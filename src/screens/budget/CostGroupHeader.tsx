import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Trip } from '@/api/types';
import { Text } from '@/components/core/Text';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { hasPlansAndExtras, type BudgetLineGroup } from '@/domain/budget/budgetLines';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

export function CostGroupHeader({ trip, group }: { trip: Trip; group: BudgetLineGroup }): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(trip.currency);

  return (
    <View accessible role="heading" style={styles.header}>
      <Text variant="label" color="textMuted">
        {group.date ? formatTripDay(group.date, trip) : t('costs.noDate')}
      </Text>
      {group.subtotalRange.maxMinor > 0 && (
        <Text variant="label" color="textMuted" isTabular>
          {formatCostRange(group.subtotalRange)}
          {hasPlansAndExtras(group.lines) && ` ${t('costs.withExtras')}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingRight: spacing.lg,
  },
}));
