import {
  findScheduleError,
  getScheduleMinutes,
  moveStartTime,
  resolveEndDate,
  setStartDate,
  toItemTimes,
  toSchedule,
} from './schedule';

function buildSchedule(overrides) {
  return {
    startDate: '2027-04-10',
    startTime: '10:00',
    timeZone: 'Europe/Berlin',
    endDate: null,
    endTime: '11:30',
    endTimeZone: null,
    ...overrides,
  };
}

describe('resolveEndDate', () => {
  it('puts an earlier clock time on the next date', () => {
    const schedule = buildSchedule({ startTime: '20:25', endTime: '00:45' });

    expect(resolveEndDate(schedule)).toBe('2027-04-11');
    expect(getScheduleMinutes(schedule)).toBe(260);
  });

  it('puts an arrival across the date line on the previous date', () => {
    const schedule = buildSchedule({
      startTime: '00:30',
      timeZone: 'Asia/Tokyo',
      endTime: '18:30',
      endTimeZone: 'America/Los_Angeles',
    });

    expect(resolveEndDate(schedule)).toBe('2027-04-09');
    expect(getScheduleMinutes(schedule)).toBe(600);
  });
});

it.each([
  [{}, null],
  [{ startTime: null }, null],
  [{ endTime: '10:00' }, 'endNotAfterStart'],
  [{ endDate: '2027-04-09' }, 'endNotAfterStart'],
  [{ startTime: null, endDate: '2027-04-09' }, 'endNotAfterStart'],
  [{ startDate: '2027-03-28', startTime: '02:30' }, 'nonexistentStart'],
  [{ startDate: '2027-03-27', endTime: '02:30' }, 'nonexistentEnd'],
])('finds in a schedule with %j the error %s', (overrides, expected) => {
  expect(findScheduleError(buildSchedule(overrides))).toBe(expected);
});

it.each([{}, { endDate: '2027-04-14' }, { endTimeZone: 'Asia/Tokyo' }, { startTime: null, endTime: null }])(
  'reads a stored schedule with %j back unchanged',
  (overrides) => {
    expect(toSchedule(toItemTimes(buildSchedule(overrides)))).toEqual(buildSchedule(overrides));
  },
);

it('stores no end zone if it equals the start zone', () => {
  expect(toItemTimes(buildSchedule({ endTimeZone: 'Europe/Berlin' })).endTimeZone).toBeNull();
});

it('moves an explicit end date with the start date', () => {
  expect(setStartDate(buildSchedule({ endDate: '2027-04-14' }), '2027-04-12').endDate).toBe('2027-04-16');
});

describe('moveStartTime', () => {
  it('keeps the duration', () => {
    expect(moveStartTime(buildSchedule(), '14:00').endTime).toBe('15:30');
  });

  it('keeps an arrival time in another zone', () => {
    expect(moveStartTime(buildSchedule({ endTimeZone: 'Asia/Tokyo' }), '14:00').endTime).toBe('11:30');
  });

  it('removes the end with the start', () => {
    expect(moveStartTime(buildSchedule(), null)).toMatchObject({ startTime: null, endTime: null });
  });
});
