import { validateForm } from '@/components/fields/validators';

import { DecisionForm, toNewDecision } from './DecisionForm';

describe('DecisionForm', () => {
  it('refuses a start time that a daylight saving transition skips', () => {
    const values = {
      ...new DecisionForm(),
      day: '2027-03-28',
      timeZone: 'Europe/Berlin',
      startTime: '02:30',
    };

    expect(validateForm(DecisionForm, values).startTime).toBe(
      'This time doesn’t exist: the clocks go forward.',
    );
  });
});

describe('toNewDecision', () => {
  it("keeps the face value of a price that was typed in the trip's previous currency", () => {
    const options = [{ name: 'Ramen', price: '40', currency: 'EUR', languageTag: 'en-US' }];

    const decision = toNewDecision({ ...new DecisionForm(), options }, 'JPY');

    expect(decision.options).toEqual([{ name: 'Ramen', costMinor: 40 }]);
  });
});
