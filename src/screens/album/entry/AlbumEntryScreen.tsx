import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useAlbumEntry } from '@/state/albumEntry';
import { radii } from '@/theme/metrics';

import { EntryView } from './EntryView';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={280} radius={radii.cover} />
    <SkeletonRows rowCount={3} />
  </Skeleton>
);

export function AlbumEntryScreen({ route, navigation }: RootScreenProps<'AlbumEntry'>): ReactElement {
  const { t } = useTranslation('album');
  const { tripId, entryId } = route.params;
  const { status, entry, refresh } = useAlbumEntry(tripId, entryId);
  const header = <SyncStatusHeader title={t('title')} />;

  const missingEntryScreen = (
    <Screen>
      {header}
      {status === 'loading' && skeleton}
      {(status === 'error' || status === 'offline') && (
        <ErrorState isOffline={status === 'offline'} onRetry={() => void refresh()} />
      )}
      {status === 'gone' && (
        <EmptyState illustration="album" title={t('entry.gone.title')} message={t('entry.gone.message')}>
          <Button
            label={t('entry.gone.openAlbum')}
            onPress={() => navigation.popTo('Trip', { tripId, screen: 'Album' })}
          />
        </EmptyState>
      )}
    </Screen>
  );

  return (
    <TripPlanBoundary tripId={tripId} header={header} skeleton={skeleton}>
      {({ snapshot }) => (entry ? <EntryView snapshot={snapshot} entry={entry} /> : missingEntryScreen)}
    </TripPlanBoundary>
  );
}
