import { noop } from 'es-toolkit';
import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import {
  addDays,
  getMonthStart,
  getWeekday,
  isDateInRange,
  type DateRange,
} from '@/domain/time/calendarDates';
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
  /** 0 for Sunday, 1 for Monday. */
  firstWeekday: number;
  onDatePress: (date: string) => void;
}

/** The library memoizes its day cells, so they read what changes from a context. */
export const CalendarStateContext = createContext<CalendarState>({
  selectedRange: null,
  today: '',
  firstWeekday: 0,
  onDatePress: noop,
});

function isRowStart(date: string, firstWeekday: number): boolean {
  return getWeekday(date) === firstWeekday || date === getMonthStart(date);
}

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const { selectedRange, markedRange, today, firstWeekday, onDatePress } = useContext(CalendarStateContext);
  if (!dateData) return null;

  const date = dateData.dateString;
  const isSelected = selectedRange !== null && isDateInRange(date, selectedRange);
  const isStart = date === selectedRange?.startDate;
  const isEnd = date === selectedRange?.endDate;
  const isEndpoint = isStart || isEnd;
  const textColor: ColorName = date < today && !isSelected ? 'textMuted' : 'text';

  return (
    <Touchable
      aria-label={formatDate(date, 'full')}
      aria-selected={isSelected}
      onPress={() => onDatePress(date)}
      style={styles.cell}
    >
      {isSelected && (
        <>
          <View style={[styles.circle, styles.band]} />
          {!isStart && !isRowStart(date, firstWeekday) && <View style={[styles.band, styles.leftHalf]} />}
          {!isEnd && !isRowStart(addDays(date, 1), firstWeekday) && (
            <View style={[styles.band, styles.rightHalf]} />
          )}
        </>
      )}
      <View
        // Android loses the radius of a flattened view that gets its background later.
        collapsable={false}
        style={[styles.circle, date === today && styles.today, isEndpoint && styles.endpoint]}
      >
        <Text
          weight={isSelected ? 'semibold' : 'medium'}
          color={isEndpoint ? 'onPrimary' : textColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          isTabular
        >
          {dateData.day}
        </Text>
        {markedRange && isDateInRange(date, markedRange) && (
          <View style={[styles.dot, isEndpoint && styles.endpointDot]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  cell: { alignSelf: 'stretch', height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: { position: 'absolute', height: CIRCLE_SIZE, backgroundColor: colors.primaryBorder },
  leftHalf: { left: 0, right: '50%' },
  rightHalf: { left: '50%', right: 0 },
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
  endpointDot: { backgroundColor: colors.onPrimary },
}));
