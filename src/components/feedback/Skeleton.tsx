import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/core/Card';
import { createThemedStyles } from '@/theme/createThemedStyles';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the `SkeletonBlock`s inside it, and is announced once as loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function SkeletonBlock({ width, height = 14, radius = 7, style }: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

interface SkeletonRowProps {
  index: number;
  iconSize?: number;
  iconRadius?: number;
}

export function SkeletonRow({
  index,
  iconSize = 40,
  iconRadius = iconSize / 2,
}: SkeletonRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <SkeletonBlock width={iconSize} height={iconSize} radius={iconRadius} />
      <View style={styles.lines}>
        <SkeletonBlock width={index % 2 === 0 ? '70%' : '55%'} />
        <SkeletonBlock width="35%" height={10} />
      </View>
    </View>
  );
}

/** The placeholder of a card of list rows. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} index={index} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  skeleton: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
  },
  block: { backgroundColor: colors.border },
  rows: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
