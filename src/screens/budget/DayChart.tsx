import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Trip } from '@/api/types';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import type { DayCost } from '@/domain/budget/buildBudget';
import { formatDate } from '@/domain/time/formatDates';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const MAX_COLUMN_WIDTH = 72;
/** A week fits every phone. A longer trip scrolls. */
const MAX_FITTED_DAY_COUNT = 7;
/** Up to this count each column is wide enough for the month's name. */
const MAX_WIDE_DAY_COUNT = 4;
const MAX_VISIBLE_DAY_COUNT = 10;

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
  const hasLargeText = useHasLargeText();
  const isScrollable = days.length > MAX_FITTED_DAY_COUNT;
  // The bars beyond the right edge mount in a background render.
  const isFirstRender = useDeferredValue(false, true);
  const listedDays = isFirstRender ? days.slice(0, MAX_VISIBLE_DAY_COUNT) : days;
  const scaleMinor = Math.max(1, ...days.map(({ costRange }) => costRange.maxMinor));
  const toHeight = (amountMinor: number): number => (MAX_BAR_HEIGHT * amountMinor) / scaleMinor;

  return (
    <ScrollView
      horizontal
      scrollEnabled={isScrollable}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.chart, !isScrollable && styles.fittedChart]}
    >
      {listedDays.map(({ date, costRange }, index) => {
        const startsMonth = index === 0 || date.endsWith('-01');
        const showsMonth = !hasLargeText && (isScrollable ? startsMonth : days.length <= MAX_WIDE_DAY_COUNT);
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            aria-label={t('charts.dayBar', {
              day: formatTripDay(date, trip),
              amount: formatCostRange(costRange),
            })}
            aria-selected={isSelected}
            style={[styles.column, isScrollable ? styles.scrollableColumn : styles.fittedColumn]}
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
              {formatDate(date, showsMonth ? 'short' : 'dayOfMonth')}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  scrollView: { marginHorizontal: -spacing.lg },
  chart: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  fittedChart: { width: '100%', justifyContent: 'space-around' },
  column: { justifyContent: 'flex-end', gap: spacing.xs },
  fittedColumn: { flex: 1, maxWidth: MAX_COLUMN_WIDTH },
  scrollableColumn: { flexGrow: 1, minWidth: sizes.touchTarget },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    marginHorizontal: spacing.xs,
    justifyContent: 'flex-end',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  dimmed: { opacity: 0.35 },
  certainPart: { backgroundColor: colors.primary },
  undecidedPart: { backgroundColor: colors.accent },
}));
