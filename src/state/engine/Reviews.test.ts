import { buildDeleteChange } from '@/domain/changes/buildChanges';
import { cascadeDeletes } from '@/domain/changes/cascadeDeletes';
import { invertChanges } from '@/domain/changes/invertChanges';

import {
  buildAlbumEntry,
  buildBranch,
  buildComment,
  buildItem,
  buildOption,
  TRIP_ID,
  USER_ID,
} from '../../../test/factories';
import { advanceTime, startEngine } from '../../../test/startEngine';

const FIVE_ATTEMPTS_MS = 15_000;
const museum = buildItem({ title: 'Museum', costMinor: 1200 });
let phone: Awaited<ReturnType<typeof startEngine>>;

beforeEach(async () => {
  phone = await startEngine({ items: [museum] });
});

async function applyFirstEntry() {
  phone.engine.reviews.applyEntry(phone.getReviews()[0]!);
  await advanceTime();
}

it('restores a replaced value', async () => {
  phone.server.updateRecord('items', museum.id, { title: 'Palace' });
  await phone.updateItem(museum.id, { title: 'Gallery', costMinor: 900 });

  await applyFirstEntry();

  expect(phone.getServerItems()).toMatchObject([{ title: 'Palace', costMinor: 900 }]);
  expect(phone.getReviews()).toEqual([]);
});

it('restores an edit of a deleted item by creating the item again', async () => {
  phone.server.deleteRecord('items', museum.id);
  await phone.updateItem(museum.id, { title: 'Gallery' });

  await applyFirstEntry();

  expect(phone.getServerItems()).toMatchObject([{ id: museum.id, title: 'Gallery', costMinor: 1200 }]);
});

it('keeps the edits of a removed member through a restart', async () => {
  phone.server.removeMember(TRIP_ID, USER_ID);
  await phone.updateItem(museum.id, { title: 'Gallery' });

  await phone.restart();

  expect(phone.getReviews()).toMatchObject([
    {
      reason: 'trip_not_found',
      trip: { title: 'Berlin in spring' },
      changes: [{ fields: { title: 'Gallery' } }],
    },
  ]);
});

it("keeps another member's edit through a refused delete and its undo", async () => {
  const changes = [buildDeleteChange('items', museum)];
  await phone.setOnline(false);
  await phone.applyEdit(changes);
  await phone.applyEdit(invertChanges(changes));
  phone.server.updateRecord('items', museum.id, { costMinor: 1500 });

  await phone.setOnline(true);

  expect(phone.getServerItems()).toMatchObject([{ costMinor: 1500 }]);
});

describe('a delete of a record that changed meanwhile', () => {
  beforeEach(async () => {
    phone.server.updateRecord('items', museum.id, { notes: 'Tickets bought' });
    await phone.applyEdit([buildDeleteChange('items', museum)]);
  });

  it('is listed and not resent', () => {
    expect(phone.getServerItems()).toHaveLength(1);
    expect(phone.getReviews()).toMatchObject([{ reason: 'stale_write' }]);
  });

  it('can be confirmed', async () => {
    await applyFirstEntry();

    expect(phone.getServerItems()).toEqual([]);
  });
});

describe('a delete of a branch to which another member added an option', () => {
  const branch = buildBranch();
  const seenOption = buildOption({ branchId: branch.id, name: 'A' });
  const addedOption = buildOption({ branchId: branch.id, name: 'B' });

  beforeEach(() => {
    phone.server.createRecord('branches', branch);
    phone.server.createRecord('options', seenOption);
  });

  async function deleteBranchAfter(writeAsOtherMember: () => void) {
    const snapshot = await phone.engine.trips.refreshSnapshot(TRIP_ID);
    writeAsOtherMember();
    await phone.applyEdit(cascadeDeletes([buildDeleteChange('branches', snapshot.branches[0]!)], snapshot));
  }

  it('is listed and not resent', async () => {
    await deleteBranchAfter(() => phone.server.createRecord('options', addedOption));

    expect(phone.getView()?.options).toMatchObject([{ name: 'A' }, { name: 'B' }]);
    expect(phone.getReviews()).toMatchObject([{ reason: 'stale_write' }]);
  });

  it('can be confirmed', async () => {
    await deleteBranchAfter(() => phone.server.createRecord('options', addedOption));

    await applyFirstEntry();

    expect(phone.server.getSnapshot(TRIP_ID)).toMatchObject({ branches: [], options: [] });
  });

  it("moves that option's item to the main line when it is confirmed", async () => {
    await deleteBranchAfter(() => {
      phone.server.createRecord('options', addedOption);
      phone.server.updateRecord('items', museum.id, { optionId: addedOption.id });
    });

    await applyFirstEntry();

    expect(phone.getServerItems()).toMatchObject([{ title: 'Museum', optionId: null }]);
  });
});

