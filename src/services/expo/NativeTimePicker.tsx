import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/core/Button';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';

import { useServices } from '../ServicesContext';
import type { TimePickerProps } from '../types';

// The picker works on a fixed date in UTC, so the phone's zone and its clock changes have no effect.
function toPickerDate(clockTime: string): Date {
  return new Date(`2000-01-01T${clockTime}:00Z`);
}

function toClockTime(pickerDate: Date): string {
  return pickerDate.toISOString().slice(11, 16);
}

function IosTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      accessibilityLabel={accessibilityLabel}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(toClockTime(date))}
    />
  );
}

/** Android has no inline control. Its dialog opens at once, and the button opens it again. */
function AndroidTimePicker({ value, onChange }: TimePickerProps): ReactElement {
  const { locale } = useServices();
  const { formatClockTime } = useTimeFormatter();
  const [isDialogOpen, setIsDialogOpen] = useState(true);

  // The picker resets its dial whenever one of these callbacks changes.
  const closeDialog = useCallback(() => setIsDialogOpen(false), []);
  const handleValueChange = useCallback(
    (_event: unknown, date: Date) => {
      closeDialog();
      onChange(toClockTime(date));
    },
    [closeDialog, onChange],
  );

  return (
    <>
      <Button
        label={formatClockTime(value)}
        icon="clock-edit-outline"
        variant="tinted"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DateTimePicker
          mode="time"
          timeZoneName="UTC"
          is24Hour={locale.uses24HourClock}
          value={toPickerDate(value)}
          onValueChange={handleValueChange}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}

export const NativeTimePicker = Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;
