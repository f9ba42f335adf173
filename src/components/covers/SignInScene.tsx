import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { CoverScene } from './CoverScene';
import { PALETTES } from './palettes';
import { SCENE_HEIGHT, SCENE_WIDTH } from './paths';

/** Fills its parent with the uncropped hills at the bottom and plain sky above them. */
export function SignInScene(): ReactElement {
  const paletteName = useTheme().isDark ? 'moonlight' : 'ocean';
  return (
    <View style={[styles.sky, { backgroundColor: PALETTES[paletteName].skyTop }]}>
      <View style={styles.scene}>
        <CoverScene sceneName="hills" paletteName={paletteName} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
});
