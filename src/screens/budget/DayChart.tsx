import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Trip } from '@/api/types';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { formatTripDay } from '@/components/fields/formatTripDay';
import type { DayCost } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

interface DayChartProps {
  trip: Trip;
  days: DayCost[];
  selectedDate: string | null;
  onDatePress: (date: string) => void;
}

export function DayChart({ trip, days, selectedDate, onDatePress }: DayChartProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const { formatCostRange } = useMoneyFormatter(trip.currency);
  const scaleMinor = Math.max(1, ...days.map(({ costRange }) => costRange.maxMinor));
  const toHeight = (amountMinor: number): number => (MAX_BAR_HEIGHT * amountMinor) / scaleMinor;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chart}>
      {days.map(({ date, costRange }) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            aria-label={t('charts.dayBar', {
              day: formatTripDay(date, trip),
              amount: formatCostRange(costRange),
            })}
            aria-selected={isSelected}
            style={styles.column}
            onPress={() => onDatePress(date)}
          >
            <View style={[styles.bar, selectedDate !== null && !isSelected && styles.dimmed]}>
              <View
                style={[styles.undecidedPart, { height: toHeight(costRange.maxMinor - costRange.minMinor) }]}
              />
              <View style={[styles.certainPart, { height: toHeight(costRange.minMinor) }]} />
            </View>
            <Text
              variant="caption"
              align="center"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'primary' : 'textMuted'}
            >
              {formatDate(date, 'dayOfMonth')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  chart: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  dimmed: { opacity: 0.35 },
  certainPart: { backgroundColor: colors.primary },
  undecidedPart: { backgroundColor: colors.accent },
}));
