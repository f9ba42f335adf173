import { groupBy, sumBy, uniq } from 'es-toolkit';

import type { ItemKind } from '@/api/types';
import { roundToPriceUnit } from '@/domain/money/currencies';
import { listAllItems } from '@/domain/timeline/nodes';
import type { Timeline, TimelineOption } from '@/domain/timeline/types';

import { listBudgetLines, sumBudgetLines, type BudgetLine } from './budgetLines';
import { getEnclosingRange, sumCostRanges, sumCostsMinor, type CostRange } from './costRange';

export interface DayCost {
  date: string;
  lines: BudgetLine[];
  costRange: CostRange;
}

export interface KindCost {
  /** 'extra' stands for the free cost lines. */
  kind: ItemKind | 'extra';
  costRange: CostRange;
}

export interface BudgetTarget {
  budgetMinor: number;
  /** 'within' includes a total equal to the budget. 'depends' means that the undecided branches settle it. */
  status: 'within' | 'depends' | 'over';
  /** The total minus `budgetMinor`: negative is under, positive is over. */
  differenceRange: CostRange;
}

export interface Budget {
  totalRange: CostRange;
  /** The total divided by the party size, rounded with `roundToPriceUnit`. */
  perPersonRange: CostRange;
  /** Null if the trip has no budget. */
  target: BudgetTarget | null;
  lines: BudgetLine[];
  missingCount: number;
  /** One entry per timeline day, with the free cost lines of that date. */
  byDay: DayCost[];
  /** The kinds that cost anything, the most expensive first. */
  byKind: KindCost[];
}

export function compareWithBudget(totalRange: CostRange, budgetMinor: number): BudgetTarget {
  const differenceRange = {
    minMinor: totalRange.minMinor - budgetMinor,
    maxMinor: totalRange.maxMinor - budgetMinor,
  };
  if (differenceRange.maxMinor <= 0) return { budgetMinor, status: 'within', differenceRange };
  return { budgetMinor, status: differenceRange.minMinor > 0 ? 'over' : 'depends', differenceRange };
}

function sumByDay(timeline: Timeline, lines: BudgetLine[]): DayCost[] {
  const linesByDate = groupBy(lines, (line) => line.date ?? '');
  return timeline.days.map(({ date }) => {
    const dayLines = linesByDate[date] ?? [];
    return { date, lines: dayLines, costRange: sumBudgetLines(dayLines) };
  });
}

function getKindCostMinor(option: TimelineOption, kind: ItemKind): number {
  return sumCostsMinor(option.items.filter((item) => item.kind === kind));
}

/** In an undecided branch, each kind ranges over what the options spend on that kind. */
function splitByKind(line: BudgetLine): KindCost[] {
  if (line.costRange === null) return [];
  if (line.type === 'item') return [{ kind: line.item.kind, costRange: line.costRange }];
  if (line.type === 'costLine') return [{ kind: 'extra', costRange: line.costRange }];
  return uniq(listAllItems(line.node).map((item) => item.kind)).map((kind) => ({
    kind,
    costRange: getEnclosingRange(line.node.options.map((option) => getKindCostMinor(option, kind))),
  }));
}

function sumByKind(lines: BudgetLine[]): KindCost[] {
  const costs = lines.flatMap(splitByKind);
  const costsByKind = groupBy(costs, (cost) => cost.kind);
  return uniq(costs.map((cost) => cost.kind))
    .map((kind) => ({ kind, costRange: sumCostRanges(costsByKind[kind].map((cost) => cost.costRange)) }))
    .filter(({ costRange }) => costRange.maxMinor > 0)
    .sort((a, b) => b.costRange.maxMinor - a.costRange.maxMinor);
}

export function buildBudget(timeline: Timeline): Budget {
  const { totalRange } = timeline;
  const { currency, partySize, budgetMinor } = timeline.snapshot.trip;
  const lines = listBudgetLines(timeline);
  return {
    totalRange,
    perPersonRange: {
      minMinor: roundToPriceUnit(totalRange.minMinor / partySize, currency),
      maxMinor: roundToPriceUnit(totalRange.maxMinor / partySize, currency),
    },
    target: budgetMinor === null ? null : compareWithBudget(totalRange, budgetMinor),
    lines,
    missingCount: sumBy(lines, (line) => line.missingCount),
    byDay: sumByDay(timeline, lines),
    byKind: sumByKind(lines),
  };
}
