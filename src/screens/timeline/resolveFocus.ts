import { listAllItems } from '@/domain/timeline/nodes';
import type { Timeline, TimelineNode } from '@/domain/timeline/types';
import type { TimelineFocus } from '@/navigation/types';

import type { FocusTarget } from './types';

/** Returns null if `focus` names no day and its records no longer exist. */
export function resolveFocus(timeline: Timeline, focus: TimelineFocus): FocusTarget | null {
  const item = timeline.snapshot.items.find(({ id }) => id === focus.itemId);
  const optionId = item?.optionId ?? focus.optionId;

  const isFocused = (node: TimelineNode): boolean =>
    node.id === focus.branchId ||
    listAllItems(node).some(({ id }) => id === focus.itemId) ||
    (node.type === 'branch' && node.options.some(({ id }) => id === optionId));

  for (const { date, nodes } of timeline.days) {
    const node = nodes.find(isFocused);
    if (node) return { date, nodeId: node.id, optionId };
  }
  return focus.day ? { date: focus.day } : null;
}
