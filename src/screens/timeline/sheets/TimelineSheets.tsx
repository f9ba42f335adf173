import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/feedback/ActionSheet';
import { getDayNumber } from '@/domain/time/calendarDates';
import { formatDate } from '@/domain/time/formatDates';
import { findBranch } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import { AddAlternativesSheet } from '@/screens/ai/alternative/AddAlternativesSheet';
import { AddDecisionSheet } from '@/screens/branches/AddDecisionSheet';
import { SwitchPlanSheet } from '@/screens/branches/SwitchPlanSheet';
import { TripMenuSheet } from '@/screens/trip/TripMenuSheet';

import { getDayTitle } from '../dayLabels';
import type { DispatchCommand, FocusTarget, TimelineSheet } from '../types';
import { BranchMenuSheet } from './BranchMenuSheet';
import { ItemMenuSheet } from './ItemMenuSheet';

interface TimelineSheetsProps {
  sheet: TimelineSheet;
  timeline: Timeline;
  dispatch: DispatchCommand;
  onFocus: (target: FocusTarget) => void;
  onClose: () => void;
}

/** Renders the open sheet, or nothing if another member has deleted its record. */
export function TimelineSheets({
  sheet,
  timeline,
  dispatch,
  onFocus,
  onClose,
}: TimelineSheetsProps): ReactNode {
  const { t } = useTranslation('timeline');

  switch (sheet.type) {
    case 'tripMenu':
      return (
        <TripMenuSheet
          timeline={timeline}
          onOpenSheet={(type) => dispatch({ type: 'openSheet', sheet: { type, date: sheet.date } })}
          onClose={onClose}
        />
      );
    case 'add': {
      const { date } = sheet;
      const dayTitle = getDayTitle({ date, dayNumber: getDayNumber(date, timeline.snapshot.trip) });
      return (
        <ActionSheet
          isVisible
          title={t('add.title', { day: dayTitle })}
          subtitle={formatDate(date, 'long')}
          actions={[
            {
              icon: 'map-marker-plus-outline',
              label: t('add.item'),
              description: t('add.itemDescription'),
              onPress: () => dispatch({ type: 'addItem', date }),
            },
            {
              icon: 'source-branch',
              label: t('add.decision'),
              description: t('add.decisionDescription'),
              onPress: () => dispatch({ type: 'openSheet', sheet: { type: 'addDecision', date } }),
            },
          ]}
          onClose={onClose}
        />
      );
    }
    case 'addDecision':
      return <AddDecisionSheet timeline={timeline} day={sheet.date} onAdded={onFocus} onClose={onClose} />;
    case 'switchPlan':
      return <SwitchPlanSheet timeline={timeline} day={sheet.date} onClose={onClose} />;
    case 'addAlternatives':
      return <AddAlternativesSheet timeline={timeline} day={sheet.date} onClose={onClose} />;
    case 'itemMenu': {
      const item = timeline.snapshot.items.find(({ id }) => id === sheet.itemId);
      return item && <ItemMenuSheet timeline={timeline} item={item} onFocus={onFocus} onClose={onClose} />;
    }
    case 'branchMenu': {
      const node = findBranch(timeline, sheet.branchId);
      return (
        node && <BranchMenuSheet timeline={timeline} node={node} dispatch={dispatch} onClose={onClose} />
      );
    }
  }
}
