import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Item } from '@/api/types';
import { Card } from '@/components/core/Card';
import { CheckMark } from '@/components/core/CheckMark';
import { ItemIcon } from '@/components/core/ItemIcon';

import { ItemSummary } from '../rows/ItemSummary';
import { RAIL_ICON_SIZE, RailRow } from '../rows/Rail';
import type { TripFormat } from '../types';

interface SelectableItemRowProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  isSelected: boolean;
  onToggle?: () => void;
}

export function SelectableItemRow({
  item,
  trip,
  overlappedItem,
  isSelected,
  onToggle,
}: SelectableItemRowProps): ReactElement {
  return (
    <RailRow icon={<ItemIcon item={item} size={RAIL_ICON_SIZE} shape="circle" />}>
      <Card
        role="checkbox"
        aria-label={item.title}
        aria-checked={isSelected}
        isSelected={isSelected}
        isPadded={false}
        onPress={onToggle}
        style={styles.card}
      >
        <ItemSummary item={item} trip={trip} overlappedItem={overlappedItem} />
        <CheckMark isChecked={isSelected} />
      </Card>
    </RailRow>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 } });
