import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '@/api/types';
import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SyncBanner } from '@/screens/sync/SyncBanner';

export function EmptyMap({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={trip.title} />
      <SyncBanner />
      <EmptyState illustration="map" title={t('empty.title')} message={t('empty.message')}>
        <Button
          icon="plus"
          label={t('empty.addPlan')}
          onPress={() => navigation.navigate('ItemEditor', { tripId: trip.id, day: trip.startDate })}
        />
      </EmptyState>
    </Screen>
  );
}
