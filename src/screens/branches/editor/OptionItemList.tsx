import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { findDay, toItemNode, type BranchOption } from '@/domain/timeline/nodes';
import type { ItemNode } from '@/domain/timeline/types';
import { OptionItemRow } from '@/screens/timeline/OptionItemRow';
import { ItemMenuSheet } from '@/screens/timeline/sheets/ItemMenuSheet';
import { SortableNodeList, type MoveProps } from '@/screens/timeline/SortableNodeList';
import { useMoveNode } from '@/screens/timeline/useMoveNode';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { BranchProps } from '../BranchBoundary';

/** An option's items, which a long press reorders. */
export function OptionItemList({ timeline, node, option }: BranchProps & BranchOption): ReactElement {
  const { trip } = timeline.snapshot;
  const navigation = useNavigation();
  const styles = useStyles();
  const moveNode = useMoveNode(timeline);
  const itemNodes = useMemo(() => option.items.map(toItemNode), [option.items]);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  const menuItem = option.items.find(({ id }) => id === menuItemId);

  function renderNode({ item }: ItemNode, { moveProps }: { moveProps: MoveProps }): ReactElement {
    return (
      <Sortable.Handle>
        <View style={styles.row}>
          <OptionItemRow
            item={item}
            optionItems={option.items}
            trip={trip}
            overlappedItem={findDay(timeline, node.branch.day)?.overlapByItemId[item.id]}
            moveProps={moveProps}
            onPress={() => navigation.navigate('ItemEditor', { tripId: trip.id, itemId: item.id })}
            onMenuPress={() => setMenuItemId(item.id)}
          />
        </View>
      </Sortable.Handle>
    );
  }

  return (
    <View style={styles.list}>
      <SortableNodeList nodes={itemNodes} renderNode={renderNode} onMove={moveNode} />
      {menuItem && <ItemMenuSheet timeline={timeline} item={menuItem} onClose={() => setMenuItemId(null)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  list: { paddingTop: spacing.xs },
  /** Opaque, so that a dragged row covers the rows below it. */
  row: { paddingVertical: spacing.xxs, borderRadius: radii.small, backgroundColor: colors.surface },
}));
