import { buildCostLine, buildTrip, FIRST_DAY } from '../../../test/factories';
import { buildPlan, buildPricedOption } from '../../../test/planFactories';
import { filterBudgetLines, groupBudgetLines, sumBudgetLines } from './budgetLines';
import { buildBudget, compareWithBudget } from './buildBudget';

const timeline = buildPlan(
  [
    { title: 'Museum', costMinor: 100 },
    { title: 'Park', costMinor: 0 },
    { title: 'Taxi', kind: 'transport', costMinor: null },
    { options: [buildPricedOption('Zoo', 20, { isChosen: true }), buildPricedOption('Tower', 70)] },
    {
      label: 'Evening',
      day: '2027-04-06',
      options: [
        { name: 'Ramen', items: [{ kind: 'meal', costMinor: 25 }] },
        { name: 'Show', items: [{ kind: 'sight', costMinor: 40 }] },
      ],
    },
  ],
  {
    trip: buildTrip({ partySize: 3 }),
    costLines: [
      buildCostLine({ label: 'Insurance', amountMinor: 50 }),
      buildCostLine({ label: 'Locker', amountMinor: 5, date: FIRST_DAY }),
    ],
  },
);
const budget = buildBudget(timeline);
const listLabels = (lines) => lines.map(({ label }) => label);

describe('buildBudget', () => {
  it('has a line for each counted item, undecided branch and free cost line', () => {
    expect(listLabels(budget.lines)).toEqual([
      'Museum',
      'Park',
      'Taxi',
      'Zoo',
      'Evening',
      'Insurance',
      'Locker',
    ]);
  });

  it('has lines that add up to the total', () => {
    expect(budget.totalRange).toEqual({ minMinor: 200, maxMinor: 215 });
    expect(sumBudgetLines(budget.lines)).toEqual({ minMinor: 200, maxMinor: 215 });
  });

  it('counts missing amounts, and not free items', () => {
    expect(budget.missingCount).toBe(1);
  });

  it('rounds the cost per person to a minor unit', () => {
    expect(budget.perPersonRange).toEqual({ minMinor: 67, maxMinor: 72 });
  });

  it('rounds the cost per person to a whole rupiah', () => {
    const trip = buildTrip({ currency: 'IDR', partySize: 3 });

    expect(buildBudget(buildPlan([{ costMinor: 100_000 }], { trip })).perPersonRange.minMinor).toBe(33_300);
  });

  it('sums by day, with the dated cost lines', () => {
    expect(budget.byDay.map(({ costRange }) => costRange)).toEqual([
      { minMinor: 125, maxMinor: 125 },
      { minMinor: 25, maxMinor: 40 },
      { minMinor: 0, maxMinor: 0 },
    ]);
  });

  it('sums by kind, the most expensive first', () => {
    expect(budget.byKind).toEqual([
      { kind: 'sight', costRange: { minMinor: 120, maxMinor: 160 } },
      { kind: 'extra', costRange: { minMinor: 55, maxMinor: 55 } },
      { kind: 'meal', costRange: { minMinor: 0, maxMinor: 25 } },
    ]);
  });
});

describe('budget lines', () => {
  it('keep free items and drop missing amounts under "only with amounts"', () => {
    const lines = filterBudgetLines(budget.lines, { date: null, amounts: 'present' });

    expect(listLabels(lines)).toEqual(['Museum', 'Park', 'Zoo', 'Evening', 'Insurance', 'Locker']);
  });

  it('filter to the missing amounts', () => {
    expect(listLabels(filterBudgetLines(budget.lines, { date: null, amounts: 'missing' }))).toEqual(['Taxi']);
  });

  it('filter by date', () => {
    expect(listLabels(filterBudgetLines(budget.lines, { date: '2027-04-06', amounts: 'all' }))).toEqual([
      'Evening',
    ]);
  });

  it('group by date with subtotals, the undated lines last', () => {
    expect(groupBudgetLines(budget.lines)).toMatchObject([
      { date: '2027-04-05', subtotalRange: { minMinor: 125, maxMinor: 125 } },
      { date: '2027-04-06', subtotalRange: { minMinor: 25, maxMinor: 40 } },
      { date: null, subtotalRange: { minMinor: 50, maxMinor: 50 } },
    ]);
  });
});

describe('compareWithBudget', () => {
  it.each([
    [130, 'depends', -5, 10],
    [140, 'within', -15, 0],
    [120, 'over', 5, 20],
  ])('rates 125–140 against %i as %s', (budgetMinor, status, minMinor, maxMinor) => {
    expect(compareWithBudget({ minMinor: 125, maxMinor: 140 }, budgetMinor)).toEqual({
      budgetMinor,
      status,
      differenceRange: { minMinor, maxMinor },
    });
  });
});
