import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { renderSceneSvg } from './renderSceneSvg';
import type { Cover } from './sceneCatalog';

/** A decorative scene that fills its parent, cropped around the centre. */
export const CoverScene = memo(function CoverScene(cover: Cover): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.container}>
      <SvgXml xml={renderSceneSvg(cover, idPrefix)} width="100%" height="100%" />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
