import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/core/Chip';
import { ChipRow } from '@/components/core/ChipRow';
import { IconButton } from '@/components/core/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Columns } from '@/components/layout/Columns';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { compareOptions } from '@/domain/branches/optionSummary';
import { getDayNumber } from '@/domain/time/calendarDates';
import type { RootScreenProps } from '@/navigation/types';
import { AddAlternativesSheet } from '@/screens/ai/alternative/AddAlternativesSheet';
import { AlternativesButton } from '@/screens/ai/alternative/AlternativesButton';
import { SyncBanner } from '@/screens/sync/SyncBanner';
import { getDayTitle } from '@/screens/timeline/dayLabels';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

import { AddOptionButton, getOptionLimitNote } from './AddOptionButton';
import { BranchBoundary, type BranchProps } from './BranchBoundary';
import { ComparisonTable } from './compare/ComparisonTable';
import { COLUMN_GAP, useColumnWidth } from './compare/useColumnWidth';
import { getOptionName } from './optionNames';
import { useScrollToEnd } from './useScrollToEnd';

const SKELETON_COLUMN_HEIGHT = 460;
const MAX_OPTIONS_WITHOUT_SHORTCUTS = 2;

const skeleton = (
  <Skeleton>
    <Columns>
      <SkeletonBlock height={SKELETON_COLUMN_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={SKELETON_COLUMN_HEIGHT} radius={radii.card} />
    </Columns>
  </Skeleton>
);

export function CompareScreen({ route, navigation }: RootScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation('branches');
  return (
    <BranchBoundary
      {...route.params}
      header={<ScreenHeader leading="close" title={t('compare.title')} />}
      skeleton={skeleton}
    >
      {(branch) => (
        <Comparison {...branch} onEdit={() => navigation.navigate('BranchEditor', route.params)} />
      )}
    </BranchBoundary>
  );
}

function Comparison({ timeline, node, onEdit }: BranchProps & { onEdit: () => void }): ReactElement {
  const { t } = useTranslation(['branches', 'timeline']);
  const { trip } = timeline.snapshot;
  const { label, day } = node.branch;
  const styles = useStyles();
  const options = useMemo(() => compareOptions(timeline, node), [timeline, node]);
  const columnWidth = useColumnWidth(options.length);
  const scrollViewRef = useRef<ScrollView>(null);
  const { requestScroll, handleLayout } = useScrollToEnd(scrollViewRef);
  const [isAddingAlternatives, setIsAddingAlternatives] = useState(false);
  const columnStride = columnWidth + COLUMN_GAP;
  const dayTitle = getDayTitle({ date: day, dayNumber: getDayNumber(day, trip) });

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={label}
        subtitle={`${dayTitle} · ${t('timeline:branch.options', { count: options.length })}`}
        actions={<IconButton icon="pencil-outline" label={t('editor.title')} onPress={onEdit} />}
      />
      <SyncBanner />
      {options.length > MAX_OPTIONS_WITHOUT_SHORTCUTS && (
        <ChipRow isScrollable>
          {options.map((option, index) => (
            <Chip
              key={option.id}
              label={getOptionName(option)}
              aria-label={t('compare.showOption', { name: getOptionName(option) })}
              icon={option.isChosen ? 'check' : undefined}
              isAction={option.isChosen}
              onPress={() => scrollViewRef.current?.scrollTo({ x: index * columnStride })}
              style={styles.shortcut}
            />
          ))}
        </ChipRow>
      )}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        snapToInterval={columnStride}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
      >
        <View style={styles.table} onLayout={handleLayout}>
          <ComparisonTable timeline={timeline} node={node} options={options} columnWidth={columnWidth} />
        </View>
      </ScrollView>
      <Footer note={getOptionLimitNote(node)}>
        <Columns>
          <AddOptionButton timeline={timeline} node={node} onAdded={requestScroll} />
          {trip.createdByAi && <AlternativesButton onPress={() => setIsAddingAlternatives(true)} />}
        </Columns>
      </Footer>
      {isAddingAlternatives && (
        <AddAlternativesSheet
          timeline={timeline}
          day={day}
          branchId={node.id}
          onClose={() => setIsAddingAlternatives(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  shortcut: { maxWidth: 160 },
  table: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
