import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { Text } from '@/components/core/Text';
import { Sheet } from '@/components/feedback/Sheet';
import { limits } from '@/domain/limits';
import { countDays, getMonthStart, type DateRange } from '@/domain/time/calendarDates';
import { formatDateRangeFrom } from '@/domain/time/formatDates';
import { useToday } from '@/hooks/useClock';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { listDatePresets } from './datePresets';
import { MonthCalendar } from './MonthCalendar';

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
  const [month, setMonth] = useState(getMonthStart(value?.startDate ?? today));

  const dayCount = range ? countDays(range) : 0;
  const isTooLong = dayCount > limits.tripDays;
  const startDate = range?.startDate ?? (month === getMonthStart(today) ? today : month);

  function selectDate(date: string): void {
    const isEnd = isSelectingEnd && date >= startDate;
    setRange({ startDate: isEnd ? startDate : date, endDate: date });
    setIsSelectingEnd(!isEnd);
  }

  function selectPreset(presetRange: DateRange): void {
    setRange(presetRange);
    setMonth(getMonthStart(presetRange.startDate));
    setIsSelectingEnd(false);
  }

  function confirmRange(): void {
    if (range) onChange(range);
    onClose();
  }

  function getInstruction(): string {
    if (!range) return t('dates.selectStart');
    return t(isSelectingEnd ? 'dates.selectEnd' : 'dates.selectAgain');
  }

  function getSummary(): string {
    if (!range) return t('dates.noneSelected');
    if (isTooLong) return t('dates.tooLong', { dayCount, maxDayCount: limits.tripDays });
    return `${formatDateRangeFrom(range, today)} · ${t('dates.dayCount', { count: dayCount })}`;
  }

  const summary = getSummary();
  useChangeAnnouncement(summary);

  return (
    <Sheet
      isVisible
      title={title}
      subtitle={getInstruction()}
      onClose={onClose}
      footer={
        <>
          <Text variant="callout" color={isTooLong ? 'danger' : 'text'} align="center">
            {summary}
          </Text>
          <Button label={t('common:done')} isDisabled={!range || isTooLong} onPress={confirmRange} />
        </>
      }
    >
      <ChipRow isScrollable style={styles.presets}>
        {listDatePresets(startDate).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isEqual(preset.range, range)}
            onPress={() => selectPreset(preset.range)}
          />
        ))}
      </ChipRow>
      <MonthCalendar month={month} selectedRange={range} onMonthChange={setMonth} onDatePress={selectDate} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ presets: { marginHorizontal: -spacing.gutter } }));
