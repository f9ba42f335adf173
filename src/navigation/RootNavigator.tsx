import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AiAlternativeScreen } from '@/screens/ai/alternative/AiAlternativeScreen';
import { AiDraftJobScreen } from '@/screens/ai/draft/AiDraftJobScreen';
import { AiDraftScreen } from '@/screens/ai/draft/AiDraftScreen';
import { AlbumEntryEditorScreen } from '@/screens/album/editor/AlbumEntryEditorScreen';
import { AlbumEntryScreen } from '@/screens/album/entry/AlbumEntryScreen';
import { DisplayNameScreen } from '@/screens/auth/DisplayNameScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CostLineEditorScreen } from '@/screens/budget/CostLineEditorScreen';
import { BranchEditorScreen } from '@/screens/branches/BranchEditorScreen';
import { CompareScreen } from '@/screens/branches/CompareScreen';
import { DecisionsScreen } from '@/screens/branches/DecisionsScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { JoinTripScreen } from '@/screens/members/JoinTripScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { PhraseEditorScreen } from '@/screens/phrases/PhraseEditorScreen';
import { PhrasesScreen } from '@/screens/phrases/PhrasesScreen';
import { PhraseViewerScreen } from '@/screens/phrases/PhraseViewerScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ReviewChangesScreen } from '@/screens/sync/ReviewChangesScreen';
import { useSyncToasts } from '@/screens/sync/useSyncToasts';
import { FinalPreviewScreen } from '@/screens/timeline/FinalPreviewScreen';
import { ItemEditorScreen } from '@/screens/itemEditor/ItemEditorScreen';
import { TripEditorScreen } from '@/screens/tripEditor/TripEditorScreen';
import { TripsScreen } from '@/screens/trips/TripsScreen';
import { useAuthState } from '@/state/auth';

import { renderHomeLayout } from './renderHomeLayout';
import { renderScreenLayout } from './renderScreenLayout';
import { TripTabs } from './TripTabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// On iOS 26 a right swipe anywhere goes back by default, which would take the swipe to a previous option.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { user } = useAuthState();
  useSyncToasts();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
      {!user && <Stack.Screen name="SignIn" component={SignInScreen} />}
      {user?.displayName === '' && <Stack.Screen name="DisplayName" component={DisplayNameScreen} />}
      {user && user.displayName !== '' && (
        <Stack.Group>
          <Stack.Screen name="Trips" component={TripsScreen} layout={renderHomeLayout} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ReviewChanges" component={ReviewChangesScreen} />
          <Stack.Screen name="JoinTrip" component={JoinTripScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="TripEditor" component={TripEditorScreen} />
          <Stack.Screen name="AiDraft" component={AiDraftScreen} />
          <Stack.Screen name="AiDraftJob" component={AiDraftJobScreen} getId={({ params }) => params.jobId} />
          <Stack.Screen name="AiAlternative" component={AiAlternativeScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="Trip" component={TripTabs} getId={({ params }) => params.tripId} />
          <Stack.Screen name="FinalPreview" component={FinalPreviewScreen} />
          <Stack.Screen name="CostLineEditor" component={CostLineEditorScreen} />
          <Stack.Screen
            name="AlbumEntry"
            component={AlbumEntryScreen}
            getId={({ params }) => params.entryId}
          />
          <Stack.Screen name="AlbumEntryEditor" component={AlbumEntryEditorScreen} />
          <Stack.Screen name="BranchEditor" component={BranchEditorScreen} />
          <Stack.Screen name="Compare" component={CompareScreen} />
          <Stack.Screen name="Decisions" component={DecisionsScreen} />
          <Stack.Screen name="Phrases" component={PhrasesScreen} />
          <Stack.Screen name="PhraseViewer" component={PhraseViewerScreen} />
          <Stack.Screen name="PhraseEditor" component={PhraseEditorScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
