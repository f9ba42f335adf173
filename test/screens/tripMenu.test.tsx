import { screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildSnapshot, buildTrip, OTHER_USER_ID } from '../factories';
import { pressButton, pressButtons, renderTrip } from '../renderApp';

it('deletes the trip after a confirmation', async () => {
  const { server } = await renderTrip();
  await pressButtons('Trip menu', 'Delete trip');

  await pressButton('Delete trip');

  expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
  await waitFor(() => expect(server.database.trips).toEqual([]));
});

it('keeps the trip if the confirmation is cancelled', async () => {
  await renderTrip();
  await pressButtons('Trip menu', 'Delete trip');

  await pressButton('Cancel');

  expect(screen.getByText('Start your plan')).toBeOnTheScreen();
});

it('offers no deletion to a member who is not the owner', async () => {
  const members = [
    buildMember({ role: 'member' }),
    buildMember({ userId: OTHER_USER_ID, displayName: 'Jonas' }),
  ];
  await renderTrip(buildSnapshot({ trip: buildTrip({ ownerId: OTHER_USER_ID }), members }));

  await pressButton('Trip menu');

  expect(screen.queryByRole('button', { name: 'Delete trip' })).toBeNull();
});
