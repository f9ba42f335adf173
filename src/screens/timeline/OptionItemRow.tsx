import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { ItemIcon } from '@/components/core/ItemIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import { useMoneyFormatter } from '@/hooks/useMoneyFormatter';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DoneToggle } from './rows/DoneToggle';
import { ItemCost } from './rows/ItemCost';
import { ItemMarks } from './rows/ItemMarks';
import { ItemMenuButton } from './rows/ItemMenuButton';
import { ItemTitle } from './rows/ItemTitle';
import { useItemTimeLabel } from './rows/useItemTimeLabel';
import type { MoveProps } from './SortableNodeList';
import type { TripFormat } from './types';

const MAX_INLINE_COST_LENGTH = 12;
const NARROW_MAX_INLINE_COST_LENGTH = 8;

interface OptionItemRowProps {
  item: Item;
  /** All items of the option, whose rows share one layout. */
  optionItems: Item[];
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

/** Returns whether a cost in `items` would leave too little room for the title beside it. */
function useIsCostStacked(items: Item[], currency: string): boolean {
  const { formatAmount } = useMoneyFormatter(currency);
  const maxLength = useIsNarrowScreen() ? NARROW_MAX_INLINE_COST_LENGTH : MAX_INLINE_COST_LENGTH;
  const maxCostMinor = Math.max(...items.map(({ costMinor }) => costMinor ?? 0));
  return useHasLargeText() || formatAmount(maxCostMinor).length > maxLength;
}

/** An item inside an option. Without handlers it is read-only. */
export function OptionItemRow({
  item,
  optionItems,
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
  const isNarrowScreen = useIsNarrowScreen();
  const timeLabel = useItemTimeLabel(item);
  const isCostStacked = useIsCostStacked(optionItems, trip.currency);
  const cost = <ItemCost costMinor={item.costMinor} currency={trip.currency} isMuted />;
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
            <ItemTitle
              item={item}
              weight="medium"
              numberOfLines={isNarrowScreen ? 3 : 2}
              style={styles.title}
            />
            {!isCostStacked && cost}
          </View>
        )}
        <View style={onMenuPress && styles.besideMenuButton}>
          <Text
            variant={isTitleHidden ? 'footnote' : 'caption'}
            color={isTitleHidden ? 'text' : 'textMuted'}
            isTabular
          >
            {timeLabel}
          </Text>
          <ItemMarks item={item} trip={trip} overlappedItem={overlappedItem} isCompact={isCompact} />
          {!isTitleHidden && isCostStacked && cost}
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
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  besideMenuButton: { paddingRight: 20 },
  menuButton: { right: -10, bottom: spacing.xs },
  menuButtonBelowCost: { bottom: -6 },
}));
