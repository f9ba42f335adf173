import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Timeline } from '@/domain/timeline/types';
import { TripCover } from '@/screens/trip/TripCover';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { HeroBar } from './HeroBar';
import { HeroScrim } from './HeroScrim';
import { HeroSummary } from './HeroSummary';

export const ESTIMATED_SUMMARY_HEIGHT = 72;
const COLLAPSED_SCRIM_OPACITY = 0.5;

interface TripHeroProps {
  timeline: Timeline;
  scrollOffset: SharedValue<number>;
  /** How far the hero slides up. It overlaps the list below it by this distance. */
  collapseDistance: number;
  /** True while the selection header is drawn over the bar. */
  isCovered: boolean;
  onSummaryHeightChange: (height: number) => void;
  onMenuPress: () => void;
  /** Stays in view below the hero. */
  children: ReactNode;
}

/** The cover, which collapses to a bar as the list scrolls. Only transforms animate, so the list never resizes. */
export function TripHero({
  timeline,
  scrollOffset,
  collapseDistance,
  isCovered,
  onSummaryHeightChange,
  onMenuPress,
  children,
}: TripHeroProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const shift = useDerivedValue(() => clamp(scrollOffset.get(), 0, collapseDistance));
  const progress = useDerivedValue(() => shift.get() / Math.max(collapseDistance, 1));
  useAnimatedReaction(
    () => progress.get() > 0.5,
    (isPastMidpoint, wasPastMidpoint) => {
      if (isPastMidpoint !== (wasPastMidpoint ?? false)) scheduleOnRN(setIsCollapsed, isPastMidpoint);
    },
  );

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -shift.get() }] }));
  const pinStyle = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  const fadeOutStyle = useAnimatedStyle(() => ({ opacity: Math.max(1 - progress.get() * 2, 0) }));
  const fadeInStyle = useAnimatedStyle(() => ({ opacity: progress.get() * COLLAPSED_SCRIM_OPACITY }));

  function reportSummaryHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out at zero size.
    if (layout.height > 0) onSummaryHeightChange(layout.height);
  }

  return (
    <Animated.View style={[styles.container, { marginBottom: -collapseDistance }, slideStyle]}>
      {isScreenFocused && !isCovered && <StatusBar style="light" />}
      <View aria-hidden={isCovered} style={[styles.cover, { paddingTop: insets.top }]}>
        <TripCover trip={timeline.snapshot.trip} />
        <HeroScrim trip={timeline.snapshot.trip} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.collapsedScrim, fadeInStyle]} />
        <Animated.View style={[styles.bar, pinStyle]}>
          <HeroBar timeline={timeline} hasTitle={isCollapsed} onMenuPress={onMenuPress} />
        </Animated.View>
        <Animated.View
          aria-hidden={isCollapsed}
          onLayout={reportSummaryHeight}
          style={[isCollapsed && styles.hiddenSummary, fadeOutStyle]}
        >
          <HeroSummary timeline={timeline} />
        </Animated.View>
      </View>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { zIndex: 1, backgroundColor: colors.background },
  cover: { overflow: 'hidden' },
  collapsedScrim: { backgroundColor: colors.imageScrim },
  bar: { zIndex: 1 },
  hiddenSummary: { pointerEvents: 'none' },
}));
