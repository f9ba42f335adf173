import { UNSYNCED_UPDATED_AT } from '@/domain/changes/types';

import { buildAlbumEntry, buildTrip } from '../../../test/factories';
import { buildEntryFields, groupEntriesByDay } from './albumEntries';

describe('groupEntriesByDay', () => {
  it('lists the entries without a day, then the days in calendar order', () => {
    const entries = ['2027-04-06', null, '2027-03-22'].map((day) => buildAlbumEntry({ day }));

    expect(groupEntriesByDay(entries).map(({ date }) => date)).toEqual([null, '2027-03-22', '2027-04-06']);
  });

  it('orders a day by createdAt', () => {
    const later = buildAlbumEntry({ createdAt: '2027-04-05T12:00:00.000Z' });
    const earlier = buildAlbumEntry({ createdAt: '2027-04-05T09:00:00.000Z' });

    expect(groupEntriesByDay([later, earlier])[0]?.entries).toEqual([earlier, later]);
  });

  it('puts an unsynced entry last even if the device clock is behind', () => {
    const unsynced = buildAlbumEntry({
      createdAt: '2027-04-05T09:00:00.000Z',
      updatedAt: UNSYNCED_UPDATED_AT,
    });
    const synced = buildAlbumEntry({ createdAt: '2027-04-05T12:00:00.000Z' });

    expect(groupEntriesByDay([unsynced, synced])[0]?.entries).toEqual([synced, unsynced]);
  });
});

describe('buildEntryFields', () => {
  it.each([
    ['2027-04-04', null],
    ['2027-04-06', '2027-04-06'],
    ['2027-04-08', null],
  ])('on %s defaults the day of an Apr 5 – 7 trip to %s', (today, expectedDay) => {
    expect(buildEntryFields('note', buildTrip(), today).day).toBe(expectedDay);
  });
});
