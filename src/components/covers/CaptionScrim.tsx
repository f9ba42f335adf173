import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { getScrimColors, type PaletteName } from './palettes';

const PHOTO_SCRIM = { colors: gradients.imageScrim, locations: [0, 0.6] } as const;
const SCENE_SCRIM_LOCATIONS = [0, 0.34, 0.7] as const;

interface CaptionScrimProps {
  /** The palette of the scene behind the scrim, or null over a photo. */
  paletteName: PaletteName | null;
  children: ReactNode;
}

/** Darkens the lower edge of a cover, behind `onImage` text. */
export function CaptionScrim({ paletteName, children }: CaptionScrimProps): ReactElement {
  const scrim = paletteName
    ? { colors: getScrimColors(paletteName), locations: SCENE_SCRIM_LOCATIONS }
    : PHOTO_SCRIM;
  return (
    <LinearGradient {...scrim} style={styles.scrim}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scrim: { marginTop: 'auto', paddingHorizontal: spacing.lg, paddingTop: 36, paddingBottom: spacing.md },
});
