import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IsGestureActiveContext } from '@/components/core/Touchable';
import { useGestureGuard } from '@/components/core/useGestureGuard';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { durationsMs } from '@/theme/metrics';

/** Less than 100, so that the next page shows at the edge. */
const PAGE_WIDTH_PERCENT = 92;
const PAGE_GAP = 10;
const PAN_THRESHOLD = 12;
/** A swipe turns the page if its distance, plus this many seconds of its velocity, exceeds `SWIPE_DISTANCE`. */
const VELOCITY_PROJECTION_SECONDS = 0.15;
const SWIPE_DISTANCE = 56;
const SNAP_CONFIG = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

function getOffsetPercent(pageIndex: number, pageCount: number): number {
  'worklet';
  const maxOffsetPercent = Math.max(pageCount * PAGE_WIDTH_PERCENT - 100, 0);
  return Math.min(pageIndex * PAGE_WIDTH_PERCENT, maxOffsetPercent);
}

interface OptionCarouselProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  children: ReactElement[];
}

export function OptionCarousel({ pageIndex, onPageChange, children }: OptionCarouselProps): ReactElement {
  const pageCount = children.length;
  const restingOffsetPercent = getOffsetPercent(pageIndex, pageCount);
  const offsetPercent = useSharedValue(restingOffsetPercent);
  const trackWidth = useSharedValue(1);
  const { isGestureActive, beginGesture, endGesture } = useGestureGuard();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    offsetPercent.set(withTiming(restingOffsetPercent, SNAP_CONFIG));
  }, [offsetPercent, restingOffsetPercent]);

  const panGesture = Gesture.Pan()
    .enabled(pageCount > 1)
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD])
    .onStart(() => scheduleOnRN(beginGesture))
    .onUpdate(({ translationX }) => {
      const isPastEnd = translationX > 0 ? pageIndex === 0 : pageIndex === pageCount - 1;
      const distance = isPastEnd ? translationX / 4 : translationX;
      offsetPercent.set(restingOffsetPercent - (distance / trackWidth.get()) * 100);
    })
    .onEnd(({ translationX, velocityX }) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const step = Math.abs(distance) > SWIPE_DISTANCE ? -Math.sign(distance) : 0;
      const nextPageIndex = clamp(pageIndex + step, 0, pageCount - 1);
      offsetPercent.set(withTiming(getOffsetPercent(nextPageIndex, pageCount), SNAP_CONFIG));
      scheduleOnRN(onPageChange, nextPageIndex);
      scheduleOnRN(endGesture);
    });

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${-offsetPercent.get()}%` as const }],
  }));
  const isLastPage = pageIndex === pageCount - 1;

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          style={[styles.track, trackStyle]}
          onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width)}
        >
          <IsGestureActiveContext value={isGestureActive}>
            {children.map((page, index) => (
              <View
                key={page.key}
                // VoiceOver activates a control by a touch at its position, which misses a clipped page.
                aria-hidden={isScreenReaderEnabled && index !== pageIndex}
                style={[styles.page, pageCount === 1 && styles.onlyPage]}
              >
                {page}
              </View>
            ))}
          </IsGestureActiveContext>
        </Animated.View>
        {pageCount > 1 && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => !isGestureActive() && onPageChange(pageIndex + (isLastPage ? -1 : 1))}
            style={[styles.neighborEdge, isLastPage ? styles.leftEdge : styles.rightEdge]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The padding is 1 less than a page's, so that rounding never shows the edge of the previous page.
  viewport: { paddingHorizontal: PAGE_GAP / 2 - 1, paddingVertical: 4, overflow: 'hidden' },
  track: { flexDirection: 'row' },
  page: { width: `${PAGE_WIDTH_PERCENT}%`, paddingHorizontal: PAGE_GAP / 2 },
  onlyPage: { width: '100%' },
  neighborEdge: { position: 'absolute', top: 0, bottom: 0, width: `${100 - PAGE_WIDTH_PERCENT}%` },
  leftEdge: { left: 0 },
  rightEdge: { right: 0 },
});
