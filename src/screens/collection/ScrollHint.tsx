import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/core/Icon';
import { Touchable } from '@/components/core/Touchable';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Marks an edge of a row that scrolls further. A chip can end exactly there, so none may be partly visible. */
export function ScrollHint({ side, onPress }: { side: 'left' | 'right'; onPress: () => void }): ReactElement {
  const { background } = useTheme().colors;
  const edgeX = side === 'left' ? 0 : 1;
  return (
    <Touchable aria-hidden onPress={onPress} style={[styles.button, styles[side]]}>
      <LinearGradient
        colors={[background, background, `${background}00`]}
        locations={[0, 0.65, 1]}
        start={{ x: edgeX, y: 0 }}
        end={{ x: 1 - edgeX, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={`chevron-${side}`} size={22} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  left: { left: 0, alignItems: 'flex-start' },
  right: { right: 0, alignItems: 'flex-end' },
});
