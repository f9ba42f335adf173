// These tests run the app's sync engine in Node against the real server. They open no browser.
import { countBy, groupBy, mapValues, omit, sortBy, uniq } from 'es-toolkit';

import type { TripSnapshot } from '@/api/types';
import { isObsoleteWithoutRecord } from '@/domain/changes/rebaseChanges';
import type { ChangeSet, FieldValues } from '@/domain/changes/types';

import { createFaultyAdapter } from './simulation/faultyAdapter';
import { operationArbitrary, runSimulation, sampleValues } from './simulation/runSimulation';
import { startPhone } from './simulation/simulatedPhone';
import { listLostValues } from './simulation/writeLog';
import { createAccount, fetchSnapshot, seedTrip } from './support/account';
import { expect, test } from './support/fixtures';
import { createMember } from './support/sharing';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const EDIT_COUNT = Number(process.env.SIMULATION_EDIT_COUNT ?? 300);

/** Removes what only the server can know: versions, and the order of its rows. */
function normalizeSnapshot(snapshot: TripSnapshot) {
  return mapValues(snapshot, (value) => {
    const records = ([value].flat() as FieldValues[]).map((record) =>
      omit(record, ['updatedAt', 'revision']),
    );
    return sortBy(records, [(record) => record.id ?? record.branchId]);
  });
}

for (const seed of [1, 2, 3]) {
  test(`the optimistic view equals the server's snapshot after random operations, seed ${seed}`, async ({
    account,
  }) => {
    const tripId = await seedTrip(account);
    let isOffline = false;
    const { adapter } = createFaultyAdapter(
      () => (isOffline ? 'lostRequest' : null),
      () => {},
    );
    const phone = await startPhone(account, tripId, adapter);

    for (let round = 0; round < 8; round++) {
      isOffline = true;
      for (const operation of sampleValues(operationArbitrary, seed * 100 + round, 15)) {
        await phone.performOperation(operation);
      }
      const optimisticView = phone.getView();
      isOffline = false;
      await phone.syncTrip();

      expect(phone.getQueue().reviews).toEqual([]);
      expect(normalizeSnapshot(optimisticView)).toEqual(
        normalizeSnapshot(await fetchSnapshot(account, tripId)),
      );
    }
    await phone.engine.stop();
  });
}

test.describe(`three members who make ${EDIT_COUNT} edits over a faulty network`, () => {
  test.describe.configure({ mode: 'serial' });
  let run: Awaited<ReturnType<typeof runSimulation>>;
  let firstRevision: number;
  let finalSnapshot: TripSnapshot;

  test.beforeAll(async () => {
    test.setTimeout(EDIT_COUNT * 1000);
    const owner = await createAccount('Mia');
    const tripId = await seedTrip(owner);
    const accounts = [
      owner,
      await createMember(owner, tripId, 'Jonas'),
      await createMember(owner, tripId, 'Sora'),
    ];
    firstRevision = (await fetchSnapshot(owner, tripId)).trip.revision;
    run = await runSimulation(accounts, tripId, SEED, EDIT_COUNT);
    finalSnapshot = await fetchSnapshot(owner, tripId);
    printSummary();
  });

  function groupEditsByOutcome() {
    const storedIds = new Set(run.writes.map(({ editId }) => editId));
    const listedIds = new Set(run.reviews.map(({ id }) => id));
    const results = run.writes.flatMap((write) => write.results);
    const deletedIds = new Set(results.filter(({ record }) => !record).map(({ id }) => id));
    const { items, branches, options } = finalSnapshot;
    const finalIds = new Set([...items, ...branches, ...options].map(({ id }) => id));
    // A record is also missing if its create was refused, or if it was deleted with its branch.
    const wasMissing = (id: string) => deletedIds.has(id) || !finalIds.has(id);
    const isRedundant = ({ changes }: ChangeSet) =>
      changes.every((change) => 'id' in change && isObsoleteWithoutRecord(change) && wasMissing(change.id));
    return groupBy(run.edits, (edit) => {
      if (storedIds.has(edit.id)) return listedIds.has(edit.id) ? 'storedAndListed' : 'stored';
      if (listedIds.has(edit.id)) return 'listed';
      return isRedundant(edit) ? 'redundant' : 'lost';
    });
  }

  function printSummary() {
    console.log({
      edits: mapValues(groupEditsByOutcome(), (edits) => edits.length),
      reviews: countBy(run.reviews, ({ reason }) => reason),
      injected: countBy(run.injectedEvents, (name) => name),
    });
  }

  test("converge on the server's snapshot", () => {
    expect(run.views).toEqual([finalSnapshot, finalSnapshot, finalSnapshot]);
  });

  test('have every edit stored or listed for review, unless it deletes or moves only missing records', () => {
    expect(run.edits).toHaveLength(EDIT_COUNT);
    expect(groupEditsByOutcome().lost).toBeUndefined();
  });

  test('have no edit stored twice', () => {
    const storedEditIds = uniq(run.writes.map(({ editId }) => editId));

    expect(finalSnapshot.trip.revision - firstRevision).toBe(storedEditIds.length);
  });

  test('overwrite no value without listing it for review', () => {
    expect(listLostValues(run.writes, run.edits, run.reviews)).toEqual([]);
  });
});
