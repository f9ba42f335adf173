import { NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';

import { useStoreInviteLinks } from '@/screens/members/useInviteLinks';
import { useAuthState } from '@/state/auth';
import { useNavigationTheme } from '@/theme/useNavigationTheme';

import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const theme = useNavigationTheme();
  const { user } = useAuthState();
  useStoreInviteLinks();

  useEffect(() => {
    // The window shows behind screens during transitions.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  // The key discards one account's navigation history before the next account signs in.
  return (
    <NavigationContainer key={user?.id} theme={theme} onReady={hideSplashScreen}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <RootNavigator />
    </NavigationContainer>
  );
}
