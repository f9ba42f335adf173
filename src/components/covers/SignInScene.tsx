import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useTheme } from '@/theme/useTheme';

import { CoverScene } from './CoverScene';
import { applyOpacity, PALETTES } from './palettes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './paths';

/** How far `children` may reach into the empty sky of the scene. */
const SKY_OVERLAP = 48;

/** Grows to fill its parent, with the hills at the bottom and `children` in the sky above them. */
export function SignInScene({ children }: { children: ReactNode }): ReactElement {
  const paletteName = useTheme().isDark ? 'moonlight' : 'ocean';
  const isNarrowScreen = useIsNarrowScreen();
  const { skyTop } = PALETTES[paletteName];
  return (
    <View style={[styles.sky, { backgroundColor: skyTop }]}>
      <View style={styles.content}>{children}</View>
      <View style={[styles.scene, isNarrowScreen && styles.narrowScene]}>
        <CoverScene sceneName="hills" paletteName={paletteName} />
        <LinearGradient colors={[skyTop, applyOpacity(skyTop, 0)]} style={styles.topFade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center', zIndex: 1 },
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT, marginTop: -SKY_OVERLAP },
  narrowScene: { aspectRatio: 2.5, marginTop: -SKY_OVERLAP / 2 },
  topFade: { height: '20%' },
});
