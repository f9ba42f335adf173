import type { TimelineDay } from '@/domain/timeline/types';

/** The number of item rows that fill the list on a tall phone. */
const SCREEN_ROW_COUNT = 9;
/** The minimum heights of a branch, and of a day's header and add row, in item rows. */
const BRANCH_ROW_COUNT = 3;
const DAY_ROW_COUNT = 2;

/** Returns `days` without the nodes and days that follow one screen of rows from `days[startIndex]` on. */
export function truncateToFirstScreen(days: TimelineDay[], startIndex: number): TimelineDay[] {
  const keptDays = days.slice(0, startIndex);
  let rowCount = 0;
  for (const day of days.slice(startIndex)) {
    for (const [index, node] of day.nodes.entries()) {
      rowCount += node.type === 'branch' ? BRANCH_ROW_COUNT : 1;
      if (rowCount >= SCREEN_ROW_COUNT)
        return [...keptDays, { ...day, nodes: day.nodes.slice(0, index + 1) }];
    }
    keptDays.push(day);
    rowCount += DAY_ROW_COUNT;
    if (rowCount >= SCREEN_ROW_COUNT) break;
  }
  return keptDays;
}
