import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { Card } from '@/components/core/Card';
import { Touchable } from '@/components/core/Touchable';

import type { MoveProps } from '../SortableNodeList';
import type { DispatchCommand, TripFormat } from '../types';
import { DoneToggle } from './DoneToggle';
import { ItemMenuButton } from './ItemMenuButton';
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

export function ItemRow({
  item,
  trip,
  overlappedItem,
  isFocused,
  moveProps,
  dispatch,
}: ItemRowProps): ReactElement {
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
        <ItemMenuButton
          item={item}
          onPress={() => dispatch({ type: 'openSheet', sheet: { type: 'itemMenu', itemId: item.id } })}
          style={styles.menuButton}
        />
      </Card>
    </RailRow>
  );
}

const styles = StyleSheet.create({ menuButton: { right: 4, bottom: 1 } });
