import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/core/Text';
import { Logo } from '@/components/covers/Logo';
import { SignInScene } from '@/components/covers/SignInScene';
import { Screen } from '@/components/layout/Screen';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { createThemedStyles } from '@/theme/createThemedStyles';

/** Room below the focused input for its error and the submit button. */
const KEYBOARD_CLEARANCE = 132;

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Screen>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        <SignInScene>
          <View style={[styles.brand, { marginTop: insets.top }]}>
            <Logo size={isNarrowScreen ? 40 : 64} color="onImage" />
            <Text variant="display" color="onImage">
              {t('appName')}
            </Text>
            <Text weight="medium" color="onImage" align="center">
              {t('tagline')}
            </Text>
          </View>
        </SignInScene>
        <View style={styles.card}>
          <View style={styles.heading}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1, backgroundColor: colors.surface },
  brand: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  card: {
    gap: spacing.lg,
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  heading: { gap: spacing.xs },
}));
