import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { mapColors } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

/** Fades the map out behind the header, so that its text is legible over streets and labels. */
export function HeaderScrim(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { isDark, spacing } = useTheme();
  const { land } = mapColors[isDark ? 'dark' : 'light'];
  return (
    <LinearGradient
      colors={[land, `${land}F0`, `${land}00`]}
      locations={[0, 0.65, 1]}
      style={{ paddingBottom: spacing.xs }}
      {...viewProps}
    />
  );
}