describe("a delete of an album entry with another member's comment", () => {
  const entry = buildAlbumEntry();
  const changes = [buildDeleteChange('albumEntries', entry)];

  beforeEach(() => {
    phone.server.seedRecords('albumEntries', [entry]);
    phone.server.createRecord('comments', buildComment({ entryId: entry.id }));
  });

  it('is stored if the user saw the comment', async () => {
    await phone.applyEdit(cascadeDeletes(changes, { comments: phone.server.database.comments }));

    expect(phone.server.database.albumEntries).toEqual([]);
  });

  it('is listed and not resent if the user did not see the comment', async () => {
    await phone.applyEdit(changes);

    expect(phone.server.database.comments).toHaveLength(1);
    expect(phone.getReviews()).toMatchObject([{ reason: 'stale_write' }]);
  });

  it('can be confirmed', async () => {
    await phone.applyEdit(changes);

    await applyFirstEntry();

    expect(phone.server.database).toMatchObject({ albumEntries: [], comments: [] });
  });
});

describe('an amount in an earlier currency', () => {
  beforeEach(async () => {
    phone.server.updateRecord('trips', TRIP_ID, { currency: 'JPY' });
    await phone.updateItem(museum.id, { title: 'Gallery', costMinor: 4000 });
  });

  it('is listed with its whole edit', () => {
    expect(phone.getServerItems()).toEqual([museum]);
    expect(phone.getReviews()).toMatchObject([{ reason: 'currency_changed', trip: { currency: 'EUR' } }]);
  });

  it('is left out when the rest of the edit is saved', async () => {
    await applyFirstEntry();

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery', costMinor: 1200 }]);
  });
});

it('stays offline and lists nothing behind a captive portal', async () => {
  phone.server.failRequests({}, 'html_403');
  await phone.updateItem(museum.id, { title: 'Gallery' });

  await advanceTime(FIVE_ATTEMPTS_MS);

  expect(phone.engine.connectivity.isOnline).toBe(false);
  expect(phone.getReviews()).toEqual([]);
});

describe.each([
  ['the server keeps answering with 500', 'internal_error'],
  ['a proxy keeps blocking', 'html_403'],
] as const)('an edit that %s', (_, fault) => {
  let endFault: () => void;

  beforeEach(async () => {
    endFault = phone.server.failRequests({ method: 'PATCH' }, fault);
    await phone.updateItem(museum.id, { title: 'Gallery' });
  });

  it('is listed after the fifth attempt', async () => {
    await advanceTime(FIVE_ATTEMPTS_MS - 1);
    expect(phone.getReviews()).toEqual([]);

    await advanceTime(1);

    expect(phone.getReviews()).toMatchObject([{ reason: 'stalled' }]);
  });

  it('is sent at once on Retry', async () => {
    await advanceTime(FIVE_ATTEMPTS_MS);
    endFault();

    await applyFirstEntry();

    expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
  });

  it('lets the next edit through on Discard', async () => {
    await phone.updateItem(museum.id, { costMinor: 900 });
    await advanceTime(FIVE_ATTEMPTS_MS);
    endFault();

    phone.engine.reviews.discardEntry(phone.getReviews()[0]!);
    await advanceTime();

    expect(phone.getServerItems()).toMatchObject([{ title: 'Museum', costMinor: 900 }]);
  });
});
