import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { addOption } from '@/domain/branches/editOptions';
import { invertChanges } from '@/domain/changes/invertChanges';

import { buildRecordBase, FIRST_DAY } from '../../../test/factories';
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
import { createItem, deleteItems, getDefaultTimeZone, updateItem } from './editItems';
import { findExceededLimit } from './exceededLimits';

const NEW_ITEM = { day: FIRST_DAY, kind: 'sight', title: 'New', timeZone: 'Europe/Berlin' };

function addItem(timeline, fields) {
  return applyEdit(timeline, createItem(timeline, { ...NEW_ITEM, ...fields }, randomUUID));
}

function editItem(timeline, title, fields) {
  return applyEdit(timeline, updateItem(timeline, getItemByTitle(timeline, title), fields));
}

describe('createItem', () => {
  it('orders timed items chronologically and appends an item without a time', () => {
    const newItems = [
      { title: '18:00', ...buildTimes('18:00') },
      { title: '08:00', ...buildTimes('08:00') },
      { title: 'Any time' },
    ];

    expect(listDayTitles(newItems.reduce(addItem, buildPlan([])))).toEqual(['08:00', '18:00', 'Any time']);
  });

  it('takes the midpoint between its neighbours and changes nothing else', () => {
    const timeline = buildPlan([buildTimes('08:00'), buildTimes('18:00')]);

    const changes = createItem(timeline, { ...NEW_ITEM, ...buildTimes('12:00') }, randomUUID);

    expect(changes).toMatchObject([{ action: 'create', fields: { sortIndex: 1536 } }]);
  });

  it('renumbers the day when no gap remains', () => {
    const timeline = buildPlan([
      { sortIndex: 7, ...buildTimes('08:00') },
      { sortIndex: 8, ...buildTimes('18:00') },
    ]);

    expect(addItem(timeline, buildTimes('12:00')).days[0].nodes.map(({ item }) => item)).toMatchObject([
      { sortIndex: 1024 },
      { sortIndex: 2048, title: 'New' },
      { sortIndex: 3072 },
    ]);
  });

  it('adds an item to an option', () => {
    const timeline = buildPlan([{ options: [buildPricedOption('Ramen', 30)] }]);

    const edited = addItem(timeline, { optionId: getOptionByName(timeline, 'Ramen').option.id });

    expect(listOptionTitles(edited, 'Ramen')).toEqual(['Ramen', 'New']);
  });
});

describe('updateItem', () => {
  it.each([
    { name: 'Ramn', expected: 'Ramen' },
    { name: 'Cheap and quick', expected: 'Cheap and quick' },
  ])('names the option $name $expected when its only item, Ramn, is retitled', ({ name, expected }) => {
    const timeline = buildPlan([{ options: [{ name, items: [{ title: 'Ramn' }] }] }]);

    const changes = updateItem(timeline, getItemByTitle(timeline, 'Ramn'), { title: 'Ramen' });

    expect(applyEdit(timeline, changes).snapshot.options).toMatchObject([{ name: expected }]);
  });

  it('moves an item to the position of its new start time', () => {
    const timeline = buildPlan([
      { title: 'Museum', ...buildTimes('10:00') },
      { title: 'Park', ...buildTimes('14:00') },
    ]);

    expect(listDayTitles(editItem(timeline, 'Museum', buildTimes('16:00')))).toEqual(['Park', 'Museum']);
  });

  it('leaves an item before its untimed neighbour if its new time still fits', () => {
    const timeline = buildPlan([{ title: 'Museum', ...buildTimes('10:00') }, { title: 'Walk' }]);

    expect(listDayTitles(editItem(timeline, 'Museum', buildTimes('11:00')))).toEqual(['Museum', 'Walk']);
  });

  it('changes only the fields that differ from the opened record', () => {
    const timeline = buildPlan([{ title: 'Museum', costMinor: 100 }]);
    const openedItem = getItemByTitle(timeline, 'Museum');
    const editedByOtherMember = editItem(timeline, 'Museum', { costMinor: 200 });

    const changes = updateItem(editedByOtherMember, openedItem, { title: 'Gallery', costMinor: 100 });

    expect(changes.map((change) => change.fields)).toEqual([{ title: 'Gallery' }]);
  });

  it('moves a branch to the position of its first start time', () => {
    const timeline = buildPlan([
      { title: 'Park', ...buildTimes('14:00') },
      { label: 'Lunch', options: [buildPricedOption('Ramen', 30)] },
    ]);

    expect(listDayTitles(editItem(timeline, 'Ramen', buildTimes('12:00')))).toEqual(['Lunch', 'Park']);
  });

  it("moves an option's item to the main line when its day changes", () => {
    const timeline = buildPlan([{ options: [buildPricedOption('Ramen', 30)] }]);

    expect(listDayTitles(editItem(timeline, 'Ramen', { day: '2027-04-06' }), '2027-04-06')).toEqual([
      'Ramen',
    ]);
  });
});

describe('deleteItems', () => {
  const todo = { ...buildRecordBase(), text: 'Book', done: false, itemId: 'museum' };
  const timeline = buildPlan([{ id: 'museum' }], { todos: [todo] });
  const changes = deleteItems(timeline, timeline.snapshot.items);

  it("keeps the item's to-dos, unlinked", () => {
    expect(applyEdit(timeline, changes).snapshot).toMatchObject({ items: [], todos: [{ itemId: null }] });
  });

  it('links the to-dos again on undo', () => {
    const undone = applyEdit(applyEdit(timeline, changes), invertChanges(changes));

    expect(undone.snapshot.todos).toMatchObject([{ itemId: 'museum' }]);
  });
});

describe('getDefaultTimeZone', () => {
  const timeline = buildPlan([{ day: '2027-04-06', kind: 'transport', endTimeZone: 'Asia/Tokyo' }]);

  it("returns the previous item's end zone", () => {
    expect(getDefaultTimeZone(timeline, { day: '2027-04-07', optionId: null })).toBe('Asia/Tokyo');
  });

  it("returns the trip's zone before the first item", () => {
    expect(getDefaultTimeZone(timeline, { day: FIRST_DAY, optionId: null })).toBe('Europe/Berlin');
  });
});

describe('findExceededLimit', () => {
  it.each([
    [4999, null],
    [5000, { name: 'itemsPerTrip', maxCount: 5000 }],
  ])('for an item added to %i returns %j', (itemCount, expected) => {
    const timeline = buildPlan(range(itemCount).map(() => ({})));

    expect(findExceededLimit(timeline.snapshot, createItem(timeline, NEW_ITEM, randomUUID))).toEqual(
      expected,
    );
  });

  it.each([
    [11, null],
    [12, { name: 'optionsPerBranch', maxCount: 12 }],
  ])('for an option added to %i returns %j', (optionCount, expected) => {
    const timeline = buildPlan([
      { options: range(optionCount).map((index) => ({ name: `Option ${index}` })) },
    ]);

    expect(
      findExceededLimit(timeline.snapshot, addOption(timeline.branches[0], {}, randomUUID).changes),
    ).toEqual(expected);
  });
});
