import { screen } from '@testing-library/react-native';

import { buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from '../factories';
import { pressButton, pressButtons, renderTrip } from '../renderApp';

const jonas = { userId: OTHER_USER_ID, displayName: 'Jonas' };
const ownTrip = buildSnapshot({ members: [buildMember(), buildMember({ ...jonas, role: 'member' })] });
const joinedTrip = buildSnapshot({
  trip: buildTrip({ ownerId: OTHER_USER_ID }),
  members: [buildMember(jonas), buildMember({ role: 'member' })],
});

async function renderMembers(snapshot = ownTrip) {
  const app = await renderTrip(snapshot);
  await pressButton('Members');
  return app;
}

describe('inviting', () => {
  it('shares a message with the invite link', async () => {
    const { services } = await renderMembers();
    await screen.findByText('K7QM 2XHA');

    await pressButton('Share invite');

    expect(services.appLinks.shareMessage).toHaveBeenCalledWith(expect.stringContaining('/join/K7QM2XHA'));
  });

  it('shares a new code with the next person', async () => {
    const { services } = await renderMembers();
    await pressButton(/Copy invite code/);

    await pressButton('Invite more');

    await screen.findByText('K7QM 2XHB');
    expect(services.appLinks.shareMessage).toHaveBeenCalledWith(expect.stringContaining('/join/K7QM2XHB'));
  });

  it('is disabled with the label "Offline" without a connection', async () => {
    const { setOffline } = await renderMembers();
    await screen.findByText('K7QM 2XHA');

    await setOffline(true);

    expect((await screen.findAllByRole('button', { name: 'Offline' }))[0]).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Share invite' })).toBeNull();
  });

  it('offers Retry if the code cannot be created', async () => {
    const { server } = await renderTrip(ownTrip);
    server.failNextRequest({ method: 'POST', path: /invites/ }, 'rate_limited');
    await pressButton('Members');

    await pressButton('Retry');

    expect(await screen.findByText('K7QM 2XHA')).toBeVisible();
  });
});

describe('membership', () => {
  it('lets the owner remove a member', async () => {
    const { server } = await renderMembers();

    await pressButton('Remove Jonas');
    await pressButton('Remove');

    expect(await screen.findByText('Just you so far')).toBeVisible();
    expect(server.getSnapshot(TRIP_ID).members).toMatchObject([{ displayName: 'Mia' }]);
  });

  it('offers a member no way to remove another', async () => {
    const sora = buildMember({ userId: 'sora', displayName: 'Sora', role: 'member' });
    await renderMembers({ ...joinedTrip, members: [...joinedTrip.members, sora] });

    await screen.findByText('Sora');

    expect(screen.queryByRole('button', { name: /Remove/ })).toBeNull();
  });

  it('lets a member leave from the trip menu', async () => {
    await renderTrip(joinedTrip);

    await pressButton('Trip menu');
    await pressButton('Leave trip');
    await pressButton('Leave');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('lets a member leave from the member list', async () => {
    await renderMembers(joinedTrip);

    await pressButtons('Leave trip', 'Leave');

    expect(await screen.findByText('No trips yet')).toBeVisible();
  });

  it('names the year of a join in an earlier year', async () => {
    const member = buildMember({ ...jonas, role: 'member', joinedAt: '2026-12-12T12:00:00.000Z' });

    await renderMembers(buildSnapshot({ members: [buildMember(), member] }));

    expect(await screen.findByText('Joined Dec 12, 2026')).toBeVisible();
  });
});
