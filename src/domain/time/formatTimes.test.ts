import { buildItem } from '../../../test/factories';
import { createTimeFormatter, formatDuration } from './formatTimes';

const { formatItemTimes } = createTimeFormatter(true);

it.each([
  [0, '0 min'],
  [45, '45 min'],
  [600, '10 h'],
  [930, '15 h 30 min'],
  [1570, '26 h 10 min'],
  [5520, '3 d 20 h'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['18:30', '6:30 PM'],
])('formats %s on a 12-hour clock as %s', (time, expected) => {
  expect(createTimeFormatter(false).formatClockTime(time)).toBe(expected);
});

describe('formatItemTimes', () => {
  it('returns null for an item without a time', () => {
    expect(formatItemTimes(buildItem())).toBeNull();
  });

  it('shows a start in the zone of the item', () => {
    const item = buildItem({
      day: '2027-03-22',
      startAt: '2027-03-21T22:00:00.000Z',
      timeZone: 'Asia/Tokyo',
    });

    expect(formatItemTimes(item)).toBe('07:00 JST');
  });

  it('names a shared zone once', () => {
    const item = buildItem({ startAt: '2027-04-05T06:40:00.000Z', endAt: '2027-04-05T07:00:00.000Z' });

    expect(formatItemTimes(item)).toBe('08:40 – 09:00 CEST');
  });

  it.each([
    ['2027-04-05T07:00:00.000Z', '8:40 – 9:00 AM CEST'],
    ['2027-04-05T10:00:00.000Z', '8:40 AM – 12:00 PM CEST'],
    ['2027-04-06T07:00:00.000Z', '8:40 AM – 9:00 AM CEST +1'],
  ])('formats a 12-hour range that ends at %s as %s', (endAt, expected) => {
    const item = buildItem({ startAt: '2027-04-05T06:40:00.000Z', endAt });

    expect(createTimeFormatter(false).formatItemTimes(item)).toBe(expected);
  });

  it('marks an arrival on the next date with +1', () => {
    const flight = buildItem({
      day: '2027-03-20',
      startAt: '2027-03-20T10:00:00.000Z',
      endAt: '2027-03-21T01:30:00.000Z',
      endTimeZone: 'Asia/Tokyo',
    });

    expect(formatItemTimes(flight)).toBe('11:00\u00A0CET – 10:30\u00A0JST\u00A0+1');
  });

  it('marks an arrival on the previous date with −1', () => {
    const flight = buildItem({
      day: '2027-04-10',
      startAt: '2027-04-09T15:30:00.000Z',
      endAt: '2027-04-10T01:30:00.000Z',
      timeZone: 'Asia/Tokyo',
      endTimeZone: 'America/Los_Angeles',
    });

    expect(formatItemTimes(flight)).toBe('00:30\u00A0JST – 18:30\u00A0PDT\u00A0−1');
  });
});
