import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import type { TripTabProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';

export function EmptyMap({ trip, hasItems }: { trip: Trip; hasItems: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation<TripTabProps<'Map'>['navigation']>();
  return (
    <Screen>
      <SyncStatusHeader title={t('title')} subtitle={trip.title} />
      <EmptyState illustration="map" title={t('empty.title')} message={t('empty.message')}>
        {hasItems ? (
          <Button label={t('empty.openTimeline')} onPress={() => navigation.navigate('Timeline')} />
        ) : (
          <Button
            icon="plus"
            label={t('empty.addPlan')}
            onPress={() => navigation.navigate('ItemEditor', { tripId: trip.id, day: trip.startDate })}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
