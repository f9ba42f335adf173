import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormSkeleton } from '@/components/fields/FormSkeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { Timeline } from '@/domain/timeline/types';
import type { RootScreenProps, RootStackParamList } from '@/navigation/types';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { ItemEditor } from './ItemEditor';

export function ItemEditorScreen({ route: { params } }: RootScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation('items');
  const header = <ScreenHeader title={t('itemId' in params ? 'editPlan' : 'newPlan')} leading="close" />;
  return (
    <TripPlanBoundary tripId={params.tripId} header={header} skeleton={<FormSkeleton />}>
      {({ timeline }) =>
        'itemId' in params ? (
          <ExistingItemEditor timeline={timeline} params={params} header={header} />
        ) : (
          <ItemEditor
            timeline={timeline}
            params={params}
            openedItem={null}
            day={params.day}
            optionId={params.optionId ?? null}
          />
        )
      }
    </TripPlanBoundary>
  );
}

interface ExistingItemEditorProps {
  timeline: Timeline;
  params: RootStackParamList['ItemEditor'] & { itemId: string };
  header: ReactElement;
}

function ExistingItemEditor({ timeline, params, header }: ExistingItemEditorProps): ReactElement {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const [item] = useState(() => timeline.snapshot.items.find(({ id }) => id === params.itemId));

  if (item)
    return (
      <ItemEditor
        timeline={timeline}
        params={params}
        openedItem={item}
        day={item.day}
        optionId={item.optionId}
      />
    );
  return (
    <Screen>
      {header}
      <EmptyState illustration="timeline" title={t('missing.title')} message={t('missing.message')}>
        <Button label={t('common:back')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
