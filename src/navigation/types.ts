import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AlternativeRequest, DraftInput, DraftRequest } from '@/api/ai';
import type { AlbumEntry, Phrase } from '@/api/types';
import type { PickedPhoto } from '@/services/photos';

/** What the timeline scrolls to. An `itemId` or `optionId` inside a branch also brings its option into view. */
export interface TimelineFocus {
  day?: string;
  itemId?: string;
  branchId?: string;
  optionId?: string;
}

export type TripTabParamList = {
  Timeline: { focus?: TimelineFocus } | undefined;
  Budget: undefined;
  Map: undefined;
  /** `recoveredPhotos` is the result of a pick during which Android terminated the process. */
  Album: { focusEntryId?: string; recoveredPhotos?: PickedPhoto[] } | undefined;
  Collection: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  DisplayName: undefined;

  Trips: undefined;
  TripEditor: { tripId?: string } | undefined;
  Trip: { tripId: string } & Partial<NavigatorScreenParams<TripTabParamList>>;

  ItemEditor: ({ itemId: string } | { day: string; optionId?: string }) & {
    tripId: string;
    /** The unsaved input and the result of a photo pick during which Android terminated the process. */
    recovery?: { editedValues: object; photos: PickedPhoto[] };
  };
  FinalPreview: { tripId: string };
  CostLineEditor: { tripId: string; costLineId?: string };

  BranchEditor: { tripId: string; branchId: string };
  Compare: { tripId: string; branchId: string };
  Decisions: { tripId: string };

  AiDraft: { input?: DraftInput } | undefined;
  /** With `request`, the screen starts the job. */
  AiDraftJob: { jobId: string; request?: DraftRequest };
  AiAlternative: { jobId: string; request: AlternativeRequest };

  Members: { tripId: string };
  JoinTrip: { code?: string } | undefined;
  Notifications: undefined;
  Settings: undefined;

  ReviewChanges: undefined;

  AlbumEntry: { tripId: string; entryId: string };
  /** `entry` is the version that the user saw, so that a save sends only what they changed. */
  AlbumEntryEditor: { tripId: string } & ({ entry: AlbumEntry } | { type: 'note' | 'place' });

  Phrases: { tripId?: string } | undefined;
  /** Here and below, `tripId` is the trip whose phrases are listed, also for a private `phrase`. */
  PhraseViewer: { tripId: string | null; phrase: Phrase };
  /** Edits `phrase`, or else creates one from `defaults`. */
  PhraseEditor: {
    tripId: string | null;
    phrase?: Phrase;
    defaults?: { lang: string | null; source?: string };
  };

  Export: { tripId: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TripTabProps<Name extends keyof TripTabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TripTabParamList, Name>,
  RootScreenProps<'Trip'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation by declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}
