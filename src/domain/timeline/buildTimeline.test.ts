import { chooseOptions } from '@/domain/branches/choices';

import { buildCostLine, FIRST_DAY } from '../../../test/factories';
import {
  applyEdit,
  buildPlan,
  buildPricedOption,
  buildTimes,
  getItemByTitle,
  getOptionByName,
  listDayTitles,
} from '../../../test/planFactories';
import { buildTimeline } from './buildTimeline';
import { resolveFinalPlan } from './finalPlan';
import { getNodeTitle } from './nodes';
import { findUpNext } from './upNext';

const THREE_OPTIONS = [
  buildPricedOption('Ramen', 30),
  buildPricedOption('Sushi', 45),
  buildPricedOption('Kaiseki', 60),
];
const HOTEL = {
  kind: 'stay',
  title: 'Hotel',
  costMinor: 300,
  ...buildTimes('15:00'),
  endAt: '2027-04-07T09:00:00.000Z',
};

function listOverlappingTitles(timeline) {
  const itemIds = timeline.days.flatMap((day) => Object.keys(day.overlapByItemId));
  return timeline.snapshot.items.filter(({ id }) => itemIds.includes(id)).map(({ title }) => title);
}

describe('buildTimeline', () => {
  it('lists every date of the trip, with or without plans', () => {
    expect(buildPlan([]).days.map((day) => [day.dayNumber, day.date])).toEqual([
      [1, '2027-04-05'],
      [2, '2027-04-06'],
      [3, '2027-04-07'],
    ]);
  });

  it("gives a branch one slot in its day's sequence", () => {
    const timeline = buildPlan([
      { title: 'Museum' },
      { label: 'Dinner', options: THREE_OPTIONS },
      { title: 'Taxi' },
    ]);

    expect(listDayTitles(timeline)).toEqual(['Museum', 'Dinner', 'Taxi']);
  });

  it('orders equal sort indexes by ID', () => {
    const timeline = buildPlan([
      { id: 'b', title: 'Second', sortIndex: 5 },
      { id: 'a', title: 'First', sortIndex: 5 },
    ]);

    expect(listDayTitles(timeline)).toEqual(['First', 'Second']);
  });

  it('counts the cheapest and the most expensive option of an undecided branch', () => {
    const timeline = buildPlan([{ costMinor: 100 }, { options: THREE_OPTIONS }]);

    expect(timeline.totalRange).toEqual({ minMinor: 130, maxMinor: 160 });
  });

  it('counts only the chosen option of a decided branch', () => {
    const timeline = buildPlan([{ costMinor: 100 }, { options: THREE_OPTIONS }]);

    const edited = applyEdit(timeline, chooseOptions([getOptionByName(timeline, 'Sushi')]));

    expect(edited.totalRange).toEqual({ minMinor: 145, maxMinor: 145 });
  });

  it('adds the free cost lines to the total', () => {
    const costLines = [buildCostLine({ amountMinor: 20 }), buildCostLine({ amountMinor: null })];

    expect(buildPlan([{ costMinor: 100 }], { costLines }).totalRange).toEqual({
      minMinor: 120,
      maxMinor: 120,
    });
  });

  it("keeps a branch outside the trip's dates whole, and counts it", () => {
    const timeline = buildPlan([{ day: '2027-04-09', options: THREE_OPTIONS }]);

    expect(timeline.days.at(-1)).toMatchObject({
      date: '2027-04-09',
      dayNumber: null,
      nodes: [{ options: { length: 3 } }],
    });
    expect(timeline.totalRange).toEqual({ minMinor: 30, maxMinor: 60 });
  });

  it('shows an item whose option was deleted on the main line', () => {
    expect(listDayTitles(buildPlan([{ title: 'Museum', optionId: 'deleted-option' }]))).toEqual(['Museum']);
  });

  it('keeps the identity of every day but the one whose choice changed', () => {
    const timeline = buildPlan([HOTEL, { day: '2027-04-06', options: THREE_OPTIONS }, { day: '2027-04-07' }]);

    const edited = applyEdit(timeline, chooseOptions([getOptionByName(timeline, 'Sushi')]));

    expect(edited.days.map((day, index) => day === timeline.days[index])).toEqual([true, false, true]);
  });

  it('keeps the identity of the unchanged nodes of a changed day', () => {
    const timeline = buildPlan([{ title: 'Museum' }, { options: THREE_OPTIONS }]);

    const edited = applyEdit(timeline, chooseOptions([getOptionByName(timeline, 'Sushi')]));

    expect(edited.days[0]!.nodes[0]).toBe(timeline.days[0]!.nodes[0]);
  });

  it('keeps the identity of a day whose records were fetched again', () => {
    const timeline = buildPlan([{ options: THREE_OPTIONS }]);

    expect(buildTimeline(JSON.parse(JSON.stringify(timeline.snapshot)), timeline).days[0]).toBe(
      timeline.days[0],
    );
  });
});

describe('stays', () => {
  it('continue on each later day up to the check-out', () => {
    expect(buildPlan([HOTEL]).days.map((day) => day.stays)).toMatchObject([
      [],
      [{ nightNumber: 2, nightCount: 2 }],
      [{ nightNumber: null, nightCount: 2 }],
    ]);
  });

  it('count once, on their first day', () => {
    expect(buildPlan([HOTEL]).days.map((day) => day.costRange.maxMinor)).toEqual([300, 0, 0]);
  });

  it('do not continue from an option that is not chosen', () => {
    expect(buildPlan([{ options: [{ name: 'A', items: [HOTEL] }] }]).days[1].stays).toEqual([]);
  });
});

