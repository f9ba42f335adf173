import { buildPlan, buildPricedOption, buildTimes } from '../../../test/planFactories';
import { compareOptions } from './optionSummary';

function compareSpecs(options, otherNodes = []) {
  const timeline = buildPlan([{ options }, ...otherNodes]);
  return compareOptions(timeline, timeline.branches[0]);
}

const listCheapestNames = (options) =>
  compareSpecs(options)
    .filter(({ isCheapest }) => isCheapest)
    .map(({ option }) => option.name);

describe('compareOptions', () => {
  it("gives each option's difference from the chosen one", () => {
    const options = [
      buildPricedOption('Ramen', 30),
      buildPricedOption('Sushi', 45, { isChosen: true }),
      buildPricedOption('Kaiseki', 60),
    ];

    expect(compareSpecs(options).map(({ differenceMinor }) => differenceMinor)).toEqual([-15, null, 15]);
  });

  it('measures the difference from the cheapest option in an undecided branch', () => {
    const options = [buildPricedOption('Sushi', 45), buildPricedOption('Ramen', 30)];

    expect(compareSpecs(options).map(({ differenceMinor }) => differenceMinor)).toEqual([15, null]);
  });

  it('counts a missing amount as 0 and reports it', () => {
    const items = [{ costMinor: 30 }, { costMinor: null }, { costMinor: 0 }];

    expect(compareSpecs([{ name: 'A', items }])).toMatchObject([{ costMinor: 30, missingCount: 1 }]);
  });

  it('never marks an empty or partly priced option as the cheapest', () => {
    const options = [
      { name: 'Empty' },
      buildPricedOption('Unpriced', null),
      buildPricedOption('Ramen', 30),
      buildPricedOption('Sushi', 45),
    ];

    expect(listCheapestNames(options)).toEqual(['Ramen']);
  });

  it('marks no option as the cheapest if only one is priced', () => {
    expect(listCheapestNames([buildPricedOption('Ramen', 30), { name: 'Empty' }])).toEqual([]);
  });

  it('spans from the first start to the last end', () => {
    const items = [buildTimes('09:15', '10:00'), {}, buildTimes('10:30', '12:00')];

    expect(compareSpecs([{ name: 'A', items }])[0].timeSpan).toMatchObject(buildTimes('09:15', '12:00'));
  });

  it('sums the distances between the items that have coordinates', () => {
    const items = [{ lat: 0, lon: 0 }, {}, { lat: 0.01, lon: 0 }, { lat: 0, lon: 0 }];

    expect(compareSpecs([{ name: 'A', items }])[0].distanceMeters).toBeCloseTo(2224, -1);
  });

  it('has no distance for a single place', () => {
    expect(compareSpecs([{ name: 'A', items: [{ lat: 35, lon: 135 }] }])[0].distanceMeters).toBeNull();
  });

  it("gives the day's total with each option chosen", () => {
    const comparisons = compareSpecs(
      [buildPricedOption('Ramen', 30), buildPricedOption('Sushi', 45)],
      [{ costMinor: 100 }],
    );

    expect(comparisons.map(({ dayCostRange }) => dayCostRange)).toEqual([
      { minMinor: 130, maxMinor: 130 },
      { minMinor: 145, maxMinor: 145 },
    ]);
  });

  it('lists clashes with neighbouring items, and not with other options', () => {
    const options = [
      { name: 'Short', items: [buildTimes('10:00', '12:00')], isChosen: true },
      { name: 'Long', items: [buildTimes('10:00', '13:00')] },
    ];

    const comparisons = compareSpecs(options, [{ title: 'Lunch', ...buildTimes('12:30', '13:30') }]);

    expect(comparisons).toMatchObject([{ overlappingItems: [] }, { overlappingItems: [{ title: 'Lunch' }] }]);
  });
});
