import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSegment } from '@/components/core/CardSegment';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { buildBudget } from '@/domain/budget/buildBudget';
import { listCombinations } from '@/domain/budget/combinations';
import type { Timeline } from '@/domain/timeline/types';
import { createThemedStyles } from '@/theme/createThemedStyles';

import { BudgetLineRow } from './BudgetLineRow';
import {
  buildCombinationRows,
  buildCostRows,
  EMPTY_COST_FILTER,
  type BudgetRow,
  type CostFilter,
} from './budgetRows';
import { ChartCard } from './ChartCard';
import { CombinationRow } from './CombinationRow';
import { CombinationSheet } from './CombinationSheet';
import { CombinationsNote } from './CombinationsNote';
import { CostFilters } from './CostFilters';
import { CostGroupHeader } from './CostGroupHeader';
import { CostsEmptyState } from './CostsEmptyState';
import { TotalCard } from './TotalCard';
import { useLineEditor } from './useLineEditor';

interface BudgetListProps {
  timeline: Timeline;
  onAddCost: () => void;
}

export function BudgetList({ timeline, onAddCost }: BudgetListProps): ReactElement {
  const { t } = useTranslation('budget');
  const styles = useStyles();
  const { trip } = timeline.snapshot;
  const [selectedList, setSelectedList] = useState<'combinations' | 'costs'>('combinations');
  const [filter, setFilter] = useState(EMPTY_COST_FILTER);
  const [openCombinationKey, setOpenCombinationKey] = useState<string | null>(null);
  const { editLine, amountSheet } = useLineEditor(trip);

  const budget = useMemo(() => buildBudget(timeline), [timeline]);
  const combinations = useMemo(() => listCombinations(timeline), [timeline]);
  const hasCombinations = combinations.cheapest.length > 0;
  const showsCombinations = hasCombinations && selectedList === 'combinations';
  const rows = useMemo(
    () =>
      showsCombinations ? buildCombinationRows(combinations) : buildCostRows(timeline, budget.lines, filter),
    [showsCombinations, combinations, timeline, budget, filter],
  );
  const openCombination = combinations.cheapest.find(({ key }) => key === openCombinationKey);
  const combinationTotal = `${combinations.cheapest.length}${combinations.isTruncated ? '+' : ''}`;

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
    <View style={styles.header}>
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
      {hasCombinations && (
        <SegmentedControl
          label={t('lists.label')}
          value={selectedList}
          onChange={setSelectedList}
          segments={[
            { value: 'combinations', label: t('lists.combinations', { total: combinationTotal }) },
            { value: 'costs', label: t('lists.costs', { total: budget.lines.length }) },
          ]}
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
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <CostsEmptyState
            isFiltered={budget.lines.length > 0}
            onAddCost={onAddCost}
            onClearFilter={() => setFilter(EMPTY_COST_FILTER)}
          />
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
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
