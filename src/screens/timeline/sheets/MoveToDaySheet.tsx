import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTripDay } from '@/components/fields/formatTripDay';
import { TripDaySheet } from '@/components/fields/TripDaySheet';
import { moveNodeToDay } from '@/domain/timeline/moveNodes';
import { getNodeTitle } from '@/domain/timeline/nodes';
import type { Timeline, TimelineNode } from '@/domain/timeline/types';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

interface MoveToDaySheetProps {
  timeline: Timeline;
  node: TimelineNode;
  onClose: () => void;
}

export function MoveToDaySheet({ timeline, node, onClose }: MoveToDaySheetProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { trip } = timeline.snapshot;
  const applyEdit = useUndoableEdit(trip.id);
  return (
    <TripDaySheet
      title={t('move.toDay')}
      subtitle={getNodeTitle(node)}
      trip={trip}
      value={node.type === 'item' ? node.item.day : node.branch.day}
      onChange={(date) =>
        applyEdit(
          moveNodeToDay(timeline, node, date),
          t('toasts.movedTo', { destination: formatTripDay(date, trip) }),
        )
      }
      onClose={onClose}
    />
  );
}
