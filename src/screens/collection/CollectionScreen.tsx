import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonBlock, SkeletonRows } from '@/components/feedback/Skeleton';
import { Columns } from '@/components/layout/Columns';
import { useTripId } from '@/navigation/TripIdContext';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';
import { radii, sizes } from '@/theme/metrics';

import { CollectionView } from './CollectionView';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={sizes.control} radius={radii.control} />
    <Columns>
      {range(4).map((index) => (
        <SkeletonBlock key={index} height={36} radius={radii.pill} />
      ))}
    </Columns>
    <SkeletonBlock height={60} radius={radii.card} />
    <SkeletonRows />
  </Skeleton>
);

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation('collection');
  const tripId = useTripId();

  return (
    <TripPlanBoundary tripId={tripId} header={<SyncStatusHeader title={t('title')} />} skeleton={skeleton}>
      {({ timeline }) => <CollectionView timeline={timeline} />}
    </TripPlanBoundary>
  );
}
