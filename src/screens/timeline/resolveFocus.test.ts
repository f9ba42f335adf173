import { buildPlan, buildPricedOption, getItemByTitle, getOptionByName } from '../../../test/planFactories';
import { resolveFocus } from './resolveFocus';

const timeline = buildPlan([
  { title: 'Museum' },
  { day: '2027-04-06', options: [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)] },
]);
const { node, option } = getOptionByName(timeline, 'Ramen');

it('resolves a main-line item to its own row', () => {
  const itemId = getItemByTitle(timeline, 'Museum').id;

  expect(resolveFocus(timeline, { itemId })).toEqual({ date: '2027-04-05', nodeId: itemId });
});

it('resolves an item in an option to its branch and that option', () => {
  const itemId = getItemByTitle(timeline, 'Ramen').id;

  expect(resolveFocus(timeline, { itemId })).toEqual({
    date: '2027-04-06',
    nodeId: node.id,
    optionId: option.id,
  });
});

it('resolves an option to its branch', () => {
  expect(resolveFocus(timeline, { optionId: option.id })?.nodeId).toBe(node.id);
});

it('falls back to the day if the item no longer exists', () => {
  expect(resolveFocus(timeline, { itemId: 'deleted', day: '2027-04-07' })).toEqual({ date: '2027-04-07' });
});

it('returns null if the item no longer exists and no day is given', () => {
  expect(resolveFocus(timeline, { itemId: 'deleted' })).toBeNull();
});
