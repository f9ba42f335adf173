import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Touchable } from '@/components/core/Touchable';
import { listCountedItems } from '@/domain/timeline/nodes';
import type { TimelineDay, TimelineNode } from '@/domain/timeline/types';
import { durationsMs } from '@/theme/metrics';

import { BranchCard } from './branch/BranchCard';
import { BranchHeader } from './branch/BranchHeader';
import { ItemRow } from './rows/ItemRow';
import { FoldingRows } from './selection/FoldingRows';
import type { MoveProps } from './SortableNodeList';
import type { DispatchCommand, FocusTarget, TimelineTrip } from './types';

interface NodeRowProps {
  node: TimelineNode;
  trip: TimelineTrip;
  overlapByItemId: TimelineDay['overlapByItemId'];
  /** Set only if it names this node. */
  focus: FocusTarget | null;
  moveProps: MoveProps;
  dispatch: DispatchCommand;
  revealRow: (row: View) => void;
}

/** A draggable item or branch. Every prop keeps its identity through an edit of another node. */
export const NodeRow = memo(function NodeRow({
  node,
  trip,
  overlapByItemId,
  focus,
  moveProps,
  dispatch,
  revealRow,
}: NodeRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const rowRef = useRef<View>(null);

  useEffect(() => {
    if (!focus) return;
    // A new row reaches its position only when the sortable list's layout transition ends.
    const timeoutId = setTimeout(() => rowRef.current && revealRow(rowRef.current), durationsMs.slow);
    return () => clearTimeout(timeoutId);
  }, [focus, revealRow]);

  return (
    <View ref={rowRef} collapsable={false}>
      {node.type === 'item' ? (
        <Sortable.Handle>
          <ItemRow
            item={node.item}
            trip={trip}
            overlappedItem={overlapByItemId[node.id]}
            isFocused={focus !== null}
            moveProps={moveProps}
            dispatch={dispatch}
          />
        </Sortable.Handle>
      ) : (
        <BranchCard
          node={node}
          trip={trip}
          overlapByItemId={overlapByItemId}
          focus={focus}
          dispatch={dispatch}
          header={
            <Sortable.Handle>
              <Touchable
                aria-label={t('actionsFor', { title: node.branch.label })}
                accessibilityHint={node.chosenOption ? undefined : t('branch.undecided')}
                onPress={() =>
                  dispatch({ type: 'openSheet', sheet: { type: 'branchMenu', branchId: node.id } })
                }
                hitSlop={2}
                {...moveProps}
              >
                <BranchHeader node={node} hasMenuIcon />
              </Touchable>
            </Sortable.Handle>
          }
        />
      )}
      {focus?.isNewBranch && <FoldingRows items={listCountedItems(node)} trip={trip} />}
    </View>
  );
});
