import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { useState } from 'react';

import type { Timeline } from '@/domain/timeline/types';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useChooseOption } from '@/screens/branches/useChooseOption';

import type { DispatchCommand, ItemSelection, TimelineCommand, TimelineSheet } from './types';
import { useTimelineItemEdits } from './useTimelineItemEdits';

interface TimelineCommands {
  /** Has a constant identity, so it renders no day again. */
  dispatch: DispatchCommand;
  sheet: TimelineSheet | null;
  closeSheet: () => void;
  /** Null outside selection mode. */
  selection: ItemSelection | null;
  endSelection: () => void;
}

export function useTimelineCommands(timeline: Timeline): TimelineCommands {
  const tripId = timeline.snapshot.trip.id;
  const navigation = useNavigation();
  const { chooseOption, decideLater } = useChooseOption(tripId);
  const { toggleDone } = useTimelineItemEdits(timeline);
  const [sheet, setSheet] = useState<TimelineSheet | null>(null);
  const [selection, setSelection] = useState<ItemSelection | null>(null);

  const dispatch = useStableCallback((command: TimelineCommand): void => {
    switch (command.type) {
      case 'openSheet':
        return setSheet(command.sheet);
      case 'addItem':
        return navigation.navigate('ItemEditor', { tripId, day: command.date, optionId: command.optionId });
      case 'editItem':
        return navigation.navigate('ItemEditor', { tripId, itemId: command.item.id });
      case 'toggleDone':
        return toggleDone(command.item);
      case 'startSelection':
        return setSelection({ date: command.date, itemIds: [] });
      case 'toggleSelected':
        return setSelection(
          (current) => current && { ...current, itemIds: xor(current.itemIds, [command.item.id]) },
        );
      case 'editBranch':
        return navigation.navigate('BranchEditor', { tripId, branchId: command.node.id });
      case 'compareOptions':
        return navigation.navigate('Compare', { tripId, branchId: command.node.id });
      case 'chooseOption':
        return chooseOption(command.choice);
      case 'decideLater':
        return decideLater(command.node);
    }
  });

  return {
    dispatch,
    sheet,
    closeSheet: () => setSheet(null),
    selection,
    endSelection: () => setSelection(null),
  };
}
