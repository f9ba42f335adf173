import BottomSheet from '@gorhom/bottom-sheet';
import { clamp } from 'es-toolkit';
import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/metrics';

import { Backdrop } from './Backdrop';
import { OverlayExitContext } from './OverlayHost';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';
import { useOverlayTransition } from './useOverlayTransition';
import { useToastClearance } from './useToastClearance';

const ESTIMATED_HEADER_HEIGHT = 62;
const TOP_GAP = 12;
const DRAG_THRESHOLD = 8;
const CLOSE_DISTANCE = 96;
const CLOSE_VELOCITY = 800;
const ANIMATION_CONFIG = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps extends SheetHeaderProps {
  /** Buttons that stay below the content and above the keyboard. */
  footer?: ReactNode;
  /** Gives `children` an unpadded area down to the screen's edge, for a list that pads for the bottom inset. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

export function SheetPanel({
  footer,
  isFullHeight = false,
  onClose,
  children,
  ...headerProps
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { isClosing } = useContext(OverlayExitContext);
  const transition = useOverlayTransition();
  const dragDistance = useSharedValue(0);
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(insets.bottom + footerHeight);

  // The library's dynamic sizing measures only the scroll content, not a fixed header and footer.
  const paddingBottom = Math.max(keyboardHeight, footer ? insets.bottom : 0);
  const maxHeight = frame.height - insets.top - TOP_GAP;
  const fittedHeight = headerHeight + contentHeight + footerHeight + paddingBottom;
  const height = isFullHeight
    ? maxHeight
    : clamp(Math.ceil(fittedHeight), ESTIMATED_HEADER_HEIGHT, maxHeight);
  const snapPoints = useMemo(() => [height], [height]);

  const offsetStyle = useAnimatedStyle(() => {
    const exitDistance = isClosing ? (1 - transition.get()) * height : 0;
    return { transform: [{ translateY: dragDistance.get() + exitDistance }] };
  });

  // Only the header drags, because a pan on the content would compete with the time wheel and with lists.
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const shouldClose = translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY;
      if (shouldClose) scheduleOnRN(onClose);
      // The sheet also returns if the caller ignores `onClose`, for example to confirm discarding a form.
      dragDistance.set(
        withDelay(shouldClose ? durationsMs.slow : 0, withTiming(0, { duration: durationsMs.fast })),
      );
    });

  return (
    <>
      <Backdrop opacity={transition} onPress={onClose} />
      <Animated.View style={[styles.container, offsetStyle]}>
        <BottomSheet
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          overDragResistanceFactor={0}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={null}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
        >
          <View
            role="dialog"
            aria-label={headerProps.title}
            // A flattened view would not receive VoiceOver's escape gesture.
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.fill, { paddingBottom }]}
          >
            <GestureDetector gesture={dragGesture}>
              <View
                collapsable={false}
                onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
              >
                <SheetHeader {...headerProps} onClose={onClose} />
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <SheetScrollView
                isKeyboardVisible={keyboardHeight > 0}
                bottomInset={paddingBottom > 0 ? 0 : insets.bottom}
                onContentHeightChange={setContentHeight}
              >
                {children}
              </SheetScrollView>
            )}
            <View
              style={!!footer && [styles.footer, fittedHeight > maxHeight && styles.footerDivider]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </BottomSheet>
      </Animated.View>
    </>
  );
}

function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={styles.background} />;
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    // The width is constant, so that showing the divider does not change the measured height.
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  footerDivider: { borderTopColor: colors.border },
}));
