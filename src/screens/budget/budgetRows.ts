import {
  filterBudgetLines,
  groupBudgetLines,
  type BudgetLine,
  type BudgetLineGroup,
} from '@/domain/budget/budgetLines';
import type { Combination, CombinationList } from '@/domain/budget/combinations';
import type { Timeline } from '@/domain/timeline/types';

import { getSegmentPosition, type SegmentPosition } from '@/components/core/CardSegment';

export interface CostFilter {
  date: string | null;
  amounts: 'all' | 'present' | 'missing';
}

export const EMPTY_COST_FILTER: CostFilter = { date: null, amounts: 'all' };

export type BudgetRow = { key: string } & (
  | { type: 'combination'; combination: Combination; position: SegmentPosition }
  | { type: 'groupHeader'; group: BudgetLineGroup }
  | { type: 'line'; line: BudgetLine; position: SegmentPosition }
);

export function buildCombinationRows({ cheapest, unlistedCurrent }: CombinationList): BudgetRow[] {
  const combinations = unlistedCurrent ? [unlistedCurrent, ...cheapest] : cheapest;
  return combinations.map((combination, index) => ({
    type: 'combination',
    key: combination.key,
    combination,
    position: getSegmentPosition(index, combinations.length),
  }));
}

export function buildCostRows(
  timeline: Timeline,
  lines: BudgetLine[],
  { date, amounts }: CostFilter,
): BudgetRow[] {
  const matchingLines = filterBudgetLines(lines, { date, onlyWithAmounts: amounts === 'present' }).filter(
    (line) => amounts !== 'missing' || line.missingCount > 0,
  );
  return groupBudgetLines(timeline, matchingLines).flatMap((group): BudgetRow[] => [
    { type: 'groupHeader', key: group.date ?? 'undated', group },
    ...group.lines.map((line, index): BudgetRow => ({
      type: 'line',
      key: line.id,
      line,
      position: getSegmentPosition(index, group.lines.length),
    })),
  ]);
}
