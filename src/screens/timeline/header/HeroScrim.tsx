import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Trip } from '@/api/types';
import { getScrimColors } from '@/components/covers/palettes';
import { selectCover } from '@/components/covers/selectCover';
import { gradients } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const [STATUS_BAR_SCRIM] = gradients.heroScrim;

/** Darkens the cover behind the status bar and the summary. A drawn scene is darkened in its own colours. */
export function HeroScrim({ trip }: { trip: Trip }): ReactElement {
  const { isDark } = useTheme();
  const sceneScrim = [STATUS_BAR_SCRIM, ...getScrimColors(selectCover(trip, isDark).paletteName)] as const;
  return (
    <LinearGradient
      colors={trip.coverPhotoId ? gradients.heroScrim : sceneScrim}
      style={StyleSheet.absoluteFill}
    />
  );
}
