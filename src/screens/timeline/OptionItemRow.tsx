import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { ItemIcon } from '@/components/core/ItemIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DoneToggle } from './rows/DoneToggle';
import { ItemCost } from './rows/ItemCost';
import { ItemMarks } from './rows/ItemMarks';
import { ItemMenuButton } from './rows/ItemMenuButton';
import { ItemTitle } from './rows/ItemTitle';
import { useItemTimeLabel } from './rows/useItemTimeLabel';
import type { MoveProps } from './SortableNodeList';
import type { TripFormat } from './types';

interface OptionItemRowProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  /** Omits the place and the photo and link counts. */
  isCompact?: boolean;
  /** Omits the title and cost, for the only item of an option that has the same name and so shows both. */
  isTitleHidden?: boolean;
  moveProps?: MoveProps;
  onPress?: () => void;
  onToggleDone?: () => void;
  onMenuPress?: () => void;
}

/** An item inside an option. Without handlers it is read-only. */
export function OptionItemRow({
  item,
  trip,
  overlappedItem,
  isCompact,
  isTitleHidden = false,
  moveProps,
  onPress,
  onToggleDone,
  onMenuPress,
}: OptionItemRowProps): ReactElement {
  const styles = useStyles();
  const timeLabel = useItemTimeLabel(item);
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        {onToggleDone ? <DoneToggle item={item} onToggle={onToggleDone} /> : <ItemIcon item={item} />}
      </View>
      <Container
        aria-label={isTitleHidden ? `${item.title}, ${timeLabel}` : undefined}
        onPress={onPress}
        style={styles.content}
        {...moveProps}
      >
        {!isTitleHidden && (
          <View style={styles.titleLine}>
            <ItemTitle item={item} weight="medium" style={styles.title} />
            <ItemCost costMinor={item.costMinor} currency={trip.currency} isMuted />
          </View>
        )}
        <View style={onMenuPress && styles.besideMenuButton}>
          <Text variant={isTitleHidden ? 'footnote' : 'caption'} color="textMuted" isTabular>
            {timeLabel}
          </Text>
          <ItemMarks item={item} trip={trip} overlappedItem={overlappedItem} isCompact={isCompact} />
        </View>
      </Container>
      {onMenuPress && (
        <ItemMenuButton
          item={item}
          onPress={onMenuPress}
          style={[styles.menuButton, !isTitleHidden && styles.menuButtonBelowCost]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  icon: { paddingTop: spacing.sm, paddingRight: 10 },
  content: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  besideMenuButton: { paddingRight: 20 },
  menuButton: { right: -10, bottom: spacing.xs },
  menuButtonBelowCost: { bottom: -6 },
}));
