import { useTranslation } from 'react-i18next';

import type { RecordChange } from '@/domain/changes/types';
import { moveTimelineNode, type TimeConflict } from '@/domain/timeline/moveNodes';
import { getNodeTitle } from '@/domain/timeline/nodes';
import type { Timeline, TimelineNode } from '@/domain/timeline/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';

/** A move that waits for the user to resolve its time conflict. */
export interface PendingMove {
  node: TimelineNode;
  conflict: TimeConflict;
  applyChanges: (changes: RecordChange[]) => void;
}

/** Applies the move and returns null, unless it has a time conflict. */
export type MoveNode = (node: TimelineNode, toIndex: number) => PendingMove | null;

export function useMoveNode(timeline: Timeline): MoveNode {
  const { t } = useTranslation('timeline');
  const applyEdit = useUndoableEdit(timeline.snapshot.trip.id);

  return useStableCallback((node: TimelineNode, toIndex: number) => {
    function applyChanges(changes: RecordChange[]): void {
      applyEdit(changes, t('toasts.moved', { title: getNodeTitle(node) }));
    }
    const result = moveTimelineNode(timeline, node, toIndex);
    if (result.type === 'timeConflict') return { node, conflict: result, applyChanges };
    applyChanges(result.changes);
    return null;
  });
}
