import { noop } from 'es-toolkit';
import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { isDateInRange, type DateRange } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import type { ColorName } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

const CIRCLE_SIZE = 40;
const MAX_DAY_FONT_SCALE = 1.4;

export interface CalendarState {
  selectedRange: DateRange | null;
  /** Dates that get a dot, such as the days of the trip. */
  markedRange?: DateRange;
  today: string;
  onDatePress: (date: string) => void;
}

/** The library memoizes its day cells, so they read what changes from a context. */
export const CalendarStateContext = createContext<CalendarState>({
  selectedRange: null,
  today: '',
  onDatePress: noop,
});

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const { selectedRange, markedRange, today, onDatePress } = useContext(CalendarStateContext);
  if (!dateData) return null;

  const date = dateData.dateString;
  const isSelected = selectedRange !== null && isDateInRange(date, selectedRange);
  const isStart = date === selectedRange?.startDate;
  const isEnd = date === selectedRange?.endDate;
  const isEndpoint = isStart || isEnd;
  const restingColor: ColorName = date < today ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      aria-selected={isSelected}
      onPress={() => onDatePress(date)}
      style={styles.cell}
    >
      {isSelected && <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />}
      <View
        // Android loses the radius of a flattened view that gets its background later.
        collapsable={false}
        style={[styles.circle, date === today && styles.today, isEndpoint && styles.endpoint]}
      >
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={isEndpoint ? 'onPrimary' : restingColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          isTabular
        >
          {dateData.day}
        </Text>
        {markedRange && isDateInRange(date, markedRange) && <View style={styles.dot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  cell: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.primaryBorder,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  today: { borderWidth: 1, borderColor: colors.primary },
  endpoint: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
