import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/core/Text';
import { formatDate } from '@/domain/time/formatDates';
import type { TimelineDay } from '@/domain/timeline/types';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { getDayTitle } from '../dayLabels';

interface DayHeaderProps {
  day: TimelineDay;
  currency: string;
  isToday?: boolean;
  /** Small buttons. */
  children?: ReactNode;
}

export function DayHeader({ day, currency, isToday = false, children }: DayHeaderProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { formatCostRange } = useMoneyFormatter(currency);
  const styles = useStyles();
  const date = formatDate(day.date, 'withWeekday');

  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading">
          {getDayTitle(day)}
          {isToday && (
            <Text variant="heading" color="primary">
              {` · ${t('day.today')}`}
            </Text>
          )}
        </Text>
        <View style={styles.actions}>{children}</View>
      </View>
      <Text variant="footnote" color="textMuted">
        {day.nodes.length > 0 ? `${date} · ${formatCostRange(day.costRange)}` : date}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: { paddingTop: spacing.xxs, paddingBottom: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.xxs,
  },
  // The fixed height keeps the rows in place when selection mode hides the buttons.
  actions: { flexDirection: 'row', gap: 6, minHeight: 36 },
}));
