import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { AlbumView } from './AlbumView';
import { AlbumSkeleton } from './grid/AlbumSkeleton';

export function AlbumScreen({ route }: TripTabProps<'Album'>): ReactElement {
  const { t } = useTranslation('album');
  const tripId = useTripId();

  return (
    <TripPlanBoundary
      tripId={tripId}
      header={<SyncStatusHeader title={t('title')} />}
      skeleton={<AlbumSkeleton />}
    >
      {({ snapshot }) => <AlbumView snapshot={snapshot} focusEntryId={route.params?.focusEntryId} />}
    </TripPlanBoundary>
  );
}
