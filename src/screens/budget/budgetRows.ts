import { getSegmentPosition, type SegmentPosition } from '@/components/core/CardSegment';
import {
  filterBudgetLines,
  groupBudgetLines,
  type BudgetLine,
  type BudgetLineGroup,
  type CostFilter,
} from '@/domain/budget/budgetLines';
import type { Combination, CombinationList } from '@/domain/budget/combinations';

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

function buildLineRows(lines: BudgetLine[]): BudgetRow[] {
  return lines.map((line, index) => ({
    type: 'line',
    key: line.id,
    line,
    position: getSegmentPosition(index, lines.length),
  }));
}

/** The lines of one date have no header, because `DateSubtotal` is above them. */
export function buildCostRows(lines: BudgetLine[], filter: CostFilter): BudgetRow[] {
  const matchingLines = filterBudgetLines(lines, filter);
  if (filter.date !== null) return buildLineRows(matchingLines);
  return groupBudgetLines(matchingLines).flatMap((group): BudgetRow[] => [
    { type: 'groupHeader', key: group.date ?? 'undated', group },
    ...buildLineRows(group.lines),
  ]);
}
