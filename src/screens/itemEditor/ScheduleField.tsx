import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemKind, Trip } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Field } from '@/components/core/Field';
import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { useInputStyles } from '@/components/core/useInputStyles';
import type { TimePreset } from '@/components/fields/TimeSheet';
import { formatDuration } from '@/domain/time/formatTimes';
import { getEndTimeZone } from '@/domain/time/itemTimes';
import {
  DEFAULT_CHECK_IN_TIME,
  DEFAULT_CHECK_OUT_TIME,
  getScheduleDayOffset,
  getScheduleMinutes,
  moveStartTime,
  resolveEndDate,
  setDuration,
  setEndTime,
  setNightCount,
  setStartDate,
  type Schedule,
} from '@/domain/time/schedule';
import { useChangeAnnouncement } from '@/hooks/useScreenReader';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { ScheduleRow } from './ScheduleRow';
import { ScheduleRowLayout } from './ScheduleRowLayout';

const PRESET_TIMES = ['08:00', '10:00', '12:00', '15:00', '18:00', '20:00'];
const PRESET_DURATIONS_MINUTES = [30, 60, 90, 120, 180, 240];
const DEFAULT_DURATION_MINUTES = 60;

interface ScheduleFieldProps {
  value: Schedule;
  error?: string;
  kind: ItemKind;
  trip: Trip;
  suggestedStartTime: string;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleField({
  value: schedule,
  error,
  kind,
  trip,
  suggestedStartTime,
  onChange,
}: ScheduleFieldProps): ReactElement {
  const { t } = useTranslation('items');
  const { formatClockTime } = useTimeFormatter();
  const inputStyles = useInputStyles();
  const styles = useStyles();

  const isStay = kind === 'stay';
  const dayOffset = getScheduleDayOffset(schedule);
  const minuteCount = isStay ? null : getScheduleMinutes(schedule);
  const getTimeAfter = (minutes: number): string =>
    setDuration(schedule, minutes).endTime ?? suggestedStartTime;
  const clockPresets = PRESET_TIMES.map((time): TimePreset => ({ time, label: formatClockTime(time) }));
  const durationPresets = PRESET_DURATIONS_MINUTES.map((minutes): TimePreset => ({
    time: getTimeAfter(minutes),
    label: formatDuration(minutes),
  }));
  const dayOffsetHint = t(dayOffset > 0 ? 'schedule.endsLater' : 'schedule.endsEarlier', {
    count: Math.abs(dayOffset),
  });

  return (
    <Field error={error} hint={!isStay && dayOffset !== 0 ? dayOffsetHint : undefined}>
      <Card isPadded={false} style={[styles.card, !!error && inputStyles.invalid]}>
        <ScheduleRow
          edge="start"
          label={t(isStay ? 'schedule.checkIn' : 'schedule.starts')}
          trip={trip}
          date={schedule.startDate}
          time={schedule.startTime}
          timeZone={schedule.timeZone}
          defaultTime={isStay ? DEFAULT_CHECK_IN_TIME : suggestedStartTime}
          timePresets={clockPresets}
          onDateChange={(date) => onChange(setStartDate(schedule, date))}
          onTimeChange={(startTime) =>
            onChange(isStay ? { ...schedule, startTime } : moveStartTime(schedule, startTime))
          }
          onTimeZoneChange={(timeZone) => onChange({ ...schedule, timeZone })}
        />
        <Divider />
        <ScheduleRow
          edge="end"
          isZoneAlwaysShown={kind === 'transport'}
          label={t(isStay ? 'schedule.checkOut' : 'schedule.ends')}
          detail={minuteCount ? formatDuration(minuteCount) : undefined}
          trip={trip}
          date={resolveEndDate(schedule)}
          time={schedule.endTime}
          timeZone={getEndTimeZone(schedule)}
          defaultTime={isStay ? DEFAULT_CHECK_OUT_TIME : getTimeAfter(DEFAULT_DURATION_MINUTES)}
          timePresets={schedule.startTime && !isStay ? durationPresets : clockPresets}
          onDateChange={(endDate) => onChange({ ...schedule, endDate })}
          onTimeChange={(endTime) => onChange(setEndTime(schedule, endTime))}
          onTimeZoneChange={(endTimeZone) => onChange({ ...schedule, endTimeZone })}
        />
        {isStay && (
          <NightCountRow
            nightCount={Math.max(0, dayOffset)}
            onChange={(count) => onChange(setNightCount(schedule, count))}
          />
        )}
      </Card>
    </Field>
  );
}

interface NightCountRowProps {
  nightCount: number;
  onChange: (nightCount: number) => void;
}

function NightCountRow({ nightCount, onChange }: NightCountRowProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const styles = useStyles();
  const label = t('schedule.nights');
  useChangeAnnouncement(String(nightCount));
  return (
    <>
      <Divider />
      <ScheduleRowLayout label={label}>
        <IconButton
          icon="minus"
          label={t('common:decrease', { label })}
          variant="tinted"
          size="small"
          isDisabled={nightCount <= 1}
          onPress={() => onChange(nightCount - 1)}
        />
        <Text variant="subheading" align="center" isTabular style={styles.nightCount}>
          {nightCount}
        </Text>
        <IconButton
          icon="plus"
          label={t('common:increase', { label })}
          variant="tinted"
          size="small"
          onPress={() => onChange(nightCount + 1)}
        />
      </ScheduleRowLayout>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingHorizontal: 11, borderWidth: 1, borderColor: colors.border },
  nightCount: { minWidth: spacing.xxl },
}));
