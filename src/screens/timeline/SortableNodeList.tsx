import { memoize } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps, ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { playLightHaptic, playSelectionHaptic } from '@/components/core/haptics';
import { IsGestureActiveContext } from '@/components/core/Touchable';
import { useGestureGuard } from '@/components/core/useGestureGuard';
import type { TimelineNode } from '@/domain/timeline/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { durationsMs } from '@/theme/metrics';

import { TimeConflictSheet } from './sheets/TimeConflictSheet';
import type { MoveNode, PendingMove } from './useMoveNode';

const LONG_PRESS_DELAY_MS = 350;

/** The screen reader actions that replace dragging. Spread them on the row's main control. */
export type MoveProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SortableNodeListProps<Node extends TimelineNode> {
  nodes: Node[];
  /** Must wrap the part of the row that starts a drag in `Sortable.Handle`. */
  renderNode: (node: Node, options: { moveProps: MoveProps }) => ReactElement;
  onMove: MoveNode;
  /** The container to scroll when a row is dragged to its edge. */
  scrollableRef?: AnimatedRef<ScrollView>;
}

/** Reorders rows by long press and drag, and asks what to do if a drop contradicts a row's time. */
export function SortableNodeList<Node extends TimelineNode>({
  nodes,
  renderNode,
  onMove,
  scrollableRef,
}: SortableNodeListProps<Node>): ReactElement {
  const { t } = useTranslation('timeline');
  const { isGestureActive, beginGesture, endGesture } = useGestureGuard();
  // The grid keeps the dropped order until its data changes, so Cancel needs data to change back from.
  const [pendingDrop, setPendingDrop] = useState<{ move: PendingMove; droppedNodes: Node[] } | null>(null);

  function moveNode(node: Node | undefined, toIndex: number, droppedNodes: Node[]): void {
    const move = node && onMove(node, toIndex);
    if (move) setPendingDrop({ move, droppedNodes });
  }

  const moveNodeByOffset = useStableCallback((index: number, offset: number) =>
    moveNode(nodes[index], index + offset, nodes),
  );
  const lastIndex = nodes.length - 1;
  // An index keeps its props, so that memoized rows skip an edit of another row.
  const getMoveProps = useMemo(
    () =>
      memoize((index: number): MoveProps => ({
        accessibilityActions: [
          ...(index > 0 ? [{ name: 'moveUp', label: t('move.up') }] : []),
          ...(index < lastIndex ? [{ name: 'moveDown', label: t('move.down') }] : []),
        ],
        onAccessibilityAction: ({ nativeEvent }) =>
          moveNodeByOffset(index, nativeEvent.actionName === 'moveUp' ? -1 : 1),
      })),
    [lastIndex, moveNodeByOffset, t],
  );

  return (
    <IsGestureActiveContext value={isGestureActive}>
      <Sortable.Grid
        data={pendingDrop?.droppedNodes ?? nodes}
        renderItem={({ item: node, index }) => renderNode(node, { moveProps: getMoveProps(index) })}
        scrollableRef={scrollableRef}
        customHandle
        // The default scales a row in and out, which would conflict with `FoldingRows`.
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        enableActiveItemSnap={false}
        reorderTriggerOrigin="touch"
        dragActivationDelay={LONG_PRESS_DELAY_MS}
        activationAnimationDuration={durationsMs.fast}
        dropAnimationDuration={durationsMs.normal}
        activeItemScale={1.03}
        inactiveItemOpacity={0.7}
        onDragStart={() => {
          beginGesture();
          playLightHaptic();
        }}
        onOrderChange={playSelectionHaptic}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          endGesture();
          if (toIndex !== fromIndex) moveNode(data[toIndex], toIndex, data);
        }}
      />
      {pendingDrop && <TimeConflictSheet move={pendingDrop.move} onClose={() => setPendingDrop(null)} />}
    </IsGestureActiveContext>
  );
}
