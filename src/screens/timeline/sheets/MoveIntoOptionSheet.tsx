import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Item } from '@/api/types';
import { ListRow } from '@/components/core/ListRow';
import { OptionLetter } from '@/components/core/OptionLetter';
import { Sheet } from '@/components/feedback/Sheet';
import { formatTripDay } from '@/components/fields/formatTripDay';
import { useScrollContentStyles } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { isNamedAfterOnlyItem, type BranchOption } from '@/domain/timeline/nodes';
import type { BranchNode, Timeline } from '@/domain/timeline/types';
import { OptionCost } from '@/screens/branches/OptionCost';
import { getOptionName } from '@/screens/branches/optionNames';
import { spacing } from '@/theme/metrics';

const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

interface MoveIntoOptionSheetProps {
  timeline: Timeline;
  item: Item;
  onSelect: (destination: BranchOption) => void;
  onClose: () => void;
}

export function MoveIntoOptionSheet({
  timeline,
  item,
  onSelect,
  onClose,
}: MoveIntoOptionSheetProps): ReactElement {
  const { t } = useTranslation('timeline');
  const { trip } = timeline.snapshot;
  const styles = useScrollContentStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.gutter;
  const [sameDayBranches, otherBranches] = partition(
    timeline.branches,
    (node) => node.branch.day === item.day,
  );

  function renderBranch(node: BranchNode): ReactElement {
    return (
      <Section key={node.id} title={`${node.branch.label} · ${formatTripDay(node.branch.day, trip)}`}>
        <View>
          {node.options.map((option) => (
            <ListRow
              key={option.id}
              aria-label={getOptionName(option)}
              title={getOptionName(option)}
              subtitle={
                isNamedAfterOnlyItem(option) ? undefined : option.items.map(({ title }) => title).join(' · ')
              }
              leading={<OptionLetter letter={option.letter} isChosen={option === node.chosenOption} />}
              value={<OptionCost option={option} currency={trip.currency} />}
              isPadded={false}
              isDisabled={option.id === item.optionId}
              onPress={() => {
                onClose();
                onSelect({ node, option });
              }}
            />
          ))}
        </View>
      </Section>
    );
  }

  const branches = [...sameDayBranches, ...otherBranches];
  const isVirtualized = timeline.snapshot.options.length > MAX_UNVIRTUALIZED_OPTION_COUNT;
  return (
    <Sheet
      isVisible
      isFullHeight={isVirtualized}
      title={t('move.intoOption')}
      subtitle={item.title}
      onClose={onClose}
    >
      {isVirtualized ? (
        <FlatList
          data={branches}
          renderItem={({ item: node }) => renderBranch(node)}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      ) : (
        branches.map(renderBranch)
      )}
    </Sheet>
  );
}
