import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import { isNamedAfterOnlyItem } from '@/domain/timeline/nodes';
import type { BranchNode, TimelineDay } from '@/domain/timeline/types';
import { getOptionName } from '@/screens/branches/optionNames';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { OptionItemRow } from '../OptionItemRow';
import type { DispatchCommand, TimelineTrip } from '../types';
import { EmptyOption } from './EmptyOption';
import { OptionFooter } from './OptionFooter';
import { OptionHeader } from './OptionHeader';

const MIN_VISIBLE_ITEM_COUNT = 3;

interface OptionCardProps {
  node: BranchNode;
  option: OptionSummary;
  trip: TimelineTrip;
  overlapByItemId: TimelineDay['overlapByItemId'];
  dispatch?: DispatchCommand;
}

export function OptionCard({ node, option, trip, overlapByItemId, dispatch }: OptionCardProps): ReactElement {
  const { t } = useTranslation(['timeline', 'branches']);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  // All options share one height, so a long alternative is truncated to the length of the chosen one.
  const maxItemCount = Math.max(MIN_VISIBLE_ITEM_COUNT, node.chosenOption?.items.length ?? 0);
  const isTruncated = !isExpanded && option.items.length > maxItemCount;
  const visibleItems = isTruncated ? option.items.slice(0, maxItemCount - 1) : option.items;
  const hasSpareRow =
    !option.isEmpty &&
    option.items.length < maxItemCount &&
    node.options.some(({ items }) => items.length > option.items.length);
  const addItem =
    dispatch && (() => dispatch({ type: 'addItem', date: node.branch.day, optionId: option.id }));

  return (
    <Card
      role="group"
      aria-label={t('option.label', { letter: option.letter })}
      isSelected={option.isChosen}
      isPadded={false}
      style={styles.card}
    >
      <OptionHeader option={option} />
      <View style={styles.items}>
        {visibleItems.map((item) => (
          <OptionItemRow
            key={item.id}
            item={item}
            optionItems={option.items}
            trip={trip}
            overlappedItem={overlapByItemId[item.id]}
            isCompact
            isTitleHidden={isNamedAfterOnlyItem(option)}
            onPress={dispatch && (() => dispatch({ type: 'editItem', item }))}
            onToggleDone={
              dispatch && option.isChosen ? () => dispatch({ type: 'toggleDone', item }) : undefined
            }
            onMenuPress={
              dispatch &&
              (() => dispatch({ type: 'openSheet', sheet: { type: 'itemMenu', itemId: item.id } }))
            }
          />
        ))}
        {isTruncated && (
          <Button
            variant="text"
            size="small"
            icon="chevron-down"
            label={t('option.showMore', { count: option.items.length - visibleItems.length })}
            onPress={() => setIsExpanded(true)}
            style={styles.rowButton}
          />
        )}
        {option.isEmpty && <EmptyOption onAdd={addItem} />}
        {addItem && hasSpareRow && (
          <Button
            variant="text"
            size="small"
            icon="plus"
            label={t('option.addItem')}
            aria-label={t('branches:editor.addItemTo', { name: getOptionName(option) })}
            onPress={addItem}
            style={styles.addButton}
          />
        )}
      </View>
      <Divider />
      <OptionFooter node={node} option={option} trip={trip} dispatch={dispatch} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: 10 },
  items: { flexGrow: 1, paddingVertical: spacing.xs },
  addButton: {
    flexGrow: 1,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
  },
  rowButton: { alignSelf: 'flex-start', gap: spacing.lg, paddingHorizontal: 6 },
}));
