import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { Touchable } from '@/components/core/Touchable';

import type { MoveProps } from '../SortableNodeList';
import type { DispatchCommand, TripFormat } from '../types';
import { DoneToggle } from './DoneToggle';
import { ItemSummary } from './ItemSummary';
import { RAIL_ICON_SIZE, RailRow } from './Rail';

interface ItemRowProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  isFocused: boolean;
  moveProps: MoveProps;
  dispatch: DispatchCommand;
}

export const ItemRow = memo(function ItemRow({
  item,
  trip,
  overlappedItem,
  isFocused,
  moveProps,
  dispatch,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  return (
    <RailRow
      icon={
        <DoneToggle
          item={item}
          size={RAIL_ICON_SIZE}
          shape="circle"
          onToggle={() => dispatch({ type: 'toggleDone', item })}
        />
      }
    >
      <Card isPadded={false} isSelected={isFocused}>
        <Touchable onPress={() => dispatch({ type: 'editItem', item })} {...moveProps}>
          <ItemSummary item={item} trip={trip} overlappedItem={overlappedItem} hasMenuButton />
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={t('actionsFor', { title: item.title })}
          variant="plain"
          size="small"
          onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'itemMenu', itemId: item.id } })}
          style={styles.menuButton}
        />
      </Card>
    </RailRow>
  );
});

const styles = StyleSheet.create({ menuButton: { position: 'absolute', right: 4, bottom: 1 } });
