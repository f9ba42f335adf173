import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/theme/useTheme';

interface BackdropProps {
  opacity: SharedValue<number>;
  onPress: () => void;
}

export function Backdrop({ opacity, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, opacityStyle]}
    >
      <Pressable tabIndex={-1} onPress={() => onPress()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
