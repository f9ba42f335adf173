import { screen, waitFor } from '@testing-library/react-native';

import { renderPlan } from '../branchPlans';
import { selectTime } from '../formActions';
import { pressButton, pressByRole, typeText } from '../renderApp';

async function openSheet() {
  const app = await renderPlan([]);
  await pressButton('Add decision');
  return app;
}

it('creates an undecided branch from the typed names and prices', async () => {
  const { getStoredPlan } = await openSheet();

  await typeText('Option A name', ' Ramen ');
  await typeText('Option A price', '12,50');
  await typeText('Option C name', 'Sushi');
  await pressButton('Add decision');

  await waitFor(() =>
    expect(getStoredPlan().branches).toMatchObject([
      {
        branch: { label: 'Where to eat', chosenOptionId: null },
        options: [
          { items: [{ title: 'Ramen', costMinor: 1250 }] },
          { items: [{ title: 'Sushi', costMinor: null }] },
        ],
      },
    ]),
  );
});

it('requires two options', async () => {
  await openSheet();

  await typeText('Option A name', 'Ramen');
  await pressButton('Add decision');

  expect(await screen.findByText('Name at least two options.')).toBeOnTheScreen();
});

it('requires a name beside a price', async () => {
  await openSheet();

  await typeText('Option A name', 'Ramen');
  await typeText('Option B price', '20');
  await pressButton('Add decision');

  expect(await screen.findByText('Give this option a name.')).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await openSheet();

  await typeText('Option A name', 'Ramen');
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('gives each option an item of the selected kind and time', async () => {
  const { getStoredPlan } = await openSheet();

  await pressByRole('radio', 'Sight');
  await selectTime('Start time', '15:00');
  await typeText('Option A name', 'Zoo');
  await typeText('Option B name', 'Aquarium');
  await pressButton('Add decision');

  const expectedItem = { kind: 'sight', startAt: '2027-04-05T13:00:00.000Z' };
  await waitFor(() => expect(getStoredPlan().snapshot.items).toMatchObject([expectedItem, expectedItem]));
});
