import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/services/types';

export function BrowserTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
    />
  );
}
