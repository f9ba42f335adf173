import { buildMember, FIRST_DAY } from '../../../test/factories';
import { applyEdit, buildPlan, buildPricedOption, listChosenNames } from '../../../test/planFactories';
import { selectOptionsByTag } from './switchPlan';

const switchPlan = (timeline, planName, date = null) =>
  applyEdit(timeline, selectOptionsByTag(timeline, planName, date).changes);

describe('selectOptionsByTag', () => {
  const timeline = buildPlan([
    {
      options: [
        buildPricedOption('Garden', 10, { isChosen: true }),
        buildPricedOption('Museum', 30, { tag: 'rain' }),
      ],
    },
    { options: [buildPricedOption('Ramen', 20, { isChosen: true })] },
    {
      day: '2027-04-06',
      options: [
        buildPricedOption('Hike', 0, { isChosen: true }),
        buildPricedOption('Spa', 50, { tag: 'rain' }),
      ],
    },
  ]);

  it('chooses every option with the tag for the whole trip', () => {
    expect(listChosenNames(switchPlan(timeline, 'rain'))).toEqual(['Museum', 'Ramen', 'Spa']);
  });

  it('limits the switch to one day', () => {
    expect(listChosenNames(switchPlan(timeline, 'rain', FIRST_DAY))).toEqual(['Museum', 'Ramen', 'Hike']);
  });

  it('previews the cost difference and the new total', () => {
    expect(selectOptionsByTag(timeline, 'rain', null)).toMatchObject({
      differenceRange: { minMinor: 70, maxMinor: 70 },
      totalRange: { minMinor: 100, maxMinor: 100 },
    });
  });

  it('previews a range of differences for an undecided branch', () => {
    const undecided = buildPlan([
      { options: [buildPricedOption('Ramen', 30), buildPricedOption('Sushi', 45)] },
    ]);

    expect(selectOptionsByTag(undecided, 'cheapest', null).differenceRange).toEqual({
      minMinor: -15,
      maxMinor: 0,
    });
  });

  it('changes nothing if the plan is already in use', () => {
    expect(selectOptionsByTag(switchPlan(timeline, 'rain'), 'rain', null)).toMatchObject({
      matchCount: 2,
      changes: [],
    });
  });

  it('leads back to the untagged options through the main plan', () => {
    expect(listChosenNames(switchPlan(switchPlan(timeline, 'rain'), 'main'))).toEqual([
      'Garden',
      'Ramen',
      'Hike',
    ]);
  });

  it('leads back to an untagged option that was chosen over the main one', () => {
    const options = [
      { name: 'Garden', tag: 'main' },
      { name: 'Zoo', isChosen: true },
      { name: 'Museum', tag: 'rain' },
    ];

    expect(listChosenNames(switchPlan(switchPlan(buildPlan([{ options }]), 'rain'), 'main'))).toEqual([
      'Zoo',
    ]);
  });

  it('leads back to the untagged option from a tagged one that was chosen directly', () => {
    const options = [{ name: 'Garden' }, { name: 'Museum', tag: 'rain', isChosen: true }];

    expect(listChosenNames(switchPlan(buildPlan([{ options }]), 'main'))).toEqual(['Garden']);
  });

  it('finds no main plan among several untagged options that are not chosen', () => {
    const options = [{ name: 'Garden' }, { name: 'Zoo' }, { name: 'Museum', tag: 'rain', isChosen: true }];

    expect(selectOptionsByTag(buildPlan([{ options }]), 'main', null).matchCount).toBe(0);
  });

  it('treats untagged choices as the main plan in use', () => {
    expect(selectOptionsByTag(timeline, 'main', null)).toMatchObject({ matchCount: 3, changes: [] });
  });

  it('skips empty and partly priced options for the cheapest plan', () => {
    const options = [
      { name: 'Empty' },
      buildPricedOption('Unpriced', null),
      buildPricedOption('Sushi', 45),
      buildPricedOption('Ramen', 30),
    ];

    expect(listChosenNames(switchPlan(buildPlan([{ options }]), 'cheapest'))).toEqual(['Ramen']);
  });

  it('follows the votes only where one option leads', () => {
    const members = ['1', '2'].map((userId) => buildMember({ userId }));
    const voted = buildPlan(
      [
        { options: [{ name: 'Ramen' }, { name: 'Sushi', voterIds: ['1'] }] },
        {
          options: [
            { name: 'Bar', voterIds: ['1'] },
            { name: 'Show', voterIds: ['2'] },
          ],
        },
      ],
      { members },
    );

    expect(listChosenNames(switchPlan(voted, 'mostVoted'))).toEqual(['Sushi', null]);
  });
});
