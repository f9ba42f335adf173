import { compact } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useIsScreenReaderEnabled } from '@/hooks/useScreenReader';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { durationsMs } from '@/theme/metrics';

import type { ToastOptions } from './useToast';

const TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 7000;
/** A screen reader reaches the action only after the rest of the screen. */
const SCREEN_READER_ACTION_TIMEOUT_MS = 30_000;

interface ToastProps {
  toast: ToastOptions;
  /** The height at the bottom of the window that the toast leaves uncovered. */
  clearance: number;
  onDismiss: () => void;
}

export function Toast({ toast, clearance, onDismiss }: ToastProps): ReactElement {
  const { message, detail, icon, action } = toast;
  const { screenReader } = useServices();
  const actionTimeoutMs = useIsScreenReaderEnabled() ? SCREEN_READER_ACTION_TIMEOUT_MS : ACTION_TIMEOUT_MS;
  const styles = useStyles();
  const hasRoomForIcon = !useIsNarrowScreen() || !action;
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // The keyboard replaces the bottom inset, and a footer moves up with it.
  const bottom = Math.max(keyboardHeight, insets.bottom) + Math.max(clearance - insets.bottom, 0);

  useEffect(() => {
    screenReader.announceMessage(compact([toast.message, toast.detail]).join(', '));
  }, [screenReader, toast]);

  useEffect(() => {
    const timeoutId = setTimeout(onDismiss, toast.action ? actionTimeoutMs : TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, actionTimeoutMs, onDismiss]);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durationsMs.normal)}
      style={[styles.toast, { bottom }]}
    >
      <Pressable onPress={onDismiss} style={[styles.content, action && styles.contentBesideAction]}>
        {icon && hasRoomForIcon && <Icon name={icon} color="onInverse" />}
        <View style={styles.texts}>
          <Text weight="medium" color="onInverse" numberOfLines={3}>
            {message}
          </Text>
          {!!detail && (
            <Text variant="footnote" color="onInverse" numberOfLines={3}>
              {detail}
            </Text>
          )}
        </View>
      </Pressable>
      {action && (
        <Touchable
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text weight="semibold" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    marginBottom: spacing.md,
    minHeight: sizes.control,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.raised,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBesideAction: { paddingRight: 0 },
  texts: { flex: 1, gap: spacing.xxs },
  action: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: spacing.lg },
}));
