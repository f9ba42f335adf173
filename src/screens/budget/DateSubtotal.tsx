import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/core/Card';
import { Text } from '@/components/core/Text';
import { filterBudgetLines, sumBudgetLines } from '@/domain/budget/budgetLines';
import type { Budget } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

interface DateSubtotalProps {
  currency: string;
  budget: Budget;
  date: string;
}

export function DateSubtotal({ currency, budget, date }: DateSubtotalProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(currency);
  const label = t('costs.subtotal', { date: formatDate(date, 'short') });
  const subtotal = formatCostRange(sumBudgetLines(filterBudgetLines(budget.lines, { date, amounts: 'all' })));

  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${label}, ${subtotal}`} style={styles.row}>
        <Text weight="semibold">{label}</Text>
        <Text weight="semibold" isTabular>
          {subtotal}
        </Text>
      </View>
      <View accessible style={styles.row}>
        <Text variant="footnote" color="textMuted">
          {t('total.title')}
        </Text>
        <Text variant="footnote" color="textMuted" isTabular>
          {formatCostRange(budget.totalRange)}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
}));
