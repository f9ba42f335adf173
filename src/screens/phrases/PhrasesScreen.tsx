import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { filterTrips } from '@/domain/trips/tripList';
import { useNowMs } from '@/hooks/useClock';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useTrips } from '@/state/trips';

import { Phrasebook } from './Phrasebook';
import { PhrasesSkeleton } from './PhrasesSkeleton';
import { TripSelector } from './TripSelector';

/** Without a `tripId` parameter this starts on the current or next trip, and offers the others. */
export function PhrasesScreen({ route }: RootScreenProps<'Phrases'>): ReactElement {
  const { t } = useTranslation('phrases');
  const { trips = [] } = useTrips();
  const nowMs = useNowMs();
  const requestedTripId = route.params?.tripId;
  const [selectedTripId, setSelectedTripId] = useState<string | null | undefined>(requestedTripId);
  const [nextTrip] = filterTrips(trips, 'upcoming', nowMs);
  const tripId = selectedTripId === undefined ? (nextTrip?.id ?? null) : selectedTripId;

  const tripSelector = requestedTripId === undefined && trips.length > 0 && (
    <TripSelector trips={filterTrips(trips, 'all', nowMs)} tripId={tripId} onChange={setSelectedTripId} />
  );
  if (tripId === null) return <Phrasebook snapshot={null} tripSelector={tripSelector} />;

  const header = (
    <>
      <SyncStatusHeader title={t('title')} />
      {tripSelector}
    </>
  );
  return (
    <TripPlanBoundary key={tripId} tripId={tripId} header={header} skeleton={<PhrasesSkeleton />}>
      {({ snapshot }) => <Phrasebook snapshot={snapshot} tripSelector={tripSelector} />}
    </TripPlanBoundary>
  );
}
