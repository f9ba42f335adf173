import { screen, waitFor } from '@testing-library/react-native';

import { MORNING, renderPlan } from '../branchPlans';
import { buildPricedOption, listChosenNames } from '../planFactories';
import { pressButton, pressButtons, pressByRole } from '../renderApp';

const NEXT_DAY = {
  label: 'Afternoon',
  day: '2027-04-06',
  options: [
    buildPricedOption('Hike', 0, { isChosen: true }),
    buildPricedOption('Spa', 5000, { tag: 'rain' }),
  ],
};

it('previews the replaced option and the cost difference', async () => {
  await renderPlan([MORNING]);

  await pressButtons('Trip menu', 'Switch plan');

  expect(screen.getByText('Instead of “Garden”')).toBeOnTheScreen();
  expect(screen.getByText('€15.00 more')).toBeOnTheScreen();
});

it('switches one day to the rain plan in three taps', async () => {
  const { getStoredPlan } = await renderPlan([MORNING, NEXT_DAY]);

  await pressButtons('Trip menu', 'Switch plan', 'Switch to the rain plan');

  await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery', 'Hike']));
});

it('undoes a switch of the whole trip at once', async () => {
  const { getStoredPlan } = await renderPlan([MORNING, NEXT_DAY]);
  await pressButtons('Trip menu', 'Switch plan');
  await pressByRole('radio', 'Whole trip');
  await pressButton('Switch to the rain plan');
  await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery', 'Spa']));

  await pressButton('Undo');

  await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Garden', 'Hike']));
});

it('sends a switch made offline after reconnecting', async () => {
  const { getStoredPlan, setOffline } = await renderPlan([MORNING]);
  await pressButton('Trip menu');
  await setOffline(true);

  await pressButtons('Switch plan', 'Switch to the rain plan');
  await setOffline(false);

  await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery']));
});

it('disables a plan that no option is tagged for', async () => {
  await renderPlan([MORNING]);

  await pressButtons('Trip menu', 'Switch plan');

  expect(screen.getByRole('radio', { name: 'Backup, None tagged' })).toBeDisabled();
});

it('says that the selected day has no branches', async () => {
  await renderPlan([NEXT_DAY]);
  await pressButtons('Trip menu', 'Switch plan');

  await pressByRole('radio', 'One day');

  expect(screen.getByText(/^This day has no branches/)).toBeOnTheScreen();
});

it('hides the day picker for the whole trip', async () => {
  await renderPlan([MORNING]);
  await pressButtons('Trip menu', 'Switch plan');

  await pressByRole('radio', 'Whole trip');

  expect(screen.queryByRole('button', { name: /^Change day/ })).toBeNull();
});
