import { randomUUID } from 'node:crypto';

import { difference, pick, sortBy, sum, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { getRecordFields } from '@/domain/changes/buildChanges';
import { invertChanges } from '@/domain/changes/invertChanges';
import { toLocalDateTime } from '@/domain/time/localTimes';

import { USER_ID } from '../../../test/factories';
import { applyEdit, buildPlan } from '../../../test/planFactories';
import {
  buildOperationChanges,
  listItemIdsToDelete,
  planOperationArbitrary,
} from '../../../test/planOperations';
import { listAllItems } from './nodes';

const actor = { userId: USER_ID, createId: randomUUID };

function assertAfterEachOperation(assertStep) {
  const property = fc.property(
    fc.array(planOperationArbitrary, { maxLength: 80, size: 'max' }),
    (operations) => {
      let before = buildPlan([]);
      for (const operation of operations) {
        const changes = buildOperationChanges(before, operation, actor);
        const after = applyEdit(before, changes);
        assertStep({ before, after, changes, operation });
        before = after;
      }
    },
  );
  fc.assert(property, { seed: 20270405, numRuns: 30 });
}

function listVisibleItemIds(timeline) {
  return timeline.days
    .flatMap((day) => day.nodes.flatMap(listAllItems))
    .map(({ id }) => id)
    .sort();
}

function normalizeSnapshot({ items, branches, options, votes }) {
  const records = [...items, ...branches, ...options].map((record) => ({
    id: record.id,
    ...getRecordFields(record),
  }));
  // A vote for a deleted option is no part of the plan, and the server's snapshot omits it.
  const countedVotes = votes.filter((vote) => options.some(({ id }) => id === vote.optionId));
  return { records: sortBy(records, ['id']), votes: sortBy(countedVotes, ['branchId']) };
}

function sumRecords({ items, branches, options }) {
  const sumItems = (optionId) =>
    sum(items.filter((item) => item.optionId === optionId).map((item) => item.costMinor ?? 0));
  const costsByBranch = branches.map(({ id, chosenOptionId }) =>
    chosenOptionId
      ? [sumItems(chosenOptionId)]
      : options.filter((option) => option.branchId === id).map((option) => sumItems(option.id)),
  );
  return {
    minMinor: sumItems(null) + sum(costsByBranch.map((costs) => Math.min(...costs))),
    maxMinor: sumItems(null) + sum(costsByBranch.map((costs) => Math.max(...costs))),
  };
}

describe('random operation sequences', () => {
  it('show every stored item exactly once', () => {
    assertAfterEachOperation(({ after }) => {
      expect(listVisibleItemIds(after)).toEqual(after.snapshot.items.map(({ id }) => id).sort());
    });
  });

  it('delete only the items that the user asked to delete', () => {
    assertAfterEachOperation(({ before, after, operation }) => {
      const deletedIds = difference(listVisibleItemIds(before), listVisibleItemIds(after));
      expect(deletedIds).toEqual(listItemIdsToDelete(before, operation, actor).sort());
    });
  });

  it('keep the photos, links and reservation code of every remaining item', () => {
    assertAfterEachOperation(({ before, after }) => {
      const listAttachments = (timeline, otherTimeline) =>
        timeline.snapshot.items
          .filter((item) => otherTimeline.snapshot.items.some(({ id }) => id === item.id))
          .map((item) => pick(item, ['id', 'photoIds', 'links', 'reservationCode']));
      expect(listAttachments(after, before)).toEqual(listAttachments(before, after));
    });
  });

  it('restore the previous plan on undo', () => {
    assertAfterEachOperation(({ before, after, changes }) => {
      const undone = applyEdit(after, invertChanges(changes));
      expect(normalizeSnapshot(undone.snapshot)).toEqual(normalizeSnapshot(before.snapshot));
    });
  });

  it('give a total equal to an independent sum', () => {
    assertAfterEachOperation(({ after }) => {
      expect(after.totalRange).toEqual(sumRecords(after.snapshot));
    });
  });

  it('change each record at most once per edit', () => {
    assertAfterEachOperation(({ changes }) => {
      const recordIds = changes.map((change) => change.id);
      expect(recordIds).toEqual(uniq(recordIds));
    });
  });

  it("keep an option's items on the day of its branch", () => {
    assertAfterEachOperation(({ after }) => {
      const misplacedItems = after.branches.flatMap((node) =>
        listAllItems(node).filter((item) => item.day !== node.branch.day),
      );
      expect(misplacedItems).toEqual([]);
    });
  });

  it('keep a timed item on its local start date', () => {
    assertAfterEachOperation(({ after }) => {
      const misplacedItems = after.snapshot.items.filter(
        (item) => item.startAt && toLocalDateTime(item.startAt, item.timeZone).date !== item.day,
      );
      expect(misplacedItems).toEqual([]);
    });
  });
});
