import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { getScrimColors, type PaletteName } from './palettes';

const PHOTO_SCRIM_COLORS = [...gradients.imageScrim, gradients.imageScrim[1]] as const;

interface CaptionScrimProps {
  /** The palette of the scene behind the scrim, or null over a photo. */
  paletteName: PaletteName | null;
  children: ReactNode;
}

/** Darkens the lower edge of a cover. The fade ends above `children`, so every line of text has the same contrast. */
export function CaptionScrim({ paletteName, children }: CaptionScrimProps): ReactElement {
  const [clearColor, textTopColor, bottomColor] = paletteName
    ? getScrimColors(paletteName)
    : PHOTO_SCRIM_COLORS;
  return (
    <View style={styles.scrim}>
      <LinearGradient colors={[clearColor, textTopColor]} style={styles.fade} />
      <LinearGradient colors={[textTopColor, bottomColor]} style={styles.caption}>
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { marginTop: 'auto' },
  fade: { height: 40 },
  caption: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
