import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { i18n } from '@/i18n/i18n';
import { AppNavigation } from '@/navigation/AppNavigation';
import { ServicesContext, useServices } from '@/services/ServicesContext';
import type { DeviceServices } from '@/services/types';
import { useAuthState } from '@/state/auth';
import { usePreference } from '@/state/preferences';
import { StateProvider } from '@/state/StateProvider';
import { fontAssets } from '@/theme/fontAssets';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function App({ services }: { services: DeviceServices }): ReactElement {
  function handleError(error: Error): void {
    services.crashReporter.reportError(error);
    hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ServicesContext value={services}>
              <ErrorBoundary onError={handleError}>
                <StateProvider>
                  <ThemedApp />
                </StateProvider>
              </ErrorBoundary>
            </ServicesContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Renders nothing, under the splash screen, until the fonts and the stored session have loaded. */
function ThemedApp(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [appearance] = usePreference('appearance');
  const { status } = useAuthState();
  const { setColorScheme } = useServices();

  useEffect(
    () => setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance, setColorScheme],
  );

  if (status === 'restoring' || (!areFontsLoaded && !fontError)) return null;

  return (
    <ThemeProvider appearance={appearance}>
      <FeedbackProvider>
        <AppNavigation />
      </FeedbackProvider>
    </ThemeProvider>
  );
}
