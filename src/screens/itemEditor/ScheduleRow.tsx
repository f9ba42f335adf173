import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Badge } from '@/components/core/Badge';
import { Chip } from '@/components/core/Chip';
import { Touchable } from '@/components/core/Touchable';
import { DateSheet } from '@/components/fields/DateSheet';
import { TimeSheet, type TimePreset } from '@/components/fields/TimeSheet';
import { TimeZoneSheet } from '@/components/fields/TimeZoneSheet';
import { formatDate } from '@/domain/time/formatDates';
import { NOON, toInstant } from '@/domain/time/localTimes';
import { getZoneAbbreviation, getZoneCity, isSameTimeZone } from '@/domain/time/timeZones';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ScheduleRowLayout } from './ScheduleRowLayout';

const ZONE_HIT_SLOP = { top: 10, bottom: 10, left: 8 };

interface ScheduleRowProps {
  edge: 'start' | 'end';
  label: string;
  detail?: string;
  trip: Trip;
  date: string;
  time: string | null;
  timeZone: string;
  /** By default an end has no zone until it has a time. */
  isZoneAlwaysShown?: boolean;
  defaultTime: string;
  timePresets: TimePreset[];
  onDateChange: (date: string) => void;
  onTimeChange: (time: string | null) => void;
  onTimeZoneChange: (timeZone: string) => void;
}

/** The zone, date and time of an item's start or end, each of which opens its picker. */
export function ScheduleRow({
  edge,
  label,
  detail,
  trip,
  date,
  time,
  timeZone,
  isZoneAlwaysShown = false,
  defaultTime,
  timePresets,
  onDateChange,
  onTimeChange,
  onTimeZoneChange,
}: ScheduleRowProps): ReactElement {
  const { t } = useTranslation('items');
  const styles = useStyles();
  const { locale } = useServices();
  const { formatClockTime } = useTimeFormatter();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | 'timeZone' | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  const hasDate = edge === 'start' || time !== null;
  const instant = toInstant({ date, time: time ?? NOON }, timeZone);
  const abbreviation = getZoneAbbreviation(instant, timeZone);
  const isOtherZone = !isSameTimeZone(timeZone, trip.timeZone);
  const dateTitle = t(`schedule.${edge}.date`);
  const timeTitle = t(`schedule.${edge}.time`);
  const zoneTitle = t(`schedule.${edge}.timeZone`);

  return (
    <ScheduleRowLayout label={label} detail={detail}>
      {(hasDate || isZoneAlwaysShown) && (
        <Touchable
          aria-label={`${zoneTitle}, ${abbreviation}`}
          hitSlop={ZONE_HIT_SLOP}
          onPress={() => setOpenPicker('timeZone')}
        >
          <Badge
            label={abbreviation}
            icon={isOtherZone ? 'earth' : undefined}
            tone={isOtherZone ? 'warning' : 'neutral'}
          />
        </Touchable>
      )}
      {hasDate && (
        <Chip
          label={formatDate(date)}
          aria-label={`${dateTitle}, ${formatDate(date)}`}
          onPress={() => setOpenPicker('date')}
          style={styles.chip}
        />
      )}
      <Chip
        label={time ? formatClockTime(time) : t('schedule.addTime')}
        aria-label={time ? `${timeTitle}, ${formatClockTime(time)}` : timeTitle}
        isAction={!time}
        isTabular
        onPress={() => setOpenPicker('time')}
        style={[styles.chip, !locale.uses24HourClock && styles.twelveHourChip, !time && styles.addChip]}
      />
      {openPicker === 'date' && (
        <DateSheet
          title={dateTitle}
          subtitle={t('schedule.tripDaysHint')}
          value={date}
          markedRange={trip}
          onChange={onDateChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'time' && (
        <TimeSheet
          title={timeTitle}
          subtitle={t('schedule.localTime', { city: getZoneCity(timeZone), abbreviation })}
          value={time}
          defaultValue={defaultTime}
          presets={timePresets}
          onChange={onTimeChange}
          onClose={closePicker}
        />
      )}
      {openPicker === 'timeZone' && (
        <TimeZoneSheet
          title={zoneTitle}
          value={timeZone}
          instant={instant}
          suggestedTimeZones={[trip.timeZone]}
          onChange={onTimeZoneChange}
          onClose={closePicker}
        />
      )}
    </ScheduleRowLayout>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // The minimum width aligns the chips of the start row with those of the end row.
  chip: {
    minWidth: 64,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderColor: colors.borderStrong,
  },
  addChip: { paddingHorizontal: spacing.md },
  twelveHourChip: { minWidth: 92 },
}));
