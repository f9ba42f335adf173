import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useToastClearance } from '@/components/feedback/useToastClearance';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { durationsMs } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FabProps {
  /** The name that a screen reader announces. */
  label: string;
  icon?: IconName;
  /** Shrinks the button away, so that it covers nothing while the user scrolls down. */
  isHidden?: boolean;
  onPress: () => void;
}

/** The floating action button of a tab screen. Pad the list under it by `sizes.fabClearance`. */
export function Fab({ label, icon = 'plus', isHidden = false, onPress }: FabProps): ReactElement {
  const { sizes, spacing } = useTheme();
  const styles = useStyles();
  useToastClearance(useBottomTabBarHeight() + spacing.gutter + sizes.fab);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isHidden ? 0 : 1, { duration: durationsMs.fast }) }],
  }));

  return (
    <Animated.View aria-hidden={isHidden} style={[styles.container, isHidden && styles.hidden, scaleStyle]}>
      <Touchable aria-label={label} onPress={() => onPress()} style={styles.fab}>
        <Icon name={icon} size={28} color="onPrimary" />
      </Touchable>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: { position: 'absolute', right: spacing.gutter, bottom: spacing.gutter },
  hidden: { pointerEvents: 'none' },
  fab: {
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
