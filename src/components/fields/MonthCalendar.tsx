import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { addDays, getMonthStart } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { CalendarDay, CalendarStateContext, type CalendarState } from './CalendarDay';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const SUNDAY_FIRST_REGIONS = ['BR', 'CA', 'HK', 'IL', 'IN', 'JP', 'KR', 'MX', 'PH', 'SG', 'TW', 'US', 'ZA'];
const REFERENCE_SUNDAY = '2023-01-01';
const MAX_WEEKS_PER_MONTH = 6;

interface MonthCalendarProps extends Pick<CalendarState, 'selectedRange' | 'markedRange' | 'onDatePress'> {
  /** The first date of the visible month. */
  month: string;
  onMonthChange: (month: string) => void;
}

export function MonthCalendar({ month, onMonthChange, ...dayProps }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('fields');
  const { regionCode } = useServices().locale;
  const styles = useStyles();
  const today = useToday();
  const firstWeekday = SUNDAY_FIRST_REGIONS.includes(regionCode ?? '') ? 0 : 1;

  return (
    <View>
      <View style={styles.row}>
        <Text role="heading" variant="heading" style={styles.fill}>
          {formatDate(month, 'month')}
        </Text>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          variant="plain"
          color="primary"
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          variant="plain"
          color="primary"
          onPress={() => onMonthChange(getMonthStart(month, 1))}
        />
      </View>
      <CalendarStateContext value={{ ...dayProps, today, firstWeekday }}>
        <Calendar
          initialDate={month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarStateContext>
    </View>
  );
}

function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, styles.weekdays]}>
      {Array.from({ length: 7 }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={styles.fill}
        >
          {formatDate(addDays(REFERENCE_SUNDAY, firstDay + index), 'weekday')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  weekdays: { height: spacing.xl },
  // A constant height keeps the month buttons in place from one month to the next.
  calendar: { height: spacing.xl + MAX_WEEKS_PER_MONTH * sizes.touchTarget, paddingLeft: 0, paddingRight: 0 },
}));
