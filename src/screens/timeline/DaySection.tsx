import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/core/Button';
import type { TimelineDay, TimelineNode } from '@/domain/timeline/types';
import { AlternativesButton } from '@/screens/ai/alternative/AlternativesButton';

import { BranchCard } from './branch/BranchCard';
import { listContinuations } from './continuations';
import { getDayTitle } from './dayLabels';
import { NodeRow } from './NodeRow';
import { AddRow } from './rows/AddRow';
import { ContinuationRow } from './rows/ContinuationRow';
import { DayHeader } from './rows/DayHeader';
import { Rail } from './rows/Rail';
import { SelectableItemRow } from './selection/SelectableItemRow';
import { SortableNodeList, type MoveProps } from './SortableNodeList';
import type { DispatchCommand, FocusTarget, TimelineTrip } from './types';
import type { MoveNode } from './useMoveNode';

interface DaySectionProps {
  day: TimelineDay;
  trip: TimelineTrip;
  isToday: boolean;
  /** Null outside selection mode. */
  selectedItemIds: string[] | null;
  focus: FocusTarget | null;
  scrollViewRef: AnimatedRef<ScrollView>;
  dispatch: DispatchCommand;
  onMove: MoveNode;
  revealRow: (row: View) => void;
}

/** One day of the timeline. Every prop keeps its identity through an edit of another day. */
export const DaySection = memo(function DaySection({
  day,
  trip,
  isToday,
  selectedItemIds,
  focus,
  scrollViewRef,
  dispatch,
  onMove,
  revealRow,
}: DaySectionProps): ReactElement {
  const { t } = useTranslation('timeline');
  const isSelecting = selectedItemIds !== null;

  function renderNode(node: TimelineNode, { moveProps }: { moveProps: MoveProps }): ReactElement {
    if (!isSelecting) {
      return (
        <NodeRow
          node={node}
          trip={trip}
          overlapByItemId={day.overlapByItemId}
          focus={focus?.nodeId === node.id ? focus : null}
          moveProps={moveProps}
          dispatch={dispatch}
          revealRow={revealRow}
        />
      );
    }
    if (node.type === 'branch')
      return <BranchCard node={node} trip={trip} overlapByItemId={day.overlapByItemId} />;
    return (
      <SelectableItemRow
        item={node.item}
        trip={trip}
        overlappedItem={day.overlapByItemId[node.id]}
        isSelected={selectedItemIds.includes(node.id)}
        onToggle={() => dispatch({ type: 'toggleSelected', item: node.item })}
      />
    );
  }

  return (
    <View role="region" aria-label={getDayTitle(day)}>
      <DayHeader day={day} currency={trip.currency} isToday={isToday}>
        {!isSelecting && trip.createdByAi && day.nodes.length > 0 && (
          <AlternativesButton
            size="small"
            onPress={() =>
              dispatch({ type: 'openSheet', sheet: { type: 'addAlternatives', date: day.date } })
            }
          />
        )}
        {!isSelecting && day.nodes.some((node) => node.type === 'item') && (
          <Button
            variant="outlined"
            size="small"
            label={t('selection.start')}
            onPress={() => dispatch({ type: 'startSelection', date: day.date })}
          />
        )}
      </DayHeader>
      <Rail isNextRowSlim>
        {listContinuations(day).map((continuation) => (
          <ContinuationRow
            key={continuation.item.id}
            continuation={continuation}
            onPress={isSelecting ? undefined : () => dispatch({ type: 'editItem', item: continuation.item })}
          />
        ))}
        {day.nodes.length > 0 && (
          <SortableNodeList
            nodes={day.nodes}
            renderNode={renderNode}
            onMove={onMove}
            scrollableRef={scrollViewRef}
          />
        )}
      </Rail>
      <AddRow
        day={day}
        isDisabled={isSelecting}
        onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'add', date: day.date } })}
      />
    </View>
  );
});
