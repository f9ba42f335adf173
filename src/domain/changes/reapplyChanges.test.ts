import { buildBranch, buildItem, buildOption } from '../../../test/factories';
import { buildCreateChange, buildUpdateChanges, getRecordFields } from './buildChanges';
import { omitAmounts, reapplyChanges } from './reapplyChanges';

const branch = buildBranch();
const option = buildOption({ branchId: branch.id });
const item = buildItem({ optionId: option.id, costMinor: 1200 });
const createItem = buildCreateChange('items', item.id, getRecordFields<'items'>(item));
const findOnlyBranch = ({ id }: { id: string }) => (id === branch.id ? branch : undefined);

it('puts a new item on the main line when its option is gone', () => {
  expect(reapplyChanges([createItem], findOnlyBranch)).toMatchObject([{ fields: { optionId: null } }]);
});

it('keeps an item in an option that the same edit creates', () => {
  const changes = [buildCreateChange('options', option.id, getRecordFields<'options'>(option)), createItem];

  expect(reapplyChanges(changes, findOnlyBranch)).toEqual(changes);
});

it('does not overwrite an existing record with the values of its create', () => {
  expect(reapplyChanges([createItem], () => ({ ...item, costMinor: 1500 }))).toEqual([]);
});

it('cannot choose an option that is gone', () => {
  expect(
    reapplyChanges(buildUpdateChanges('branches', branch, { chosenOptionId: option.id }), findOnlyBranch),
  ).toEqual([]);
});

it('cannot bring back a branch without its options', () => {
  expect(reapplyChanges(buildUpdateChanges('branches', branch, { label: 'Lunch' }), () => undefined)).toEqual(
    [],
  );
});

it('creates a record with a missing amount when amounts are omitted', () => {
  expect(omitAmounts([createItem])).toMatchObject([{ fields: { title: 'Museum', costMinor: null } }]);
});

it('drops an update of an amount alone when amounts are omitted', () => {
  expect(omitAmounts(buildUpdateChanges('items', item, { costMinor: 900 }))).toEqual([]);
});
