import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAuthState } from '@/state/auth';

import { renderScreenLayout } from './renderScreenLayout';
import { TripTabs } from './TripTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { user } = useAuthState();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {user && user.displayName !== '' && (
        <Stack.Group>
          <Stack.Screen name="Trip" component={TripTabs} getId={({ params }) => params.tripId} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
