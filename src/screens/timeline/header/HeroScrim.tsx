import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Trip } from '@/api/types';
import { getScrimColors } from '@/components/covers/palettes';
import { selectCover } from '@/components/covers/selectCover';
import { gradients } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const [STATUS_BAR_SCRIM] = gradients.heroScrim;
const STATUS_BAR_FADE_HEIGHT = 12;

/** Darkens the cover behind the status bar and the summary. A drawn scene is darkened in its own colours. */
export function HeroScrim({ trip }: { trip: Trip }): ReactElement {
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const sceneScrim = [STATUS_BAR_SCRIM, ...getScrimColors(selectCover(trip, isDark).paletteName)] as const;
  const [top, middle, summaryTop, bottom] = trip.coverPhotoId ? gradients.heroScrim : sceneScrim;

  // The first two heights are fixed, so that the title is on `summaryTop` however tall the summary is.
  return (
    <View style={StyleSheet.absoluteFill}>
      <LinearGradient colors={[top, middle]} style={{ height: insets.top + STATUS_BAR_FADE_HEIGHT }} />
      <LinearGradient colors={[middle, summaryTop]} style={styles.behindBar} />
      <LinearGradient colors={[summaryTop, bottom]} style={styles.behindSummary} />
    </View>
  );
}

const styles = StyleSheet.create({ behindBar: { height: 60 }, behindSummary: { flex: 1 } });
