import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Fades the map out behind the header, so that its text is legible over streets and labels. */
export function HeaderScrim(viewProps: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { colors, spacing } = useTheme();
  const { background } = colors;
  return (
    <LinearGradient
      colors={[background, `${background}E6`, `${background}00`]}
      locations={[0, 0.8, 1]}
      style={{ paddingBottom: spacing.xs }}
      {...viewProps}
    />
  );
}
