import { isEqual } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';

function shareValue<Value>(previous: Value | undefined, next: Value): Value {
  return isEqual(previous, next) ? (previous as Value) : next;
}

/** Records are flat but for a few lists, and `isEqual` on each whole record is several times slower. */
function isSameRecord<Row extends object>(previous: Row, next: Row): boolean {
  if (previous === next) return true;
  for (const name in next) {
    if (previous[name] === next[name]) continue;
    if (JSON.stringify(previous[name]) !== JSON.stringify(next[name])) return false;
  }
  return true;
}

/** Returns `next`, with each record and the array itself taken from `previous` where they are equal. */
export function shareRecords<Row extends { id: string }>(previous: Row[] | undefined, next: Row[]): Row[] {
  if (!previous || previous === next) return next;
  const previousById = new Map(previous.map((record) => [record.id, record]));
  const shared = next.map((record) => {
    const previousRecord = previousById.get(record.id);
    return previousRecord && isSameRecord(previousRecord, record) ? previousRecord : record;
  });
  const isUnchanged =
    shared.length === previous.length && shared.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : shared;
}

/** Returns `next` with every unchanged part taken from `previous`, so that memoized rows do not re-render. */
export function shareSnapshot(previous: TripSnapshot | undefined, next: TripSnapshot): TripSnapshot {
  if (!previous || previous === next) return next;
  const shared: TripSnapshot = {
    trip: shareValue(previous.trip, next.trip),
    members: shareValue(previous.members, next.members),
    votes: shareValue(previous.votes, next.votes),
    items: shareRecords(previous.items, next.items),
    branches: shareRecords(previous.branches, next.branches),
    options: shareRecords(previous.options, next.options),
    costLines: shareRecords(previous.costLines, next.costLines),
    todos: shareRecords(previous.todos, next.todos),
    phrases: shareRecords(previous.phrases, next.phrases),
  };
  const partNames = Object.keys(shared) as (keyof TripSnapshot)[];
  return partNames.every((name) => shared[name] === previous[name]) ? previous : shared;
}
