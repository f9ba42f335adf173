import { getMoneyFormatter } from '@/domain/money/formatMoney';

import { describeDifference } from './describeDifference';

describe('describeDifference', () => {
  it.each([
    [0, 0, 'Same cost'],
    [500, 500, '€5.00 more'],
    [0, 500, 'Up to €5.00 more'],
    [-2000, -500, '€5.00 – 20.00 less'],
    [-500, 0, 'Up to €5.00 less'],
    [-500, 1000, '€5.00 less to €10.00 more'],
  ])('describes %i to %i as "%s"', (minMinor, maxMinor, expectedText) => {
    expect(describeDifference({ minMinor, maxMinor }, getMoneyFormatter('EUR', 'en-US'))).toBe(expectedText);
  });
});
