import { allocatePosition, getSortIndex, type Position } from './sortIndexes';
import { getNodeTimeSpan } from './timeSpans';
import type { TimelineNode } from './types';

/** Returns the index nearest to `preferredIndex` at which a node that starts at `startMs` is in time order. */
export function findChronologicalIndex(
  siblings: TimelineNode[],
  startMs: number | undefined,
  preferredIndex = siblings.length,
): number {
  if (startMs === undefined) return preferredIndex;
  const spans = siblings.map(getNodeTimeSpan);
  const lastEarlierIndex = spans.findLastIndex((span) => span !== null && span.startMs < startMs);
  const firstLaterIndex = spans.findIndex((span) => span !== null && span.startMs > startMs);
  const index = Math.max(preferredIndex, lastEarlierIndex + 1);
  return firstLaterIndex === -1 ? index : Math.min(index, firstLaterIndex);
}

/**
 * Returns the position in `sequence` that suits the start time of `node`. A member of `sequence` moves only as
 * far as its time requires. Any other node starts from `defaultIndex`.
 */
export function positionNode(
  sequence: TimelineNode[],
  node: TimelineNode,
  defaultIndex = sequence.length,
): Position {
  const currentIndex = sequence.findIndex(({ id }) => id === node.id);
  const siblings = sequence.filter(({ id }) => id !== node.id);
  const preferredIndex = currentIndex === -1 ? defaultIndex : currentIndex;
  const index = findChronologicalIndex(siblings, getNodeTimeSpan(node)?.startMs, preferredIndex);
  if (index === currentIndex) return { sortIndex: getSortIndex(node), siblingChanges: [] };
  return allocatePosition(siblings, index);
}

/** Returns a copy of `nodes` in time order. A node without a time stays directly after its predecessor. */
export function sortChronologically(nodes: TimelineNode[]): TimelineNode[] {
  let startMs = Number.MIN_SAFE_INTEGER;
  return nodes
    .map((node) => {
      startMs = getNodeTimeSpan(node)?.startMs ?? startMs;
      return { node, startMs };
    })
    .sort((a, b) => a.startMs - b.startMs)
    .map(({ node }) => node);
}
