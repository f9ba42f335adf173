import { Children, type ReactElement, type ReactNode } from 'react';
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
  const { minMinor, maxMinor } = day.costRange;
  // Beside the buttons, a cost range needs the width of the weekday, which the day strip also shows.
  const dateStyle = Children.toArray(children).length > 0 && minMinor !== maxMinor ? 'short' : 'withWeekday';

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {getDayTitle(day)}
          {isToday && <Text variant="heading" color="primary">{` · ${t('day.today')}`}</Text>}
        </Text>
        <View style={styles.details}>
          <Text variant="footnote" color="textMuted">
            {formatDate(day.date, day.dayNumber === null ? 'longWeekday' : dateStyle)}
          </Text>
          {maxMinor > 0 && (
            <Text variant="footnote" weight="medium">
              {formatCostRange(day.costRange)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xxs,
    paddingBottom: 10,
  },
  titles: { flexGrow: 1, flexBasis: '40%' },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingRight: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
