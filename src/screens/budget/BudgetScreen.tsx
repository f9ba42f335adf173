import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core/IconButton';
import { Screen } from '@/components/layout/Screen';
import { useTripId } from '@/navigation/TripIdContext';
import type { TripTabProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { BudgetList } from './BudgetList';
import { BudgetSkeleton } from './BudgetSkeleton';

export function BudgetScreen({ navigation }: TripTabProps<'Budget'>): ReactElement {
  const { t } = useTranslation('budget');
  const tripId = useTripId();
  const addCost = (): void => navigation.navigate('CostLineEditor', { tripId });

  return (
    <TripPlanBoundary
      tripId={tripId}
      header={<SyncStatusHeader title={t('title')} />}
      skeleton={<BudgetSkeleton />}
    >
      {({ snapshot, timeline }) => (
        <Screen>
          <SyncStatusHeader
            title={t('title')}
            subtitle={snapshot.trip.title}
            actions={<IconButton icon="plus" label={t('addCost')} onPress={addCost} />}
          />
          <BudgetList timeline={timeline} onAddCost={addCost} />
        </Screen>
      )}
    </TripPlanBoundary>
  );
}
