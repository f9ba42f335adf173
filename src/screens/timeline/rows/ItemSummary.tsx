import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Text } from '@/components/core/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';

import type { TripFormat } from '../types';
import { ItemCost } from './ItemCost';
import { ItemMarks } from './ItemMarks';
import { ItemTitle } from './ItemTitle';
import { useItemTimeLabel } from './useItemTimeLabel';

interface ItemSummaryProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  /** Leaves room for a button below the cost. */
  hasMenuButton?: boolean;
}

/** The content of an item's card. */
export function ItemSummary({
  item,
  trip,
  overlappedItem,
  hasMenuButton = false,
}: ItemSummaryProps): ReactElement {
  const styles = useStyles();
  const timeLabel = useItemTimeLabel(item);

  return (
    <View style={styles.summary}>
      <View style={styles.topLine}>
        <Text variant="label" color="textMuted" isTabular style={styles.time}>
          {timeLabel}
        </Text>
        <ItemCost costMinor={item.costMinor} currency={trip.currency} />
      </View>
      <View style={hasMenuButton && styles.besideMenuButton}>
        <ItemTitle item={item} variant="subheading" />
        <ItemMarks item={item} trip={trip} overlappedItem={overlappedItem} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  summary: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 14, paddingVertical: 10 },
  topLine: { flexDirection: 'row', gap: spacing.sm },
  time: { flex: 1 },
  besideMenuButton: { paddingRight: spacing.xl },
}));
