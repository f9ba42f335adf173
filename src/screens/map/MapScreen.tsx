import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/layout/Screen';
import { listDayRoutes, type DayRoute } from '@/domain/map/routes';
import type { Timeline } from '@/domain/timeline/types';
import { useTripId } from '@/navigation/TripIdContext';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useServices } from '@/services/ServicesContext';

import { DayFilter } from './DayFilter';
import { EmptyMap } from './EmptyMap';
import { MapSkeleton } from './MapSkeleton';
import { PlaceList } from './PlaceList';
import { RouteMap } from './RouteMap';
import { useMapSelection } from './useMapSelection';

export function MapScreen(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <TripPlanBoundary
      tripId={useTripId()}
      header={<SyncStatusHeader title={t('title')} />}
      skeleton={<MapSkeleton />}
    >
      {({ timeline }) => <TripPlaces timeline={timeline} />}
    </TripPlanBoundary>
  );
}

function TripPlaces({ timeline }: { timeline: Timeline }): ReactElement {
  const routes = useMemo(() => listDayRoutes(timeline.days), [timeline.days]);
  const { trip, items } = timeline.snapshot;
  if (routes.length === 0) return <EmptyMap trip={trip} hasItems={items.length > 0} />;
  return <MapOrList trip={trip} allRoutes={routes} />;
}

function MapOrList({ trip, allRoutes }: { trip: Trip; allRoutes: DayRoute[] }): ReactElement {
  const { t } = useTranslation('map');
  const { MapView } = useServices();
  const [isListShown, setIsListShown] = useState(false);
  const selection = useMapSelection(trip, allRoutes);

  const header = (
    <>
      <SyncStatusHeader
        title={t('title')}
        subtitle={trip.title}
        actions={
          MapView && (
            <IconButton
              icon={isListShown ? 'map-outline' : 'format-list-bulleted'}
              label={t(isListShown ? 'showMap' : 'showList')}
              onPress={() => setIsListShown(!isListShown)}
            />
          )
        }
      />
      {allRoutes.length > 1 && (
        <DayFilter routes={allRoutes} value={selection.date} onChange={selection.selectDate} />
      )}
    </>
  );

  if (MapView && !isListShown) {
    return <RouteMap MapView={MapView} trip={trip} selection={selection} header={header} />;
  }
  return (
    <Screen>
      {header}
      <PlaceList key={selection.date} trip={trip} routes={selection.routes} />
    </Screen>
  );
}
