import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core/Button';
import { IconButton } from '@/components/core/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { isDateInRange } from '@/domain/time/calendarDates';
import type { Timeline } from '@/domain/timeline/types';
import { useToday } from '@/hooks/useClock';
import type { RootScreenProps } from '@/navigation/types';
import { SyncStatusHeader } from '@/screens/sync/SyncStatusHeader';
import { TripPlanBoundary } from '@/screens/trip/TripPlanBoundary';

import { AddDecisionSheet } from './AddDecisionSheet';
import { DecisionList } from './decisions/DecisionList';
import { SwitchPlanSheet } from './SwitchPlanSheet';

export function DecisionsScreen({ route }: RootScreenProps<'Decisions'>): ReactElement {
  const { t } = useTranslation('branches');
  return (
    <TripPlanBoundary tripId={route.params.tripId} header={<SyncStatusHeader title={t('decisions.title')} />}>
      {({ timeline }) => <Decisions timeline={timeline} />}
    </TripPlanBoundary>
  );
}

function Decisions({ timeline }: { timeline: Timeline }): ReactElement {
  const { t } = useTranslation('branches');
  const { trip } = timeline.snapshot;
  const navigation = useNavigation();
  const today = useToday(trip.timeZone);
  const [sheet, setSheet] = useState<'addDecision' | 'switchPlan' | null>(null);
  const hasBranches = timeline.branches.length > 0;
  const sheetProps = {
    timeline,
    day: isDateInRange(today, trip) ? today : trip.startDate,
    onClose: () => setSheet(null),
  };
  const addButtonProps = {
    icon: 'plus',
    label: t('addDecision.title'),
    onPress: () => setSheet('addDecision'),
  } as const;

  return (
    <Screen>
      <SyncStatusHeader
        title={t('decisions.title')}
        subtitle={trip.title}
        actions={hasBranches && <IconButton {...addButtonProps} />}
      />
      {hasBranches ? (
        <>
          <DecisionList
            timeline={timeline}
            onOpen={(branchId) => navigation.navigate('Compare', { tripId: trip.id, branchId })}
          />
          <Footer>
            <Button
              variant="tinted"
              icon="swap-horizontal"
              label={t('switchPlan.title')}
              onPress={() => setSheet('switchPlan')}
            />
          </Footer>
        </>
      ) : (
        <EmptyState
          illustration="decisions"
          title={t('decisions.emptyTitle')}
          message={t('decisions.emptyMessage')}
        >
          <Button {...addButtonProps} />
        </EmptyState>
      )}
      {sheet === 'addDecision' && <AddDecisionSheet {...sheetProps} />}
      {sheet === 'switchPlan' && <SwitchPlanSheet initialScope="trip" {...sheetProps} />}
    </Screen>
  );
}
