import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/services/types';
import { useTheme } from '@/theme/useTheme';

export function BrowserTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  const { colors, isDark, radii, spacing, typography } = useTheme();
  return (
    <input
      type="time"
      lang={navigator.language}
      aria-label={accessibilityLabel}
      value={value}
      onChange={(event) => onChange(event.target.value || value)}
      style={{
        padding: spacing.lg,
        border: 0,
        borderRadius: radii.card,
        background: colors.surfaceSunken,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: typography.display.fontFamily,
        fontSize: typography.display.fontSize,
      }}
    />
  );
}