describe('arrivals', () => {
  it('list overnight transport on its end date in the end zone', () => {
    const flight = {
      title: 'Flight',
      kind: 'transport',
      endTimeZone: 'Asia/Tokyo',
      ...buildTimes('09:00', '22:00'),
    };

    expect(buildPlan([flight]).days.map((day) => day.arrivals)).toMatchObject([
      [],
      [{ title: 'Flight' }],
      [],
    ]);
  });

  it('omit transport that ends on its first day', () => {
    const train = { kind: 'transport', ...buildTimes('09:00', '22:00') };

    expect(buildPlan([train]).days.flatMap((day) => day.arrivals)).toEqual([]);
  });
});

describe('overlaps', () => {
  const tour = { title: 'Tour', ...buildTimes('14:00', '17:00') };

  it('mark every item inside a longer one', () => {
    const timeline = buildPlan([
      tour,
      { title: 'Tea', ...buildTimes('14:30', '15:00') },
      { title: 'Call', ...buildTimes('16:00') },
    ]);

    expect(listOverlappingTitles(timeline)).toEqual(['Tour', 'Tea', 'Call']);
  });

  it('name the other item', () => {
    const timeline = buildPlan([tour, { title: 'Tea', ...buildTimes('14:30', '15:00') }]);

    expect(timeline.days[0].overlapByItemId[getItemByTitle(timeline, 'Tea').id].title).toBe('Tour');
  });

  it('exclude an item that starts when the previous one ends', () => {
    expect(listOverlappingTitles(buildPlan([tour, buildTimes('17:00', '18:00')]))).toEqual([]);
  });

  it('exclude stays', () => {
    expect(listOverlappingTitles(buildPlan([tour, HOTEL]))).toEqual([]);
  });

  it('follow the chosen option', () => {
    const options = [
      { name: 'A', items: [{ title: 'Tea', ...buildTimes('15:00') }], isChosen: true },
      { name: 'B', items: [{ title: 'Cake', ...buildTimes('15:00') }] },
    ];

    expect(listOverlappingTitles(buildPlan([tour, { options }]))).toEqual(['Tour', 'Tea']);
  });

  it('reach across midnight', () => {
    const nightTrain = { title: 'Train', ...buildTimes('22:00'), endAt: '2027-04-06T07:00:00.000Z' };
    const breakfast = { title: 'Breakfast', ...buildTimes('08:00', '08:30', '2027-04-06') };

    expect(listOverlappingTitles(buildPlan([nightTrain, breakfast]))).toEqual(['Train', 'Breakfast']);
  });
});

describe('resolveFinalPlan', () => {
  const listFinalTitles = (timeline) => resolveFinalPlan(timeline)[0].nodes.map(getNodeTitle);

  it("replaces a decided branch with its chosen option's items", () => {
    const options = [buildPricedOption('Ramen', 30), buildPricedOption('Sushi', 45, { isChosen: true })];

    expect(listFinalTitles(buildPlan([{ options }, { title: 'Taxi' }]))).toEqual(['Sushi', 'Taxi']);
  });

  it('keeps an undecided branch', () => {
    expect(listFinalTitles(buildPlan([{ label: 'Dinner', options: THREE_OPTIONS }]))).toEqual(['Dinner']);
  });

  it('puts a main-line item between the option items that surround it in time', () => {
    const items = [
      { title: 'Hike', ...buildTimes('09:00') },
      { title: 'Spa', ...buildTimes('15:00') },
    ];
    const timeline = buildPlan([
      { options: [{ name: 'A', items, isChosen: true }] },
      { title: 'Lunch', ...buildTimes('12:00') },
    ]);

    expect(listFinalTitles(timeline)).toEqual(['Hike', 'Lunch', 'Spa']);
  });
});

describe('findUpNext', () => {
  const toEpochMs = (time, day = FIRST_DAY) => Date.parse(buildTimes(time, null, day).startAt);
  const museum = { title: 'Museum', ...buildTimes('10:00', '12:00') };
  const lunch = { title: 'Lunch', ...buildTimes('13:00') };

  it.each([
    ['09:00', 'Walk'],
    ['11:00', 'Museum'],
    ['12:30', 'Lunch'],
  ])('at %s returns %s', (time, expectedTitle) => {
    const timeline = buildPlan([{ title: 'Walk' }, museum, lunch]);

    expect(getNodeTitle(findUpNext(timeline, toEpochMs(time)).node)).toBe(expectedTitle);
  });

  it('returns the time until the start', () => {
    expect(findUpNext(buildPlan([museum]), toEpochMs('09:59')).startsInMs).toBe(60_000);
  });

  it('skips an item that is done', () => {
    const timeline = buildPlan([{ ...museum, done: true }, lunch]);

    expect(getNodeTitle(findUpNext(timeline, toEpochMs('11:00')).node)).toBe('Lunch');
  });

  it("returns null after the day's last item", () => {
    expect(findUpNext(buildPlan([museum]), toEpochMs('12:01'))).toBeNull();
  });

  it("returns null until the trip starts in the trip's zone", () => {
    expect(findUpNext(buildPlan([museum]), toEpochMs('23:59', '2027-04-04'))).toBeNull();
  });
});
