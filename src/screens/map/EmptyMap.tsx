import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import type { TripTabProps } from '@/navigation/types';
import { SyncBanner } from '@/screens/sync/SyncBanner';

export function EmptyMap({ trip, hasItems }: { trip: Trip; hasItems: boolean }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation<TripTabProps<'Map'>['navigation']>();
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={trip.title} />
      <SyncBanner />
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
