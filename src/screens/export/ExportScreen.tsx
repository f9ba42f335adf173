import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { getPaper } from '@/domain/export/paper';
import type { Timeline } from '@/domain/timeline/types';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { useServices } from '@/services/ServicesContext';
import { radii } from '@/theme/metrics';

import { ExportPreview } from './ExportPreview';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={150} radius={radii.cover} />
    <SkeletonRows />
  </Skeleton>
);

function hasContent({ days, snapshot }: Timeline): boolean {
  return snapshot.costLines.length > 0 || days.some((day) => day.nodes.length > 0);
}

export function ExportScreen({ route, navigation }: RootScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation('export');
  const { tripId } = route.params;
  const paper = getPaper(useServices().locale.regionCode);
  const header = <SyncStatusHeader title={t('title')} subtitle={t('subtitle', { paperName: paper.name })} />;

  return (
    <TripPlanBoundary tripId={tripId} header={header} skeleton={skeleton}>
      {({ timeline, snapshot }) => (
        <Screen>
          {header}
          {hasContent(timeline) ? (
            <ExportPreview timeline={timeline} />
          ) : (
            <EmptyState illustration="notes" title={t('empty.title')} message={t('empty.message')}>
              <Button
                icon="plus"
                label={t('empty.addPlan')}
                onPress={() => navigation.navigate('ItemEditor', { tripId, day: snapshot.trip.startDate })}
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </TripPlanBoundary>
  );
}
