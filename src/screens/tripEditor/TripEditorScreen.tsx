import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/components/fields/FormSkeleton';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { EditTripForm } from './EditTripForm';
import { NewTripForm } from './NewTripForm';

export function TripEditorScreen({ route }: RootScreenProps<'TripEditor'>): ReactElement {
  const { t } = useTranslation('trips');
  const tripId = route.params?.tripId;
  if (!tripId) return <NewTripForm />;

  const header = <SyncStatusHeader title={t('editor.editTrip')} leading="close" />;
  return (
    <TripPlanBoundary tripId={tripId} header={header} skeleton={<FormSkeleton />}>
      {({ snapshot }) => <EditTripForm snapshot={snapshot} header={header} />}
    </TripPlanBoundary>
  );
}
