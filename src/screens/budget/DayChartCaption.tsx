import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/core/Text';
import { hasPlansAndExtras } from '@/domain/budget/budgetLines';
import type { DayCost } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';

interface DayChartCaptionProps {
  currency: string;
  days: DayCost[];
  selectedDate: string | null;
}

/** Gives the chart its scale: the cost of the selected day, or else of the most expensive one. */
export function DayChartCaption({ currency, days, selectedDate }: DayChartCaptionProps): ReactElement | null {
  const { t } = useTranslation('budget');
  const { formatCostRange } = useMoneyFormatter(currency);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const day = selectedDay ?? maxBy(days, ({ costRange }) => costRange.maxMinor);
  if (!day) return null;

  return (
    <Text variant="caption" color="textMuted">
      {selectedDay ? formatDate(day.date, 'withWeekday') : t('charts.highestDay')}
      {' · '}
      <Text variant="caption" weight="semibold" isTabular>
        {formatCostRange(day.costRange)}
      </Text>
      {hasPlansAndExtras(day.lines) && ` ${t('costs.withExtras')}`}
    </Text>
  );
}
