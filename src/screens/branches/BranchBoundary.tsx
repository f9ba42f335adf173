import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { findBranch } from '@/domain/timeline/nodes';
import type { BranchNode, Timeline } from '@/domain/timeline/types';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { useCloseBranchScreens } from './useCloseBranchScreens';

export interface BranchProps {
  timeline: Timeline;
  node: BranchNode;
}

interface BranchBoundaryProps {
  tripId: string;
  branchId: string;
  /** Shown only while the branch is not available. */
  header: ReactNode;
  skeleton?: ReactNode;
  children: (branch: BranchProps) => ReactNode;
}

/** Extends `TripPlanBoundary` with the state in which the branch has been deleted. */
export function BranchBoundary({ branchId, children, ...boundaryProps }: BranchBoundaryProps): ReactElement {
  const { t } = useTranslation('branches');
  const closeBranchScreens = useCloseBranchScreens();
  return (
    <TripPlanBoundary {...boundaryProps}>
      {({ timeline }) => {
        const node = findBranch(timeline, branchId);
        if (node) return children({ timeline, node });
        return (
          <Screen>
            {boundaryProps.header}
            <EmptyState illustration="decisions" title={t('deleted.title')} message={t('deleted.message')}>
              <Button label={t('deleted.back')} onPress={closeBranchScreens} />
            </EmptyState>
          </Screen>
        );
      }}
    </TripPlanBoundary>
  );
}
