import { screen } from '@testing-library/react-native';

import { buildCostLine } from '../factories';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { pressButton, pressButtons, renderTrip } from '../renderApp';
import { buildDinnerTrip } from '../timelineTrips';

const UNDECIDED_DINNER = {
  label: 'Dinner',
  options: [buildPricedOption('Steak', 4000), buildPricedOption('Ramen', 2500)],
};

it('previews only the chosen option of a branch', async () => {
  await renderTrip(buildDinnerTrip());

  await pressButtons('Trip menu', 'Preview final');

  expect(await screen.findByText('Steak')).toBeOnTheScreen();
  expect(screen.queryByText('Ramen')).toBeNull();
});

it('previews an undecided branch with its option names and range', async () => {
  await renderTrip(buildPlanSnapshot([UNDECIDED_DINNER]));

  await pressButtons('Trip menu', 'Preview final');

  expect(await screen.findByLabelText('Dinner')).toHaveTextContent(/Undecided.*Steak.*Ramen.*€25.00 – 40.00/);
});

it('opens Export from the preview', async () => {
  await renderTrip(buildDinnerTrip());
  await pressButtons('Trip menu', 'Preview final');

  await pressButton('Export');

  expect(await screen.findByRole('heading', { name: 'Export' })).toBeOnTheScreen();
});

it('previews the free cost lines', async () => {
  await renderTrip(buildPlanSnapshot([{}], { costLines: [buildCostLine({ label: 'Insurance' })] }));

  await pressButtons('Trip menu', 'Preview final');

  expect(await screen.findByText('Insurance')).toBeOnTheScreen();
});
