import { groupBy, partition, sortBy, sumBy } from 'es-toolkit';

import type { CostLine, Item } from '@/api/types';
import { resolveChoices } from '@/domain/timeline/finalPlan';
import { listAllItems } from '@/domain/timeline/nodes';
import type { BranchNode, Timeline, TimelineNode } from '@/domain/timeline/types';

import { sumCostRanges, toCostRange, type CostRange } from './costRange';

interface LineAmount {
  /** Null if the line has no amount at all. A free item has a range of 0. */
  costRange: CostRange | null;
  /** The number of missing amounts. An undecided branch counts those of all its options. */
  missingCount: number;
}

type LineSource =
  | { type: 'item'; item: Item }
  | { type: 'costLine'; costLine: CostLine }
  | { type: 'branch'; node: BranchNode };

/** A counted item, a free cost line or an undecided branch. The lines add up to the trip's total. */
export type BudgetLine = LineSource & LineAmount & { id: string; label: string; date: string | null };

export interface CostFilter {
  /** Null matches every line, those without a date included. */
  date: string | null;
  /** A partly priced branch matches both 'present' and 'missing'. */
  amounts: 'all' | 'present' | 'missing';
}

export const EMPTY_COST_FILTER: CostFilter = { date: null, amounts: 'all' };

export interface BudgetLineGroup {
  /** Null for the lines without a date. */
  date: string | null;
  lines: BudgetLine[];
  subtotalRange: CostRange;
}

function toLineAmount(amountMinor: number | null): LineAmount {
  return amountMinor === null
    ? { costRange: null, missingCount: 1 }
    : { costRange: toCostRange(amountMinor), missingCount: 0 };
}

function buildNodeLine(node: TimelineNode): BudgetLine {
  const { id } = node;
  if (node.type === 'item') {
    const { item } = node;
    return { type: 'item', item, id, label: item.title, date: item.day, ...toLineAmount(item.costMinor) };
  }
  const missingCount = sumBy(node.options, (option) => option.missingCount);
  const hasAmount = listAllItems(node).length > missingCount;
  const costRange = hasAmount ? node.costRange : null;
  return {
    type: 'branch',
    node,
    id,
    label: node.branch.label,
    date: node.branch.day,
    costRange,
    missingCount,
  };
}

function buildFreeLine(costLine: CostLine): BudgetLine {
  const { id, label, date, amountMinor } = costLine;
  return { type: 'costLine', costLine, id, label, date, ...toLineAmount(amountMinor) };
}

/** Returns the timeline's lines in its order, then the free cost lines ordered by label. */
export function listBudgetLines(timeline: Timeline): BudgetLine[] {
  const nodeLines = timeline.days.flatMap((day) => resolveChoices(day.nodes).map(buildNodeLine));
  const freeLines = timeline.snapshot.costLines
    .map(buildFreeLine)
    .sort((a, b) => a.label.localeCompare(b.label) || a.id.localeCompare(b.id));
  return [...nodeLines, ...freeLines];
}

export function filterBudgetLines(lines: BudgetLine[], { date, amounts }: CostFilter): BudgetLine[] {
  const linesOfDate = date === null ? lines : lines.filter((line) => line.date === date);
  if (amounts === 'all') return linesOfDate;
  return linesOfDate.filter((line) =>
    amounts === 'present' ? line.costRange !== null : line.missingCount > 0,
  );
}

export function sumBudgetLines(lines: BudgetLine[]): CostRange {
  return sumCostRanges(lines.map((line) => line.costRange ?? toCostRange(0)));
}

/** Returns whether `lines` mix plans with free cost lines, so that their sum exceeds the timeline's subtotal. */
export function hasPlansAndExtras(lines: BudgetLine[]): boolean {
  return partition(lines, (line) => line.type === 'costLine').every(
    (part) => sumBudgetLines(part).maxMinor > 0,
  );
}

/** Returns one group per date in date order, then the group without a date. No group is empty. */
export function groupBudgetLines(lines: BudgetLine[]): BudgetLineGroup[] {
  const groups = Object.entries(groupBy(lines, (line) => line.date ?? '')).map(([date, groupLines]) => ({
    date: date || null,
    lines: groupLines,
    subtotalRange: sumBudgetLines(groupLines),
  }));
  return sortBy(groups, [({ date }) => date === null, 'date']);
}
