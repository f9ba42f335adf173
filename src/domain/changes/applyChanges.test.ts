import {
  buildBranch,
  buildItem,
  buildOption,
  buildRecordBase,
  buildSnapshot,
  TRIP_ID,
  USER_ID,
} from '../../../test/factories';
import { applyChanges, applyChangeSets } from './applyChanges';
import { buildCreateChange, buildDeleteChange, buildUpdateChanges, getRecordFields } from './buildChanges';
import { invertChanges } from './invertChanges';

const museum = buildItem({ title: 'Museum' });
const branch = buildBranch();
const option = buildOption({ branchId: branch.id });
const vote = { tripId: TRIP_ID, branchId: branch.id, userId: USER_ID, optionId: option.id };
const snapshot = buildSnapshot({ items: [museum], branches: [branch], options: [option], votes: [vote] });
const deleteOption = { id: 'delete', changes: [buildDeleteChange('options', option)] };

it('builds an update from only the fields that differ', () => {
  const [change] = buildUpdateChanges('items', museum, { title: 'Gallery', links: [], notes: undefined });

  expect([change?.fields, change?.previousFields]).toEqual([{ title: 'Gallery' }, { title: 'Museum' }]);
});

it('builds no update when nothing differs', () => {
  expect(buildUpdateChanges('items', museum, { title: 'Museum' })).toEqual([]);
});

it('does not duplicate a created record that the snapshot already holds', () => {
  const create = buildCreateChange('items', museum.id, getRecordFields<'items'>(museum));

  expect(applyChanges(snapshot, [create], USER_ID).items).toEqual([museum]);
});

it('restores the record when an update is inverted', () => {
  const changes = buildUpdateChanges('items', museum, { title: 'Gallery', costMinor: 0 });

  expect(applyChanges(snapshot, [...changes, ...invertChanges(changes)], USER_ID)).toEqual(snapshot);
});

it('unlinks the to-dos of a deleted item', () => {
  const todos = [{ ...buildRecordBase(), text: 'Buy tickets', done: false, itemId: museum.id }];

  const result = applyChanges({ ...snapshot, todos }, [buildDeleteChange('items', museum)], USER_ID);

  expect(result.todos).toMatchObject([{ text: 'Buy tickets', itemId: null }]);
});

it('hides the votes for a deleted option', () => {
  expect(applyChangeSets(snapshot, [deleteOption], USER_ID).votes).toEqual([]);
});

it('shows the votes again when the delete is undone', () => {
  const undo = { id: 'undo', changes: invertChanges(deleteOption.changes) };

  expect(applyChangeSets(snapshot, [deleteOption, undo], USER_ID).votes).toEqual([vote]);
});
