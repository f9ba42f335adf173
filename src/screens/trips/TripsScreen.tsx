import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/feedback/ErrorState';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { usePickRecovery } from '@/screens/photos/usePickRecovery';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { useDraftJobs } from '@/state/aiJobs';
import { useTrips } from '@/state/trips';

import { CreateTripButtonRow } from './CreateTripButtons';
import { TripList } from './TripList';
import { TripsEmptyState } from './TripsEmptyState';
import { TripsHeaderActions } from './TripsHeaderActions';
import { TripsSkeleton } from './TripsSkeleton';

export function TripsScreen(): ReactElement {
  const { t } = useTranslation('trips');
  const { trips, status, refresh } = useTrips();
  const draftJobs = useDraftJobs(useIsFocused());
  usePickRecovery();
  const isEmpty = trips?.length === 0 && draftJobs.length === 0;

  return (
    <Screen>
      <SyncStatusHeader title={t('title')} leading="none" actions={<TripsHeaderActions />} />
      {status === 'loading' && <TripsSkeleton />}
      {(status === 'error' || status === 'offline') && (
        <ErrorState isOffline={status === 'offline'} onRetry={refresh} />
      )}
      {trips &&
        (isEmpty ? (
          <TripsEmptyState />
        ) : (
          <TripList trips={trips} draftJobs={draftJobs} onRefresh={refresh} />
        ))}
      {!isEmpty && (
        <Footer>
          <CreateTripButtonRow />
        </Footer>
      )}
    </Screen>
  );
}
