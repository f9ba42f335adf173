import { useNavigation } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { ActionSheet, type SheetAction } from '@/components/feedback/ActionSheet';
import { findOption, toItemNode } from '@/domain/timeline/nodes';
import type { Timeline } from '@/domain/timeline/types';

import type { FocusTarget } from '../types';
import { useCopyReservationCode } from '../useCopyReservationCode';
import { useTimelineItemEdits } from '../useTimelineItemEdits';
import { MoveIntoOptionSheet } from './MoveIntoOptionSheet';
import { MoveToDaySheet } from './MoveToDaySheet';

interface ItemMenuSheetProps {
  timeline: Timeline;
  item: Item;
  /** Receives the option that an action created or moved `item` into. */
  onFocus?: (target: FocusTarget) => void;
  onClose: () => void;
}

export function ItemMenuSheet({ timeline, item, onFocus = noop, onClose }: ItemMenuSheetProps): ReactElement {
  const { t } = useTranslation('timeline');
  const navigation = useNavigation();
  const edits = useTimelineItemEdits(timeline);
  const copyReservationCode = useCopyReservationCode();
  const [submenu, setSubmenu] = useState<'day' | 'option' | null>(null);

  if (submenu === 'day')
    return <MoveToDaySheet timeline={timeline} node={toItemNode(item)} onClose={onClose} />;
  if (submenu === 'option') {
    return (
      <MoveIntoOptionSheet
        timeline={timeline}
        item={item}
        onSelect={(destination) => onFocus(edits.moveIntoOption(item, destination))}
        onClose={onClose}
      />
    );
  }

  const isInOption = findOption(timeline, item.optionId) !== undefined;
  const reservationCode = item.reservationCode ?? '';
  const actions: SheetAction[] = [
    {
      icon: 'pencil-outline',
      label: t('itemMenu.edit'),
      onPress: () => navigation.navigate('ItemEditor', { tripId: item.tripId, itemId: item.id }),
    },
    {
      icon: 'source-branch-plus',
      label: t('itemMenu.addBackup'),
      description: t('itemMenu.addBackupDescription'),
      isHidden: isInOption,
      onPress: () => onFocus(edits.addItemBackup(item)),
    },
    {
      icon: 'check',
      label: t(item.done ? 'itemMenu.markNotDone' : 'itemMenu.markDone'),
      onPress: () => edits.toggleDone(item),
    },
    {
      icon: 'content-copy',
      label: t('itemMenu.copyCode'),
      description: reservationCode,
      isHidden: reservationCode === '',
      onPress: () => void copyReservationCode(reservationCode),
    },
    {
      icon: 'calendar-arrow-right',
      label: t('move.toDay'),
      isSubmenu: true,
      onPress: () => setSubmenu('day'),
    },
    {
      icon: 'import',
      label: t(isInOption ? 'move.toOtherOption' : 'move.intoOption'),
      isSubmenu: true,
      isHidden: timeline.snapshot.options.every(({ id }) => id === item.optionId),
      onPress: () => setSubmenu('option'),
    },
    {
      icon: 'export',
      label: t('move.outOfOption'),
      isHidden: !isInOption,
      onPress: () => edits.moveOutOfOption(item),
    },
    {
      icon: 'trash-can-outline',
      label: t('itemMenu.delete'),
      isDestructive: true,
      onPress: () => edits.deleteItem(item),
    },
  ];
  return <ActionSheet isVisible title={item.title} actions={actions} onClose={onClose} />;
}
