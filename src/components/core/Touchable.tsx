import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** Tells whether a drag or swipe around a `Touchable` is in progress, so that its release is not a press. */
export const IsGestureActiveContext = createContext<() => boolean>(() => false);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
}

/** A pressable area that dims while it is pressed. */
export function Touchable({ style, isDisabled, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const isGestureActive = useContext(IsGestureActiveContext);
  return (
    <Pressable
      // `role` takes precedence over this default.
      accessibilityRole="button"
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={(event) => {
        if (!isGestureActive()) onPress?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
