import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AlbumScreen } from '@/screens/album/AlbumScreen';
import { BudgetScreen } from '@/screens/budget/BudgetScreen';
import { CollectionScreen } from '@/screens/collection/CollectionScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import { useOpenTrip } from '@/state/openTrip';

import { renderScreenLayout } from './renderScreenLayout';
import { TripIdContext } from './TripIdContext';
import { TripTabBar } from './TripTabBar';
import type { RootScreenProps, TripTabParamList } from './types';

const Tab = createBottomTabNavigator<TripTabParamList>();

export function TripTabs({ route }: RootScreenProps<'Trip'>): ReactElement {
  const { tripId } = route.params;
  useOpenTrip(tripId);

  return (
    <TripIdContext value={tripId}>
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
        tabBar={(tabBarProps) => <TripTabBar {...tabBarProps} />}
      >
        <Tab.Screen name="Timeline" component={TimelineScreen} />
        <Tab.Screen name="Budget" component={BudgetScreen} />
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Album" component={AlbumScreen} />
        <Tab.Screen name="Collection" component={CollectionScreen} />
      </Tab.Navigator>
    </TripIdContext>
  );
}
