import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CardSegment } from '@/components/core/CardSegment';
import { EMPTY_COST_FILTER, type CostFilter } from '@/domain/budget/budgetLines';
import { buildBudget } from '@/domain/budget/buildBudget';
import { listCombinations } from '@/domain/budget/combinations';
import type { Timeline } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { BudgetLineRow } from './BudgetLineRow';
import { buildCombinationRows, buildCostRows, type BudgetRow } from './budgetRows';
import { ChartCard } from './ChartCard';
import { CombinationRow } from './CombinationRow';
import { CombinationSheet } from './CombinationSheet';
import { CombinationsNote } from './CombinationsNote';
import { CostFilters } from './CostFilters';
import { CostGroupHeader } from './CostGroupHeader';
import { CostsEmptyState } from './CostsEmptyState';
import { ListSelector, type ListName } from './ListSelector';
import { TotalCard } from './TotalCard';
import { useLineEditor } from './useLineEditor';

interface BudgetListProps {
  timeline: Timeline;
  onAddCost: () => void;
}

export function BudgetList({ timeline, onAddCost }: BudgetListProps): ReactElement {
  const styles = useStyles();
  const { trip } = timeline.snapshot;
  const [selectedList, setSelectedList] = useState<ListName>('combinations');
  const [filter, setFilter] = useState(EMPTY_COST_FILTER);
  const [openCombinationKey, setOpenCombinationKey] = useState<string | null>(null);
  const { editLine, amountSheet } = useLineEditor(trip);
  const listRef = useRef<FlashListRef<BudgetRow>>(null);
  const summaryHeightRef = useRef(0);

  const budget = useMemo(() => buildBudget(timeline), [timeline]);
  const combinations = useMemo(() => listCombinations(timeline), [timeline]);
  const hasCombinations = combinations.cheapest.length > 0;
  const showsCombinations = hasCombinations && selectedList === 'combinations';
  const rows = useMemo(
    () => (showsCombinations ? buildCombinationRows(combinations) : buildCostRows(budget.lines, filter)),
    [showsCombinations, combinations, budget, filter],
  );
  const openCombination = combinations.cheapest.find(({ key }) => key === openCombinationKey);

  // The button that sets this filter is in the summary, and on a small phone the list is below the fold.
  useEffect(() => {
    if (filter.amounts !== 'missing') return;
    listRef.current?.scrollToOffset({ offset: summaryHeightRef.current, animated: true });
  }, [filter]);

  function showCosts(nextFilter: CostFilter): void {
    setSelectedList('costs');
    setFilter(nextFilter);
  }

  function renderRow({ item: row }: { item: BudgetRow }): ReactElement {
    if (row.type === 'groupHeader') return <CostGroupHeader trip={trip} group={row.group} />;
    return (
      <CardSegment {...row.position}>
        {row.type === 'line' ? (
          <BudgetLineRow trip={trip} line={row.line} onPress={() => editLine(row.line)} />
        ) : (
          <CombinationRow
            trip={trip}
            combination={row.combination}
            onPress={() => setOpenCombinationKey(row.key)}
          />
        )}
      </CardSegment>
    );
  }

  const header = (
    <View style={[styles.header, rows[0]?.type === 'groupHeader' && styles.headerAboveGroup]}>
      <View
        style={styles.summary}
        onLayout={(event) => (summaryHeightRef.current = event.nativeEvent.layout.height)}
      >
        <TotalCard
          trip={trip}
          budget={budget}
          memberCount={timeline.snapshot.members.length}
          isUndecided={timeline.undecidedCount > 0}
        />
        {budget.byKind.length > 0 && (
          <ChartCard
            trip={trip}
            budget={budget}
            selectedDate={showsCombinations ? null : filter.date}
            onFilter={showCosts}
          />
        )}
      </View>
      {hasCombinations && (
        <ListSelector
          value={selectedList}
          combinations={combinations}
          costCount={budget.lines.length}
          onChange={setSelectedList}
        />
      )}
      {showsCombinations && <CombinationsNote combinations={combinations} />}
      {!showsCombinations && budget.lines.length > 0 && (
        <CostFilters trip={trip} budget={budget} filter={filter} onChange={setFilter} />
      )}
    </View>
  );

  return (
    <>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <CostsEmptyState
              isFiltered={budget.lines.length > 0}
              onAddCost={onAddCost}
              onClearFilter={() => setFilter(EMPTY_COST_FILTER)}
            />
          </View>
        }
      />
      {amountSheet}
      {openCombination && (
        <CombinationSheet
          trip={trip}
          combination={openCombination}
          onClose={() => setOpenCombinationKey(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  emptyState: { marginHorizontal: -spacing.gutter },
  summary: { gap: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  headerAboveGroup: { paddingBottom: 0 },
}));
