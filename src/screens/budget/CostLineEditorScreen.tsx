import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSkeleton } from '@/components/fields/FormSkeleton';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { CostLineEditor } from './CostLineEditor';

export function CostLineEditorScreen({ route }: RootScreenProps<'CostLineEditor'>): ReactElement {
  const { t } = useTranslation('budget');
  const { tripId, costLineId } = route.params;
  const title = t(costLineId ? 'editor.editTitle' : 'editor.newTitle');

  return (
    <TripPlanBoundary
      tripId={tripId}
      header={<SyncStatusHeader title={title} leading="close" />}
      skeleton={<FormSkeleton fieldCount={3} />}
    >
      {({ snapshot }) => (
        <CostLineEditor
          title={title}
          trip={snapshot.trip}
          initialCostLine={snapshot.costLines.find(({ id }) => id === costLineId)}
        />
      )}
    </TripPlanBoundary>
  );
}
