import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormSkeleton } from '@/components/fields/FormSkeleton';
import { Screen } from '@/components/layout/Screen';
import type { Timeline } from '@/domain/timeline/types';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { ItemEditor } from './ItemEditor';

export function ItemEditorScreen({ route: { params } }: RootScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation('items');
  const header = <SyncStatusHeader title={t('itemId' in params ? 'editPlan' : 'newPlan')} leading="close" />;
  return (
    <TripPlanBoundary tripId={params.tripId} header={header} skeleton={<FormSkeleton />}>
      {({ timeline }) =>
        'itemId' in params ? (
          <ExistingItemEditor timeline={timeline} itemId={params.itemId} />
        ) : (
          <ItemEditor
            timeline={timeline}
            openedItem={null}
            day={params.day}
            optionId={params.optionId ?? null}
          />
        )
      }
    </TripPlanBoundary>
  );
}

function ExistingItemEditor({ timeline, itemId }: { timeline: Timeline; itemId: string }): ReactElement {
  const { t } = useTranslation('items');
  const navigation = useNavigation();
  const [item] = useState(() => timeline.snapshot.items.find(({ id }) => id === itemId));

  if (item) {
    return <ItemEditor timeline={timeline} openedItem={item} day={item.day} optionId={item.optionId} />;
  }
  return (
    <Screen>
      <SyncStatusHeader title={t('editPlan')} leading="close" />
      <EmptyState illustration="timeline" title={t('deleted.title')} message={t('deleted.message')}>
        <Button label={t('deleted.back')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
