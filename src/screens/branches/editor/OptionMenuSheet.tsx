import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import {
  canAddOption,
  canDeleteOption,
  deleteOption,
  duplicateOption,
  moveOption,
} from '@/domain/branches/editOptions';
import { limits } from '@/domain/limits';
import { listSequence, type BranchOption } from '@/domain/timeline/nodes';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { useTimelineItemEdits } from '@/screens/timeline/useTimelineItemEdits';
import { useUndoableEdit } from '@/screens/trip/useUndoableEdit';
import { useServices } from '@/services/ServicesContext';
import { getItemStyle } from '@/theme/icons';

import { describeBookings } from '../bookedReminder';
import type { BranchProps } from '../BranchBoundary';
import { getOptionLimitNote } from '../optionLimitNote';
import { getOptionName } from '../optionNames';

interface OptionMenuSheetProps extends BranchProps, BranchOption {
  onEdit: () => void;
  onClose: () => void;
}

export function OptionMenuSheet({
  timeline,
  node,
  option,
  onEdit,
  onClose,
}: OptionMenuSheetProps): ReactElement {
  const { t } = useTranslation('branches');
  const { createId } = useServices();
  const applyEdit = useUndoableEdit(node.branch.tripId);
  const { moveIntoOption } = useTimelineItemEdits(timeline);
  const { formatItemTimes } = useTimeFormatter();
  const [isPickingItem, setIsPickingItem] = useState(false);

  const target = { node, option };
  const name = getOptionName(option);
  const index = node.options.indexOf(option);
  const mainLineNodes = listSequence(timeline, { day: node.branch.day, optionId: null });
  const itemActions = mainLineNodes
    .filter((sibling) => sibling.type === 'item')
    .map(({ item }) => ({
      ...getItemStyle(item),
      label: item.title,
      description: formatItemTimes(item) ?? undefined,
      onPress: () => moveIntoOption(item, target),
    }));

  function handleDuplicate(): void {
    const copyName = t('optionMenu.copyName', { name });
    const changes = duplicateOption(target, copyName.length > limits.titleLength ? name : copyName, createId);
    applyEdit(changes, t('toasts.optionDuplicated'));
  }

  function handleDelete(): void {
    applyEdit(deleteOption(timeline, target), t('toasts.deleted', { name }), describeBookings(option.items));
  }

  const optionActions: SheetAction[] = [
    { icon: 'pencil-outline', label: t('optionMenu.edit'), onPress: onEdit },
    {
      icon: 'import',
      label: t('optionMenu.moveItemHere'),
      isSubmenu: true,
      isHidden: itemActions.length === 0,
      onPress: () => setIsPickingItem(true),
    },
    {
      icon: 'content-copy',
      label: t('optionMenu.duplicate'),
      description: getOptionLimitNote(node),
      isDisabled: !canAddOption(node),
      onPress: handleDuplicate,
    },
    {
      icon: 'arrow-up',
      label: t('optionMenu.moveUp'),
      isHidden: index === 0,
      onPress: () => applyEdit(moveOption(target, index - 1), t('toasts.moved', { name })),
    },
    {
      icon: 'arrow-down',
      label: t('optionMenu.moveDown'),
      isHidden: index === node.options.length - 1,
      onPress: () => applyEdit(moveOption(target, index + 1), t('toasts.moved', { name })),
    },
    {
      icon: 'trash-can-outline',
      label: t('optionMenu.delete'),
      description: canDeleteOption(node) ? undefined : t('optionMenu.deleteDisabled'),
      isDestructive: true,
      isDisabled: !canDeleteOption(node),
      onPress: handleDelete,
    },
  ];

  return (
    <ActionSheet
      isVisible
      title={isPickingItem ? t('optionMenu.moveItemHere') : name}
      subtitle={isPickingItem ? name : undefined}
      actions={isPickingItem ? itemActions : optionActions}
      onClose={onClose}
    />
  );
}
