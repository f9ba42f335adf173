import { isEqual } from 'es-toolkit';

import type { TimelineDay, TimelineNode, TimelineOption } from './types';

function hasSameElements<Element>(first: Element[], second: Element[]): boolean {
  return first.length === second.length && first.every((element, index) => element === second[index]);
}

function listOptionRecords({ option, items, voters }: TimelineOption): object[] {
  return [option, ...items, ...voters];
}

/** A node follows from its records, which keep their identity until they change. `isEqual` is far slower. */
function hasSameRecords(first: TimelineNode, second: TimelineNode): boolean {
  if (first.type === 'item') return second.type === 'item' && first.item === second.item;
  return (
    second.type === 'branch' &&
    first.branch === second.branch &&
    hasSameElements(first.options.flatMap(listOptionRecords), second.options.flatMap(listOptionRecords))
  );
}

function reuseNodes(nodes: TimelineNode[], previousNodes: TimelineNode[]): TimelineNode[] {
  const previousNodeById = new Map(previousNodes.map((node) => [node.id, node]));
  const reusedNodes = nodes.map((node) => {
    const previousNode = previousNodeById.get(node.id);
    return previousNode && hasSameRecords(node, previousNode) ? previousNode : node;
  });
  return hasSameElements(reusedNodes, previousNodes) ? previousNodes : reusedNodes;
}

function reuseIfEqual<Value>(value: Value, previousValue: Value): Value {
  return isEqual(value, previousValue) ? previousValue : value;
}

/** Returns `previousDay` if it equals `day`, or else `day` with the unchanged parts of `previousDay`. */
export function reuseUnchangedParts(day: TimelineDay, previousDay: TimelineDay): TimelineDay {
  const nodes = reuseNodes(day.nodes, previousDay.nodes);
  const overlapByItemId = reuseIfEqual(day.overlapByItemId, previousDay.overlapByItemId);
  return reuseIfEqual({ ...day, nodes, overlapByItemId }, previousDay);
}
