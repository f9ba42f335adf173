import { range, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { chooseOptions } from '@/domain/branches/choices';

import { USER_ID } from '../../../test/factories';
import { applyEdit, buildPlan, buildPricedOption } from '../../../test/planFactories';
import { listCombinations } from './combinations';

function buildPlanWithCosts(costsByBranch, chosenIndex = -1) {
  const branches = costsByBranch.map((costs) => ({
    options: costs.map((cost, index) =>
      buildPricedOption(`Option ${index}`, cost, { isChosen: index === chosenIndex }),
    ),
  }));
  return buildPlan([{ costMinor: 100 }, ...branches]);
}

function enumerateTotals(costsByBranch) {
  return costsByBranch
    .reduce((totals, costs) => totals.flatMap((total) => costs.map((cost) => total + (cost ?? 0))), [100])
    .sort((a, b) => a - b);
}

const costArbitrary = fc.option(fc.oneof(fc.nat(4), fc.nat(10_000)));
const costsByBranchArbitrary = fc.array(fc.array(costArbitrary, { minLength: 1, maxLength: 5 }), {
  minLength: 1,
  maxLength: 7,
});
const PROPERTY_OPTIONS = { seed: 20270405, numRuns: 300 };

describe('listCombinations', () => {
  it('lists the same cheapest 50 totals as brute force', () => {
    const property = fc.property(costsByBranchArbitrary, (costsByBranch) => {
      const { cheapest } = listCombinations(buildPlanWithCosts(costsByBranch));
      expect(cheapest.map(({ totalMinor }) => totalMinor)).toEqual(
        enumerateTotals(costsByBranch).slice(0, 50),
      );
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('lists no combination twice', () => {
    const property = fc.property(costsByBranchArbitrary, (costsByBranch) => {
      const keys = listCombinations(buildPlanWithCosts(costsByBranch)).cheapest.map(({ key }) => key);
      expect(keys).toEqual(uniq(keys));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts 20 branches of 3 options and lists 50', () => {
    const { count, isTruncated, cheapest } = listCombinations(
      buildPlanWithCosts(range(20).map(() => [10, 20, 30])),
    );

    expect([count.toString(), isTruncated, cheapest.length]).toEqual(['3486784401', true, 50]);
  });

  it('counts 60 branches of 4 options exactly', () => {
    const { count } = listCombinations(buildPlanWithCosts(range(60).map(() => [1, 2, 3, 4])));

    expect(count.toString()).toBe('1329227995784915872903807060280344576');
  });

  it('lists nothing for a trip without branches', () => {
    expect(listCombinations(buildPlanWithCosts([])).cheapest).toEqual([]);
  });

  it('orders ties the same way whatever is chosen', () => {
    const costsByBranch = range(5).map(() => [10, 10, 10]);
    const listKeys = (chosenIndex) =>
      listCombinations(buildPlanWithCosts(costsByBranch, chosenIndex)).cheapest.map(({ key }) => key);

    expect(listKeys(2)).toEqual(listKeys(0));
  });

  it('marks the current choices among the cheapest', () => {
    const { cheapest, unlistedCurrent } = listCombinations(buildPlanWithCosts([[40, 25]], 0));

    expect(cheapest).toMatchObject([
      { totalMinor: 125, isCurrent: false },
      { totalMinor: 140, isCurrent: true },
    ]);
    expect(unlistedCurrent).toBeNull();
  });

  it('returns the current choices separately if they are not among the cheapest', () => {
    const { unlistedCurrent } = listCombinations(
      buildPlanWithCosts(
        range(6).map(() => [10, 20, 30]),
        2,
      ),
    );

    expect(unlistedCurrent).toMatchObject({ totalMinor: 280, isCurrent: true });
  });

  it("reaches a combination's total by applying only its differences", () => {
    const timeline = buildPlanWithCosts(
      [
        [10, 20],
        [50, 30],
      ],
      0,
    );
    const [{ differences }] = listCombinations(timeline).cheapest;

    expect(differences).toHaveLength(1);
    expect(applyEdit(timeline, chooseOptions(differences)).totalRange).toEqual({
      minMinor: 140,
      maxMinor: 140,
    });
  });

  it('compares a combination with both ends of an undecided total', () => {
    const { cheapest } = listCombinations(buildPlanWithCosts([[25, 30, 40]]));

    expect(cheapest[1].costDifference).toEqual({ minMinor: -10, maxMinor: 5 });
  });

  it('marks the cheapest of the fully priced combinations', () => {
    expect(listCombinations(buildPlanWithCosts([[null, 25, 40]])).cheapest).toMatchObject([
      { isCheapest: false, missingCount: 1 },
      { isCheapest: true },
      { isCheapest: false },
    ]);
  });

  it('marks the combination that follows the votes', () => {
    const options = [buildPricedOption('Ramen', 30), buildPricedOption('Sushi', 45, { voterIds: [USER_ID] })];

    expect(listCombinations(buildPlan([{ options }])).cheapest.map(({ isMostVoted }) => isMostVoted)).toEqual(
      [false, true],
    );
  });
});
