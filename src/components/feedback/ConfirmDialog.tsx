import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@/components/core/Button';
import { Text } from '@/components/core/Text';
import { useInitialFocusRef } from '@/hooks/useScreenReader';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { Backdrop } from './Backdrop';
import type { ConfirmOptions } from './useConfirm';
import { useOverlayTransition } from './useOverlayTransition';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRef = useInitialFocusRef();
  const transition = useOverlayTransition();
  const transitionStyle = useAnimatedStyle(() => ({
    opacity: transition.get(),
    transform: [{ scale: 0.94 + 0.06 * transition.get() }],
  }));

  return (
    <View style={styles.container}>
      <Backdrop opacity={transition} onPress={() => onAnswer(false)} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={() => onAnswer(false)}
        style={[styles.dialog, transitionStyle]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.texts}
        >
          <Text ref={titleRef} role="heading" variant="title">
            {title}
          </Text>
          {!!message && <Text color="textMuted">{message}</Text>}
        </ScrollView>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="outlined" onPress={() => onAnswer(false)} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  scrollView: { flexGrow: 0 },
  texts: { gap: spacing.sm, paddingBottom: spacing.md },
}));
