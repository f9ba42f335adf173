import { StackActions, useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { TripMembersContext } from '@/components/core/TripMembersContext';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Skeleton, SkeletonRows } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { useTripPlan, type TripPlanResult } from '@/state/tripPlan';

type ReadyTripPlan = Extract<TripPlanResult, { status: 'ready' }>;

const defaultSkeleton = (
  <Skeleton>
    <SkeletonRows />
  </Skeleton>
);

interface PausableContentProps {
  isPaused: boolean;
  renderContent: () => ReactNode;
}

/** Keeps its last output while `isPaused`, so that an edit does not recompute every tab that was ever opened. */
const PausableContent = memo(
  function PausableContent({ renderContent }: PausableContentProps): ReactNode {
    return renderContent();
  },
  (_previousProps, { isPaused }) => isPaused,
);

function useIsHiddenTab(): boolean {
  const route = useRoute();
  return useNavigationState(({ type, routes, index }) => type === 'tab' && routes[index]?.key !== route.key);
}

interface TripPlanBoundaryProps {
  tripId: string;
  /** Shown only while the plan is not available. */
  header: ReactNode;
  skeleton?: ReactNode;
  children: (plan: ReadyTripPlan) => ReactNode;
}

/** Renders `children` with the trip's plan, or else a loading, offline, error or trip-gone screen. */
export function TripPlanBoundary({
  tripId,
  header,
  skeleton = defaultSkeleton,
  children,
}: TripPlanBoundaryProps): ReactNode {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();
  const isHiddenTab = useIsHiddenTab();
  const plan = useTripPlan(tripId);
  if (plan.status === 'ready') {
    return (
      <TripMembersContext value={plan.snapshot.members}>
        <PausableContent isPaused={isHiddenTab} renderContent={() => children(plan)} />
      </TripMembersContext>
    );
  }

  return (
    // In a flattened view, a skeleton's negative zIndex would put it behind the background.
    <Screen collapsable={false}>
      {header}
      {plan.status === 'loading' && skeleton}
      {(plan.status === 'error' || plan.status === 'offline') && (
        <ErrorState isOffline={plan.status === 'offline'} onRetry={() => void plan.refresh()} />
      )}
      {plan.status === 'gone' && (
        <EmptyState illustration="map" title={t('tripGone.title')} message={t('tripGone.message')}>
          <Button
            label={t('tripGone.backToTrips')}
            onPress={() => navigation.dispatch(StackActions.popTo('Trips'))}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
