import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { TimelineSkeleton } from './TimelineSkeleton';
import { TimelineView } from './TimelineView';

export function TimelineScreen({ route }: TripTabProps<'Timeline'>): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <TripPlanBoundary
      tripId={useTripId()}
      header={<SyncStatusHeader title={t('tabs.Timeline')} />}
      skeleton={<TimelineSkeleton />}
    >
      {({ timeline, refresh }) => (
        <TimelineView timeline={timeline} requestedFocus={route.params?.focus} onRefresh={refresh} />
      )}
    </TripPlanBoundary>
  );
}
