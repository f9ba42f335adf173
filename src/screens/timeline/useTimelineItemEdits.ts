import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { playLightHaptic } from '@/components/core/haptics';
import { addBackup } from '@/domain/branches/createBranches';
import { buildUpdateChanges } from '@/domain/changes/buildChanges';
import { deleteItems } from '@/domain/timeline/editItems';
import { moveItemIntoOption, moveItemOutOfOption } from '@/domain/timeline/moveNodes';
import type { BranchOption } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';
import { getOptionName } from '@/screens/branches/optionNames';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';

import { getDefaultBranchLabel } from './defaultBranchLabel';
import type { FocusTarget } from './types';

interface ItemEdits {
  toggleDone: (item: Item) => void;
  /** Returns the new, empty backup option. */
  addItemBackup: (item: Item) => FocusTarget;
  /** Returns the item's new location. */
  moveIntoOption: (item: Item, destination: BranchOption) => FocusTarget;
  moveOutOfOption: (item: Item) => void;
  deleteItem: (item: Item) => void;
}

/** Returns the edits of one item. Each shows a toast with Undo. */
export function useTimelineItemEdits(timeline: Timeline): ItemEdits {
  const { t } = useTranslation('timeline');
  const { createId } = useServices();
  const applyEdit = useUndoableEdit(timeline.snapshot.trip.id);

  return {
    toggleDone(item) {
      playLightHaptic();
      applyEdit(
        buildUpdateChanges('items', item, { done: !item.done }),
        t(item.done ? 'toasts.markedNotDone' : 'toasts.markedDone'),
      );
    },
    addItemBackup(item) {
      const { changes, branchId, emptyOptionId } = addBackup(
        timeline,
        item,
        getDefaultBranchLabel(item),
        createId,
      );
      applyEdit(changes, t('toasts.backupAdded'));
      return { date: item.day, nodeId: branchId, optionId: emptyOptionId };
    },
    moveIntoOption(item, { node, option }) {
      applyEdit(
        moveItemIntoOption(timeline, item, { node, option }),
        t('toasts.movedTo', { destination: getOptionName(option) }),
      );
      return { date: node.branch.day, nodeId: node.id, optionId: option.id };
    },
    moveOutOfOption(item) {
      applyEdit(moveItemOutOfOption(timeline, item), t('toasts.movedOutOfBranch'));
    },
    deleteItem(item) {
      applyEdit(deleteItems(timeline, [item]), t('toasts.deleted', { title: item.title }));
    },
  };
}
