import { groupBy, partition, sumBy } from 'es-toolkit';

import type { CostLine, Item } from '@/api/types';
import { resolveChoices } from '@/domain/timeline/finalPlan';
import { findDay, listAllItems } from '@/domain/timeline/nodes';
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

interface BudgetFilter {
  /** Null matches every line, those without a date included. */
  date: string | null;
  onlyWithAmounts: boolean;
}

export interface BudgetLineGroup {
  /** Null for the lines without a date. */
  date: string | null;
  /** Null unless `date` is within the trip's dates. */
  dayNumber: number | null;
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

export function filterBudgetLines(
  lines: BudgetLine[],
  { date, onlyWithAmounts }: BudgetFilter,
): BudgetLine[] {
  return lines.filter(
    (line) => (date === null || line.date === date) && (!onlyWithAmounts || line.costRange !== null),
  );
}

export function sumBudgetLines(lines: BudgetLine[]): CostRange {
  return sumCostRanges(lines.map((line) => line.costRange ?? toCostRange(0)));
}

/** Returns one group per date in date order, then the group without a date. No group is empty. */
export function groupBudgetLines(timeline: Timeline, lines: BudgetLine[]): BudgetLineGroup[] {
  function buildGroup(date: string | null, groupLines: BudgetLine[]): BudgetLineGroup {
    const dayNumber = date === null ? null : (findDay(timeline, date)?.dayNumber ?? null);
    return { date, dayNumber, lines: groupLines, subtotalRange: sumBudgetLines(groupLines) };
  }
  const [undatedLines, datedLines] = partition(lines, (line) => line.date === null);
  const datedGroups = Object.entries(groupBy(datedLines, (line) => String(line.date)))
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .map(([date, groupLines]) => buildGroup(date, groupLines));
  return undatedLines.length > 0 ? [...datedGroups, buildGroup(null, undatedLines)] : datedGroups;
}
