import { screen } from '@testing-library/react-native';

import { MORNING, renderPlan, UNDECIDED_DINNER } from '../branchPlans';
import { pressButton, pressButtons } from '../renderApp';

it('shows the amount at stake only for an undecided branch', async () => {
  await renderPlan([MORNING, UNDECIDED_DINNER]);

  await pressButton('1 to decide');

  expect(screen.getByText(/at stake/)).toHaveTextContent('€60.00 at stake');
});

it('lists undecided branches first', async () => {
  await renderPlan([MORNING, UNDECIDED_DINNER]);

  await pressButton('1 to decide');

  expect(screen.getAllByText(/^(Morning|Dinner)$/)[0]).toHaveTextContent('Dinner');
});

it('invites adding the first decision', async () => {
  await renderPlan([{ title: 'Museum' }]);

  await pressButtons('Trip menu', 'Decisions');

  expect(screen.getByText('Nothing to decide yet')).toBeOnTheScreen();
});
