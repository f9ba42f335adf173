import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/core/Text';
import { Logo } from '@/components/covers/Logo';
import { SignInScene } from '@/components/covers/SignInScene';
import { Screen } from '@/components/layout/Screen';
import { createThemedStyles } from '@/theme/createThemedStyles';

const HERO_HEIGHT_RATIO = 0.52;
const CARD_OVERLAP = 48;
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
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={{ minHeight: frame.height * HERO_HEIGHT_RATIO, paddingTop: insets.top }}>
          <SignInScene />
          <View style={styles.brand}>
            <Logo size={56} color="onImage" />
            <Text variant="display" color="onImage">
              {t('appName')}
            </Text>
            <Text weight="medium" color="onImage" align="center">
              {t('tagline')}
            </Text>
          </View>
        </View>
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

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  brand: { alignItems: 'center', gap: spacing.xxs, padding: spacing.xl, paddingBottom: 3 * CARD_OVERLAP },
  card: {
    gap: spacing.lg,
    margin: spacing.gutter,
    marginTop: -CARD_OVERLAP,
    marginBottom: spacing.xxl,
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  heading: { gap: spacing.xs },
}));
