import BottomSheet from '@gorhom/bottom-sheet';
import { useContext, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/core/IconButton';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/metrics';

import { Backdrop } from './Backdrop';
import { OverlayExitContext } from './OverlayHost';
import { useOverlayTransition } from './useOverlayTransition';

const HANDLE_HEIGHT = 18;
const TOP_GAP = 12;
const ANIMATION_CONFIG = { duration: durationsMs.slow, easing: Easing.out(Easing.cubic) };

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  /** Shown between the title and the close button. */
  headerAccessory?: ReactNode;
  /** Buttons that stay below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen and gives `children` a fixed, unpadded area, for content with a list of its own. */
  isFullHeight?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  headerAccessory,
  footer,
  isFullHeight = false,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { isClosing } = useContext(OverlayExitContext);
  const transition = useOverlayTransition();
  const sheetRef = useRef<BottomSheet>(null);
  const [isDraggedAway, setIsDraggedAway] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  // The library's dynamic sizing measures only the scroll content, not a fixed header and footer.
  const paddingBottom = Math.max(keyboardHeight, insets.bottom);
  const maxHeight = frame.height - insets.top - TOP_GAP;
  const fittedHeight = HANDLE_HEIGHT + headerHeight + contentHeight + footerHeight + paddingBottom;
  const height = isFullHeight ? maxHeight : Math.min(Math.ceil(fittedHeight), maxHeight);
  const snapPoints = useMemo(() => [height], [height]);

  const exitStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isClosing ? (1 - transition.get()) * height : 0 }],
  }));

  useEffect(() => {
    // The caller ignored `onClose`, for example to confirm discarding a form.
    if (isDraggedAway && !isClosing) sheetRef.current?.expand();
  }, [isDraggedAway, isClosing]);

  function handleIndexChange(index: number): void {
    setIsDraggedAway(index < 0);
    if (index < 0 && !isClosing) onClose();
  }

  return (
    <>
      <Backdrop opacity={transition} onPress={onClose} />
      <Animated.View style={[styles.container, exitStyle]}>
        <BottomSheet
          ref={sheetRef}
          snapPoints={snapPoints}
          enableDynamicSizing={false}
          enablePanDownToClose
          // A pan on the content would compete with the time wheel and with sortable lists.
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          onChange={handleIndexChange}
        >
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.fill, { paddingBottom }]}
          >
            <View
              style={styles.header}
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
            >
              <View style={styles.fill}>
                <Text role="heading" variant="title" numberOfLines={2}>
                  {title}
                </Text>
                {!!subtitle && (
                  <Text variant="footnote" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </View>
              {headerAccessory}
              <IconButton
                icon="close"
                label={t('close')}
                size="small"
                onPress={onClose}
                style={styles.closeButton}
              />
            </View>
            {isFullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            <View
              style={!!footer && styles.footer}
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

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grabber} />
      <View collapsable={false} style={styles.titleDragArea} />
    </View>
  );
}

function SheetBackground(): ReactElement {
  const styles = useStyles();
  return <View style={styles.background} />;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  grabber: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  titleDragArea: {
    position: 'absolute',
    top: HANDLE_HEIGHT,
    left: 0,
    width: '50%',
    height: sizes.touchTarget,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  fill: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', backgroundColor: colors.surfaceSunken },
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
