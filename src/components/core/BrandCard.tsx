import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients } from '@/theme/colors';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** The blue card that holds a screen's main figure. Its content takes the `onImage` colour. */
export function BrandCard({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient
      colors={gradients.brand}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { gap: spacing.xxs, padding: spacing.lg, borderRadius: radii.cover },
}));
