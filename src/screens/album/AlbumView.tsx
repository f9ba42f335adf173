import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AlbumEntry, TripSnapshot } from '@/api/types';
import { Button } from '@/components/core/Button';
import { Fab } from '@/components/core/Fab';
import { IconButton } from '@/components/core/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { limits } from '@/domain/limits';
import { PhotoPermissionSheet } from '@/screens/photos/PhotoPermissionSheet';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useAlbumEntries } from '@/state/recordLists';
import { spacing } from '@/theme/metrics';

import { AddEntrySheet } from './AddEntrySheet';
import { AlbumViewer } from './AlbumViewer';
import { AlbumGrid } from './grid/AlbumGrid';
import { AlbumSkeleton } from './grid/AlbumSkeleton';
import { useAlbumPhotoPicker } from './useAlbumPhotoPicker';

interface AlbumViewProps {
  snapshot: TripSnapshot;
  focusEntryId: string | undefined;
}

export function AlbumView({ snapshot, focusEntryId }: AlbumViewProps): ReactElement {
  const { t } = useTranslation('album');
  const navigation = useNavigation();
  const tripId = snapshot.trip.id;
  const { records: entries = [], status, refresh } = useAlbumEntries(tripId);
  const remainingEntryCount = limits.albumEntriesPerTrip - entries.length;
  const picker = useAlbumPhotoPicker(snapshot.trip, remainingEntryCount);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [viewedEntryId, setViewedEntryId] = useState<string | null>(null);
  const hasEntries = entries.length > 0;
  const openAddSheet = (): void => setIsAddSheetOpen(true);

  function openEntry({ id: entryId, type }: AlbumEntry): void {
    if (type === 'photo') setViewedEntryId(entryId);
    else navigation.navigate('AlbumEntry', { tripId, entryId });
  }

  function openEditor(type: 'note' | 'place'): void {
    navigation.navigate('AlbumEntryEditor', { tripId, type });
  }

  // Without a grid the add button is in the header, because a floating one would cover the state's buttons.
  return (
    <Screen>
      <SyncStatusHeader
        title={t('title')}
        subtitle={snapshot.trip.title}
        actions={
          !hasEntries &&
          status !== 'loading' && <IconButton icon="plus" label={t('add.title')} onPress={openAddSheet} />
        }
      />
      {picker.isPicking && (
        <Banner icon="image-sync-outline" message={t('add.preparing')} style={styles.banner} />
      )}
      {status === 'loading' && <AlbumSkeleton />}
      {(status === 'error' || status === 'offline') && (
        <ErrorState isOffline={status === 'offline'} onRetry={() => void refresh()} />
      )}
      {status === 'ready' && !hasEntries && (
        <EmptyState illustration="album" title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('empty.addPhotos')}
            icon="image-multiple-outline"
            isDisabled={picker.isPicking}
            onPress={() => picker.pickPhotos('library')}
          />
          <Button label={t('add.note')} variant="text" onPress={() => openEditor('note')} />
        </EmptyState>
      )}
      {hasEntries && (
        <AlbumGrid
          snapshot={snapshot}
          entries={entries}
          focusEntryId={focusEntryId}
          onEntryPress={openEntry}
          onRefresh={refresh}
        />
      )}
      {hasEntries && !picker.isPicking && (
        <Fab label={t('add.title')} icon="camera-plus-outline" onPress={openAddSheet} />
      )}

      {isAddSheetOpen && (
        <AddEntrySheet
          isAlbumFull={remainingEntryCount <= 0}
          onPickPhotos={picker.pickPhotos}
          onOpenEditor={openEditor}
          onClose={() => setIsAddSheetOpen(false)}
        />
      )}
      {picker.deniedSource && (
        <PhotoPermissionSheet source={picker.deniedSource} onClose={picker.clearDeniedSource} />
      )}
      {viewedEntryId && (
        <AlbumViewer
          snapshot={snapshot}
          initialEntryId={viewedEntryId}
          onClose={() => setViewedEntryId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
