import { getToday } from '@/domain/time/localTimes';

import { resolveFinalDay } from './finalPlan';
import { findDay } from './nodes';
import { getNodeTimeSpan } from './timeSpans';
import type { Timeline, TimelineDay, TimelineNode } from './types';

interface UpNext {
  /** An item, or a branch that is still undecided. */
  node: TimelineNode;
  /** Zero or negative while the node is in progress. Null if it has no time. */
  startsInMs: number | null;
}

/** Returns the day that contains `nowMs` in the trip's zone, or undefined before and after the trip. */
function findToday(timeline: Timeline, nowMs: number): TimelineDay | undefined {
  const day = findDay(timeline, getToday(nowMs, timeline.snapshot.trip.timeZone));
  return day?.dayNumber ? day : undefined;
}

/**
 * Returns today's first node that is neither done nor over. A node without a time is over once a later node
 * has started.
 */
export function findUpNext(timeline: Timeline, nowMs: number): UpNext | null {
  const today = findToday(timeline, nowMs);
  if (!today) return null;
  const entries = resolveFinalDay(today).nodes.map((node) => ({ node, span: getNodeTimeSpan(node) }));
  const lastStartedIndex = entries.findLastIndex(({ span }) => span !== null && span.startMs <= nowMs);
  const entry = entries.find(({ node, span }, index) => {
    const isDone = node.type === 'item' && node.item.done;
    const isOver = span ? span.endMs < nowMs : index < lastStartedIndex;
    return !isDone && !isOver;
  });
  if (!entry) return null;
  return { node: entry.node, startsInMs: entry.span ? entry.span.startMs - nowMs : null };
}
