import { buildPlan, buildPricedOption } from '../../../test/planFactories';
import { listDecisions } from './decisions';

describe('listDecisions', () => {
  it('separates undecided from decided branches, each with the amount at stake', () => {
    const timeline = buildPlan([
      {
        label: 'Lunch',
        options: [buildPricedOption('Udon', 10, { isChosen: true }), buildPricedOption('Tofu', 25)],
      },
      { label: 'Dinner', options: [buildPricedOption('Ramen', 30), buildPricedOption('Kaiseki', 90)] },
    ]);

    expect(listDecisions(timeline)).toMatchObject({
      undecided: [{ node: { branch: { label: 'Dinner' } }, costSpreadMinor: 60 }],
      decided: [{ node: { branch: { label: 'Lunch' } }, costSpreadMinor: 15 }],
    });
  });
});
