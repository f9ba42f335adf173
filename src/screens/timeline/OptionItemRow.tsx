import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { IconButton } from '@/components/core/IconButton';
import { KindIcon } from '@/components/core/KindIcon';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { DoneToggle } from './rows/DoneToggle';
import { ItemCost } from './rows/ItemCost';
import { ItemMarks } from './rows/ItemMarks';
import { useItemTimeLabel } from './rows/useItemTimeLabel';
import type { MoveProps } from './SortableNodeList';
import type { TripFormat } from './types';

interface OptionItemRowProps {
  item: Item;
  trip: TripFormat;
  overlappedItem?: Item;
  /** Omits the place and the photo and link counts. */
  isCompact?: boolean;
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
  moveProps,
  onPress,
  onToggleDone,
  onMenuPress,
}: OptionItemRowProps): ReactElement {
  const { t } = useTranslation('timeline');
  const styles = useStyles();
  const timeLabel = useItemTimeLabel(item);
  const Container = onPress ? Touchable : View;
  const cost = <ItemCost costMinor={item.costMinor} currency={trip.currency} isMuted />;

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        {onToggleDone ? <DoneToggle item={item} onToggle={onToggleDone} /> : <KindIcon kind={item.kind} />}
      </View>
      <Container onPress={onPress} style={styles.content} {...moveProps}>
        <View style={styles.line}>
          <Text
            weight="medium"
            color={item.done ? 'textMuted' : 'text'}
            numberOfLines={2}
            style={[styles.title, item.done && styles.done]}
          >
            {item.title}
          </Text>
          {timeLabel === null && cost}
        </View>
        {timeLabel !== null && (
          <View style={styles.line}>
            <Text variant="caption" color="textMuted" isTabular style={styles.time}>
              {timeLabel}
            </Text>
            {cost}
          </View>
        )}
        <ItemMarks item={item} trip={trip} overlappedItem={overlappedItem} isCompact={isCompact} />
      </Container>
      {onMenuPress && (
        <IconButton
          icon="dots-vertical"
          label={t('actionsFor', { title: item.title })}
          variant="plain"
          size="small"
          hitSlop={{ left: 8, right: 8 }}
          onPress={onMenuPress}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  icon: { paddingTop: spacing.sm, paddingRight: 10 },
  content: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  time: { flexGrow: 1, flexShrink: 1 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  done: { textDecorationLine: 'line-through' },
  menuButton: { width: 28, height: sizes.touchTarget, marginRight: -10 },
}));
