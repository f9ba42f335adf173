import { TextInput } from 'react-native';

import type { TimePickerProps } from '@/services/types';

/** A test sets the time with `fireEvent.changeText(picker, 'HH:mm')`. */
export function FakeTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}
