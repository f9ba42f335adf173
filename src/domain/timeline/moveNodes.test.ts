import { buildTrip } from '../../../test/factories';
import {
  applyEdit,
  buildPlan,
  buildPricedOption,
  buildTimes,
  getItemByTitle,
  getOptionByName,
  listDayTitles,
  listOptionTitles,
} from '../../../test/planFactories';
import { moveItemIntoOption, moveItemOutOfOption, moveNodeToDay, moveTimelineNode } from './moveNodes';
import { toItemNode } from './nodes';

const MUSEUM = { title: 'Museum', ...buildTimes('09:00', '10:30') };
const LUNCH = { title: 'Lunch', ...buildTimes('12:00', '13:00') };

function dragItem(timeline, title, toIndex) {
  return moveTimelineNode(timeline, toItemNode(getItemByTitle(timeline, title)), toIndex);
}

describe('moveTimelineNode', () => {
  it('moves an item without a time anywhere', () => {
    const timeline = buildPlan([MUSEUM, LUNCH, { title: 'Walk' }]);

    expect(listDayTitles(applyEdit(timeline, dragItem(timeline, 'Walk', 0).changes))).toEqual([
      'Walk',
      'Museum',
      'Lunch',
    ]);
  });

  it('moves a timed item past an untimed one without a conflict', () => {
    expect(dragItem(buildPlan([MUSEUM, { title: 'Walk' }, LUNCH]), 'Museum', 1).type).toBe('moved');
  });

  it('changes nothing for a drop at the same index', () => {
    expect(dragItem(buildPlan([MUSEUM, LUNCH]), 'Lunch', 1)).toEqual({ type: 'moved', changes: [] });
  });

  it('reorders the items of an option', () => {
    const timeline = buildPlan([{ options: [{ name: 'A', items: [{ title: 'Tea' }, { title: 'Cake' }] }] }]);

    expect(listOptionTitles(applyEdit(timeline, dragItem(timeline, 'Tea', 1).changes), 'A')).toEqual([
      'Cake',
      'Tea',
    ]);
  });

  it("suggests the previous item's end for an item moved later", () => {
    expect(dragItem(buildPlan([MUSEUM, LUNCH]), 'Museum', 1).suggestion.times).toMatchObject(
      buildTimes('13:00', '14:30'),
    );
  });

  it("suggests ending at the next item's start for an item moved earlier", () => {
    expect(dragItem(buildPlan([MUSEUM, LUNCH]), 'Lunch', 0).suggestion.times).toMatchObject(
      buildTimes('08:00', '09:00'),
    );
  });

  it('suggests no time before midnight', () => {
    const timeline = buildPlan([buildTimes('00:20'), LUNCH]);

    expect(dragItem(timeline, 'Lunch', 0).suggestion.times).toMatchObject(buildTimes('00:00', '01:00'));
  });

  it("has no suggestion if no time of the item's own day fits", () => {
    const tokyoBreakfast = {
      title: 'Breakfast',
      timeZone: 'Asia/Tokyo',
      startAt: '2027-04-04T23:00:00.000Z',
    };

    expect(dragItem(buildPlan([tokyoBreakfast, buildTimes('20:00')]), 'Breakfast', 1).suggestion).toBeNull();
  });

  it('applies the position and the suggested time together', () => {
    const timeline = buildPlan([MUSEUM, LUNCH]);

    const edited = applyEdit(timeline, dragItem(timeline, 'Museum', 1).suggestion.changes);

    expect(edited.days[0].nodes[1].item).toMatchObject({ title: 'Museum', ...buildTimes('13:00', '14:30') });
  });

  it('applies the position and removes the time together', () => {
    const timeline = buildPlan([MUSEUM, LUNCH]);

    const edited = applyEdit(timeline, dragItem(timeline, 'Museum', 1).removeTimeChanges);

    expect(edited.days[0].nodes[1].item).toMatchObject({ title: 'Museum', startAt: null, endAt: null });
  });

  it("keeps a stay's check-out when its check-in time changes", () => {
    const hotel = { kind: 'stay', title: 'Hotel', ...buildTimes('11:00'), endAt: '2027-04-07T09:00:00.000Z' };
    const timeline = buildPlan([hotel, LUNCH]);

    const edited = applyEdit(timeline, dragItem(timeline, 'Hotel', 1).suggestion.changes);

    expect(getItemByTitle(edited, 'Hotel')).toMatchObject({
      ...buildTimes('13:00'),
      endAt: '2027-04-07T09:00:00.000Z',
    });
  });

  it("shifts all of a branch's items by the same offset", () => {
    const options = [
      { name: 'A', items: [MUSEUM], isChosen: true },
      { name: 'B', items: [{ title: 'Zoo', ...buildTimes('09:30') }] },
    ];
    const timeline = buildPlan([{ options }, LUNCH]);

    const edited = applyEdit(
      timeline,
      moveTimelineNode(timeline, timeline.branches[0], 1).suggestion.changes,
    );

    expect(edited.days[0].nodes[1].options).toMatchObject([
      { items: [buildTimes('13:00', '14:30')] },
      { items: [buildTimes('13:30')] },
    ]);
  });
});

describe('moveNodeToDay', () => {
  it('keeps the local clock time across a daylight saving transition', () => {
    const trip = buildTrip({ startDate: '2027-03-27', endDate: '2027-03-29' });
    const timeline = buildPlan([{ day: '2027-03-27', startAt: '2027-03-27T08:00:00.000Z' }], { trip });

    const edited = applyEdit(timeline, moveNodeToDay(timeline, timeline.days[0].nodes[0], '2027-03-29'));

    expect(edited.snapshot.items).toMatchObject([{ day: '2027-03-29', startAt: '2027-03-29T07:00:00.000Z' }]);
  });

  it('moves a branch with its items to its chronological position', () => {
    const nextDayLunch = { title: 'Lunch', ...buildTimes('12:00', null, '2027-04-06') };
    const timeline = buildPlan([
      { label: 'Morning', options: [{ name: 'A', items: [MUSEUM] }] },
      nextDayLunch,
    ]);

    const edited = applyEdit(timeline, moveNodeToDay(timeline, timeline.branches[0], '2027-04-06'));

    expect(listDayTitles(edited, '2027-04-06')).toEqual(['Morning', 'Lunch']);
    expect(getItemByTitle(edited, 'Museum')).toMatchObject(buildTimes('09:00', '10:30', '2027-04-06'));
  });
});

describe('moving between the main line and an option', () => {
  const timeline = buildPlan([
    { label: 'Dinner', options: [buildPricedOption('Ramen', 30)] },
    { title: 'Taxi' },
  ]);

  it('appends an item to an option', () => {
    const changes = moveItemIntoOption(
      timeline,
      getItemByTitle(timeline, 'Taxi'),
      getOptionByName(timeline, 'Ramen'),
    );

    expect(listOptionTitles(applyEdit(timeline, changes), 'Ramen')).toEqual(['Ramen', 'Taxi']);
  });

  it('puts an item that leaves an option directly after its branch', () => {
    const changes = moveItemOutOfOption(timeline, getItemByTitle(timeline, 'Ramen'));

    expect(listDayTitles(applyEdit(timeline, changes))).toEqual(['Dinner', 'Ramen', 'Taxi']);
  });
});
