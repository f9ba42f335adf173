import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChanges,
  getRecordFields,
} from '@/domain/changes/buildChanges';
import type { RecordChange } from '@/domain/changes/types';
import { getMoneyFormatter } from '@/domain/money/formatMoney';
import { createTimeFormatter } from '@/domain/time/formatTimes';

import {
  buildAlbumEntry,
  buildBranch,
  buildItem,
  buildOption,
  buildSnapshot,
  buildTrip,
} from '../../../test/factories';
import { describeChanges } from './describeChanges';

const branch = buildBranch({ label: 'Dinner' });
const ramen = buildOption({ branchId: branch.id, name: 'Ramen' });

function listLines(changes: RecordChange[]) {
  const descriptions = describeChanges(changes, {
    snapshot: buildSnapshot({ branches: [branch], options: [ramen] }),
    formatAmount: getMoneyFormatter('EUR', 'en-US').formatAmount,
    timeFormatter: createTimeFormatter(true),
  });
  return descriptions.flatMap(({ action, title, fields }) => [
    `${action}: ${title}`,
    ...fields.map(({ label, value }) => `${label}: ${value}`),
  ]);
}

it('describes every filled field of a new item', () => {
  const item = buildItem({ startAt: '2027-04-05T08:00:00.000Z', costMinor: 1250, reservationCode: 'K7Q2' });

  expect(listLines([buildCreateChange('items', item.id, getRecordFields<'items'>(item))])).toEqual([
    'New plan: Museum',
    'Day: Mon, Apr 5',
    'Time: 10:00 CEST',
    'Cost: €12.50',
    'Reservation code: K7Q2',
  ]);
});

it('describes a new trip with no ISO date or zone ID', () => {
  expect(listLines([buildCreateChange('trips', 'trip', getRecordFields<'trips'>(buildTrip()))])).toEqual([
    'New trip: Berlin in spring',
    'Destination: Berlin, Germany',
    'Dates: Apr 5 – 7, 2027',
    'Time zone: Berlin',
    'Travellers: 1',
  ]);
});

it('describes a phrase with its translation', () => {
  const fields = { source: 'Thank you', target: 'Danke', lang: 'de', transliteration: null };

  expect(listLines([buildCreateChange('phrases', 'phrase', fields)])).toEqual([
    'New phrase: Thank you',
    'Translation: Danke',
  ]);
});

it('names an album photo without a caption by its type', () => {
  const change = buildDeleteChange('albumEntries', buildAlbumEntry({ type: 'photo' }));

  expect(listLines([change])).toEqual(['You tried to delete this album entry: Photo']);
});

it('names the chosen option', () => {
  const changes = buildUpdateChanges('branches', branch, { chosenOptionId: ramen.id });

  expect(listLines(changes)).toEqual(['Edited decision: Dinner', 'Choice: Ramen']);
});

it('describes a vote for an option that is gone', () => {
  const vote = {
    action: 'vote',
    resource: 'votes',
    branchId: branch.id,
    optionId: 'gone',
    previousOptionId: null,
  } as const;

  expect(listLines([vote])).toEqual(['Your vote: Dinner', 'Option: A deleted option']);
});

it('leaves out renumbered neighbours', () => {
  const reorder = buildUpdateChanges('branches', branch, { sortIndex: 4096 });

  expect(listLines([buildDeleteChange('items', buildItem()), ...reorder])).toEqual([
    'You tried to delete this plan: Museum',
  ]);
});
