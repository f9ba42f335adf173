import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { TimePickerProps } from '../types';

export function NativeTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  void DateTimePickerAndroid;
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      accessibilityLabel={accessibilityLabel}
      value={new Date(`2000-01-01T${value}:00Z`)}
      onValueChange={(_event, date) => onChange(date.toISOString().slice(11, 16))}
    />
  );
}
