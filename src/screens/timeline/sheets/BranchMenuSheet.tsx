import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import type { BranchNode, Timeline } from '@/domain/timeline/types';

import type { DispatchCommand } from '../types';
import { MoveToDaySheet } from './MoveToDaySheet';

interface BranchMenuSheetProps {
  timeline: Timeline;
  node: BranchNode;
  dispatch: DispatchCommand;
  onClose: () => void;
}

export function BranchMenuSheet({ timeline, node, dispatch, onClose }: BranchMenuSheetProps): ReactElement {
  const { t } = useTranslation('timeline');
  const [isPickingDay, setIsPickingDay] = useState(false);
  if (isPickingDay) return <MoveToDaySheet timeline={timeline} node={node} onClose={onClose} />;

  const actions: SheetAction[] = [
    {
      icon: 'compare-horizontal',
      label: t('branchMenu.compare'),
      isHidden: node.options.length === 1,
      onPress: () => dispatch({ type: 'compareOptions', node }),
    },
    {
      icon: 'pencil-outline',
      label: t('branchMenu.edit'),
      description: t('branchMenu.editDescription'),
      onPress: () => dispatch({ type: 'editBranch', node }),
    },
    {
      icon: 'clock-outline',
      label: t('option.decideLater'),
      description: t('branchMenu.decideLaterDescription'),
      isHidden: node.chosenOption === null,
      onPress: () => dispatch({ type: 'decideLater', node }),
    },
    {
      icon: 'calendar-arrow-right',
      label: t('move.toDay'),
      isSubmenu: true,
      onPress: () => setIsPickingDay(true),
    },
  ];
  return <ActionSheet isVisible title={node.branch.label} actions={actions} onClose={onClose} />;
}
