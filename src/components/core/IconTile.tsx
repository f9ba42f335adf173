import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CategoryStyle } from '@/theme/icons';

import { Icon } from './Icon';

export interface IconTileProps extends CategoryStyle {
  size?: number;
  shape?: 'square' | 'circle';
}

/** A white icon on a solid fill. */
export function IconTile({ icon, color, size = 28, shape = 'square' }: IconTileProps): ReactElement {
  const borderRadius = shape === 'circle' ? size / 2 : size * 0.3;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: color }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color="onImage" />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
