import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Text } from '@/components/core/Text';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { useIsNarrowScreen } from '@/components/layout/useIsNarrowScreen';
import type { OptionSummary } from '@/domain/branches/optionSummary';
import type { BranchNode, TimelineDay } from '@/domain/timeline/types';
import { getOptionName } from '@/screens/branches/optionNames';
import { OptionTagBadge } from '@/screens/branches/OptionTagBadge';
import { VoteControl } from '@/screens/branches/VoteControl';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { OptionItemRow } from '../OptionItemRow';
import type { DispatchCommand, TimelineTrip } from '../types';
import { EmptyOption } from './EmptyOption';
import { OptionFooter } from './OptionFooter';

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
  const hasLargeText = useHasLargeText();
  const isNarrowScreen = useIsNarrowScreen();
  const [isExpanded, setIsExpanded] = useState(false);

  // All options share one height, so a long alternative is cut to the length of the chosen one.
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
      <View style={[styles.header, hasLargeText && styles.wrappingHeader]}>
        <OptionLetter letter={option.letter} isChosen={option.isChosen} />
        <Text weight="semibold" numberOfLines={2} style={[styles.name, hasLargeText && styles.wideName]}>
          {getOptionName(option)}
        </Text>
        {option.isChosen && (
          <Badge tone="solid" icon={isNarrowScreen ? undefined : 'check'} label={t('option.chosen')} />
        )}
        {!option.isChosen && option.isCheapest && <Badge tone="success" label={t('option.cheapest')} />}
      </View>

      <View style={styles.items}>
        {visibleItems.map((item) => (
          <OptionItemRow
            key={item.id}
            item={item}
            trip={trip}
            overlappedItem={overlapByItemId[item.id]}
            isCompact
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

      <View style={styles.facts}>
        <View style={styles.badges}>
          <OptionTagBadge option={option} />
          {option.missingCount > 0 && (
            <Badge tone="warning" label={t('option.missing', { count: option.missingCount })} />
          )}
        </View>
        {dispatch && trip.isShared && <VoteControl node={node} option={option} />}
      </View>
      <Divider />
      <OptionFooter node={node} option={option} currency={trip.currency} dispatch={dispatch} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { flexGrow: 1, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrappingHeader: { flexWrap: 'wrap' },
  name: { flex: 1 },
  wideName: { minWidth: '70%' },
  items: { flexGrow: 1, paddingTop: spacing.xs },
  addButton: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs },
  facts: { flexDirection: 'row', alignItems: 'center', paddingBottom: 6 },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
