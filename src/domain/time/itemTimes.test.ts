import { buildItem } from '../../../test/factories';
import { findOtherTimeZone, getEndDayOffset, moveTimesToDay } from './itemTimes';

describe('moveTimesToDay', () => {
  it('keeps 09:00 in Berlin across the change to summer time', () => {
    const item = buildItem({ day: '2027-03-10', startAt: '2027-03-10T08:00:00.000Z' });

    expect(moveTimesToDay(item, '2027-04-03').startAt).toBe('2027-04-03T07:00:00.000Z');
  });

  it('keeps the clock time of the end in the end zone', () => {
    const item = buildItem({
      day: '2027-03-20',
      endAt: '2027-03-21T01:30:00.000Z',
      endTimeZone: 'Asia/Tokyo',
    });

    expect(moveTimesToDay(item, '2027-04-03').endAt).toBe('2027-04-04T01:30:00.000Z');
  });

  it('leaves an item without a time untimed', () => {
    expect(moveTimesToDay(buildItem(), '2027-04-06')).toEqual({
      day: '2027-04-06',
      startAt: null,
      endAt: null,
    });
  });

  it('keeps the duration when the start falls into the skipped hour', () => {
    const item = buildItem({
      day: '2027-03-27',
      startAt: '2027-03-27T01:30:00.000Z',
      endAt: '2027-03-27T02:15:00.000Z',
    });

    expect(moveTimesToDay(item, '2027-03-28')).toMatchObject({
      startAt: '2027-03-28T01:30:00.000Z',
      endAt: '2027-03-28T02:15:00.000Z',
    });
  });
});

describe('findOtherTimeZone', () => {
  const instant = '2027-04-05T08:00:00.000Z';

  it('does not flag an alias of the trip zone', () => {
    expect(
      findOtherTimeZone(buildItem({ startAt: instant, timeZone: 'Asia/Calcutta' }), 'Asia/Kolkata'),
    ).toBeUndefined();
  });

  it('flags an end in another zone', () => {
    expect(findOtherTimeZone(buildItem({ endAt: instant, endTimeZone: 'Asia/Tokyo' }), 'Europe/Berlin')).toBe(
      'Asia/Tokyo',
    );
  });

  it('does not flag an item without a time', () => {
    expect(findOtherTimeZone(buildItem({ timeZone: 'Asia/Tokyo' }), 'Europe/Berlin')).toBeUndefined();
  });
});

it('counts the nights of a stay by local dates', () => {
  const stay = buildItem({ day: '2027-04-05', endAt: '2027-04-08T23:00:00.000Z', timeZone: 'Asia/Tokyo' });

  expect(getEndDayOffset(stay)).toBe(4);
});
