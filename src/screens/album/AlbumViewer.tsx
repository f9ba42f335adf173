import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { listPhotoEntries } from '@/domain/album/albumEntries';
import { PhotoViewer } from '@/screens/photos/PhotoViewer';
import { useAlbumEntries } from '@/state/recordLists';
import { sizes } from '@/theme/metrics';

import { EntryMenuButton } from './EntryMenuButton';
import { DeletedEntryCaption, ViewerCaption } from './ViewerCaption';

interface AlbumViewerProps {
  snapshot: TripSnapshot;
  initialEntryId: string;
  onDeleted?: (entryId: string) => void;
  onClose: () => void;
}

/** Shows every photo of the album full screen, starting at `initialEntryId`. */
export function AlbumViewer({
  snapshot,
  initialEntryId,
  onDeleted,
  onClose,
}: AlbumViewerProps): ReactElement {
  const { trip } = snapshot;
  const navigation = useNavigation();
  const { records: entries = [] } = useAlbumEntries(trip.id);
  // The pages are fixed on mount, so that another member's upload does not shift the visible photo.
  const [pages] = useState(() => listPhotoEntries(entries));

  function findEntry(index: number): AlbumEntry | undefined {
    return entries.find(({ id }) => id === pages[index]?.id);
  }

  function openComments(entryId: string): void {
    onClose();
    navigation.navigate('AlbumEntry', { tripId: trip.id, entryId }, { pop: true });
  }

  function openReview(): void {
    onClose();
    navigation.navigate('ReviewChanges');
  }

  function handleDeleted(entryId: string): void {
    onClose();
    onDeleted?.(entryId);
  }

  function renderMenu(index: number): ReactElement {
    const entry = findEntry(index);
    // The spacer keeps the toolbar's position label centred.
    if (!entry) return <View style={{ width: sizes.touchTarget }} />;
    return (
      <EntryMenuButton
        trip={trip}
        entry={entry}
        variant="onPhoto"
        onDeleted={() => handleDeleted(entry.id)}
      />
    );
  }

  function renderCaption(index: number): ReactElement {
    const entry = findEntry(index);
    if (!entry) return <DeletedEntryCaption />;
    return (
      <ViewerCaption
        snapshot={snapshot}
        entry={entry}
        onCommentsPress={() => openComments(entry.id)}
        onReviewPress={openReview}
      />
    );
  }

  return (
    <PhotoViewer
      tripId={trip.id}
      photoIds={pages.map(({ photoId }) => photoId)}
      initialIndex={pages.findIndex(({ id }) => id === initialEntryId)}
      renderAction={renderMenu}
      renderFooter={renderCaption}
      onClose={onClose}
    />
  );
}
