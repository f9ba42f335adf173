import { validateForm } from '@/components/fields/validators';

import { DecisionForm } from './DecisionForm';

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
