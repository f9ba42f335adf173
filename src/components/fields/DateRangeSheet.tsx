import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/feedback/Sheet';
import { limits } from '@/domain/limits';
import {
  addDays,
  countDays,
  getMonthStart,
  getNextWeekend,
  type DateRange,
} from '@/domain/time/calendarDates';
import { formatDateRange } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { MonthCalendar } from './MonthCalendar';

const PRESET_DAY_COUNTS = [3, 7, 10, 14];

interface DateRangeSheetProps {
  title: string;
  value: DateRange | null;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ title, value, onChange, onClose }: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation(['fields', 'common']);
  const styles = useStyles();
  const today = useToday();
  const [range, setRange] = useState(value);
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);

  const dayCount = range ? countDays(range) : 0;
  const isTooLong = dayCount > limits.tripDays;
  const startDate = range?.startDate ?? today;
  const presets = [
    { label: t('dates.weekend'), range: getNextWeekend(startDate) },
    ...PRESET_DAY_COUNTS.map((count) => ({
      label: t('dates.dayCount', { count }),
      range: { startDate, endDate: addDays(startDate, count - 1) },
    })),
  ];

  function selectDate(date: string): void {
    const isEnd = isSelectingEnd && date >= startDate;
    setRange({ startDate: isEnd ? startDate : date, endDate: date });
    setIsSelectingEnd(!isEnd);
  }

  function selectPreset(presetRange: DateRange): void {
    setRange(presetRange);
    setIsSelectingEnd(false);
  }

  function confirmRange(): void {
    if (range) onChange(range);
    onClose();
  }

  function getSummary(): string {
    if (!range) return t('dates.noneSelected');
    if (isTooLong) return t('dates.tooLong', { dayCount, maxDayCount: limits.tripDays });
    return `${formatDateRange(range)} · ${t('dates.dayCount', { count: dayCount })}`;
  }

  const summary = getSummary();
  useChangeAnnouncement(summary);

  return (
    <Sheet
      isVisible
      title={title}
      subtitle={t(isSelectingEnd ? 'dates.selectEnd' : 'dates.selectStart')}
      onClose={onClose}
      footer={
        <>
          <Text variant="label" color={isTooLong ? 'danger' : 'textMuted'} align="center">
            {summary}
          </Text>
          <Button label={t('common:done')} isDisabled={!range || isTooLong} onPress={confirmRange} />
        </>
      }
    >
      <ChipRow isScrollable style={styles.presets}>
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isEqual(preset.range, range)}
            onPress={() => selectPreset(preset.range)}
          />
        ))}
      </ChipRow>
      {/* The key brings the month of a preset into view. */}
      <MonthCalendar key={getMonthStart(startDate)} selectedRange={range} onDatePress={selectDate} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ presets: { marginHorizontal: -spacing.gutter } }));
