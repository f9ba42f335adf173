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
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {getDayTitle(day)}
          {isToday && (
            <Text variant="heading" color="primary">
              {` · ${t('day.today')}`}
            </Text>
          )}
        </Text>
        <Text variant="footnote" color="textMuted">
          {day.nodes.length > 0 ? `${date} · ${formatCostRange(day.costRange)}` : date}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: 10,
  },
  titles: { flexGrow: 1, flexBasis: 130 },
}));
