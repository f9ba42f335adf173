import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Item } from '@/api/types';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/metrics';

import type { TripFormat } from '../types';
import { SelectableItemRow } from './SelectableItemRow';

const FOLD_CONFIG = { duration: durationsMs.slow, easing: Easing.inOut(Easing.quad) };
/** The size of an option's row, relative to a main-line row. */
const FOLDED_WIDTH_RATIO = 0.8;
const FOLDED_HEIGHT_RATIO = 0.6;

/** Covers a new branch with copies of the selected rows, which shrink into its first option and fade out. */
export function FoldingRows({ items, trip }: { items: Item[]; trip: TripFormat }): ReactElement | null {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [isVisible, setIsVisible] = useState(!isMotionReduced);
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() ** 2 }));

  useEffect(() => {
    progress.set(withTiming(1, FOLD_CONFIG, () => scheduleOnRN(setIsVisible, false)));
  }, [progress]);

  if (!isVisible) return null;
  return (
    <Animated.View aria-hidden style={[styles.overlay, fadeStyle]}>
      {items.map((item, index) => (
        <FoldingRow key={item.id} index={index} progress={progress}>
          <SelectableItemRow item={item} trip={trip} isSelected />
        </FoldingRow>
      ))}
    </Animated.View>
  );
}

interface FoldingRowProps {
  index: number;
  /** From 0 to 1. */
  progress: SharedValue<number>;
  children: ReactNode;
}

function FoldingRow({ index, progress, children }: FoldingRowProps): ReactElement {
  // The branch and option headers together take the height of one main-line row.
  const distanceInRows = 1 + index * FOLDED_HEIGHT_RATIO - index;
  const foldStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${progress.get() * distanceInRows * 100}%` as const },
      { scale: 1 - progress.get() * (1 - FOLDED_WIDTH_RATIO) },
    ],
  }));
  return <Animated.View style={foldStyle}>{children}</Animated.View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background, pointerEvents: 'none' },
}));
