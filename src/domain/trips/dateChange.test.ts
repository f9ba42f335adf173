import { buildBranch, buildItem, buildSnapshot } from '../../../test/factories';
import { canShiftPlans, countRecordsOutside } from './dateChange';

const NEXT_WEEK = { startDate: '2027-04-12', endDate: '2027-04-14' };

it.each([
  ['2027-04-12', '2027-04-14', true],
  ['2027-04-04', '2027-04-06', true],
  ['2027-04-03', '2027-04-09', false],
  ['2027-04-05', '2027-04-06', false],
  ['2027-04-06', '2027-04-07', false],
])('offers a shift from Apr 5–7 to %s – %s: %s', (startDate, endDate, expected) => {
  expect(canShiftPlans(buildSnapshot({ items: [buildItem()] }), { startDate, endDate })).toBe(expected);
});

it('offers no shift for a trip without records', () => {
  expect(canShiftPlans(buildSnapshot(), NEXT_WEEK)).toBe(false);
});

it('counts a branch outside the range once, without its items', () => {
  const snapshot = buildSnapshot({ branches: [buildBranch()], items: [buildItem({ optionId: 'option' })] });

  expect(countRecordsOutside(snapshot, NEXT_WEEK)).toBe(1);
});
