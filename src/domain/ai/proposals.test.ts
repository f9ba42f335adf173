import { buildProposal } from '../../../test/aiFactories';
import { buildItem } from '../../../test/factories';
import { buildPlan, buildPricedOption, buildTimes, getItemByTitle } from '../../../test/planFactories';
import { getPlanDifference, resolveProposal } from './proposals';

it('gives the new option the next letter of its branch', () => {
  const timeline = buildPlan([
    { options: [buildPricedOption('Ramen', 900), buildPricedOption('Sushi', 3000, { isChosen: true })] },
  ]);
  const proposal = buildProposal('rain', { type: 'branch', branchId: timeline.branches[0]!.id }, [
    getItemByTitle(timeline, 'Sushi'),
  ]);

  expect(resolveProposal(timeline, proposal)).toMatchObject({ currentLetter: 'B', letter: 'C' });
});

it('subtracts the current plan from the new one, and counts no transport as a stop', () => {
  const newItems = [buildItem({ costMinor: 500, ...buildTimes('10:00', '11:00') })];
  const currentItems = [
    buildItem({ kind: 'transport', costMinor: 300, ...buildTimes('09:00', '09:30') }),
    buildItem({ costMinor: null, ...buildTimes('10:00', '12:00') }),
  ];

  expect(getPlanDifference(newItems, currentItems)).toEqual({
    costMinor: 200,
    missingAmountCount: 1,
    stopCount: 0,
    durationMinutes: -90,
  });
});

it('gives no time difference if an item has no end', () => {
  const difference = getPlanDifference(
    [buildItem(buildTimes('10:00', '11:00'))],
    [buildItem(buildTimes('10:00'))],
  );

  expect(difference.durationMinutes).toBeNull();
});
