import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { createTestApp, pressButton, pressByRole, renderApp } from '../renderApp';

it('acceptance check 1: a new account sees "No trips yet" with both buttons', async () => {
  await renderApp();

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New trip' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Draft with AI' })).toBeEnabled();
});

it('summarizes a shared trip on its card', async () => {
  const options = [buildPricedOption('Ramen', 2500), buildPricedOption('Sushi', 4000)];
  const members = [
    buildMember(),
    buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' }),
  ];
  await renderApp({ trips: [buildPlanSnapshot([{ label: 'Dinner', options }], { members })] });

  for (const text of ['In 12 days', 'Shared', 'Apr 5 – 7 · Berlin, Germany', '1 to decide', 'from €25.00']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('hides an upcoming trip under Past', async () => {
  await renderApp({ trips: [buildSnapshot()] });

  await pressByRole('tab', 'Past');

  expect(screen.getByText('No past trips')).toBeOnTheScreen();
});

it('opens on All if every trip is past', async () => {
  await renderApp({
    trips: [buildSnapshot({ trip: buildTrip({ startDate: '2026-04-05', endDate: '2026-04-07' }) })],
  });

  expect(await screen.findByRole('tab', { name: 'All' })).toBeSelected();
});

it('loads the list on Retry after an error', async () => {
  const { server, startApp } = await createTestApp({ trips: [buildSnapshot()] });
  const endFault = server.failRequests({ path: '/trips' }, 'internal_error');
  await startApp();
  await screen.findByText('That didn’t load');

  endFault();
  await pressButton('Retry');

  expect(await screen.findByText('Berlin in spring')).toBeOnTheScreen();
});

it("shows another member's rename after a pull to refresh", async () => {
  const { server } = await renderApp({ trips: [buildSnapshot()] });
  await screen.findByText('No plans yet');
  server.updateRecord('trips', TRIP_ID, { title: 'Berlin with Jonas' });

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Berlin with Jonas')).toBeOnTheScreen();
});

it('labels the AI button "Offline" without a connection', async () => {
  const { setOffline } = await renderApp();

  await setOffline(true);

  expect(await screen.findByRole('button', { name: /Draft with AI/, disabled: true })).toHaveTextContent(
    /Offline/,
  );
});
