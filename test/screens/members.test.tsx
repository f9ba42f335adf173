import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Invite, User } from '@/api/types';

import { SIGN_IN_CODE } from '../apiServer/routes/auth';
import { buildInvite, buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from '../factories';
import { createTestApp, pressButton, renderTrip, typeText } from '../renderApp';

const INVITE_URL = 'https://api.branchline.test/join/K7QM2XHD';
const jonas = { userId: OTHER_USER_ID, displayName: 'Jonas' };
const ownTrip = buildSnapshot({ members: [buildMember(), buildMember({ ...jonas, role: 'member' })] });
const foreignTrip = buildSnapshot({
  trip: buildTrip({ ownerId: OTHER_USER_ID }),
  members: [buildMember(jonas)],
});
const joinedTrip = { ...foreignTrip, members: [buildMember(jonas), buildMember({ role: 'member' })] };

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

    await pressButton('Invite another');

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
});

describe('joining', () => {
  async function createInvitedApp(invite: Partial<Invite> = {}, user?: User | null) {
    const app = await createTestApp({ trips: [foreignTrip], user });
    app.server.database.invites.push(buildInvite({ platform: app.services.platform, ...invite }));
    return app;
  }

  async function submitCode(text: string, invite?: Partial<Invite>) {
    await (await createInvitedApp(invite)).startApp();
    await pressButton('Join a trip');
    await typeText('Invite code or link', text);
    await pressButton('Join trip');
  }

  const findTimelineTab = () => screen.findByRole('tab', { name: 'Timeline' });

  it('opens the trip of a typed code', async () => {
    await submitCode('k7qm-2xhd');

    expect(await findTimelineTab()).toBeVisible();
  });

  it('explains a malformed code', async () => {
    await submitCode('K7QM');

    expect(await screen.findByText(/A code has 8 letters and digits/)).toBeVisible();
  });

  it('shows "Invite no longer valid" for a used code', async () => {
    await submitCode('K7QM2XHD', { usedAt: '2027-03-23T10:00:00.000Z' });

    expect(await screen.findByText('Invite no longer valid')).toBeVisible();
  });

  it('explains a code from the other platform', async () => {
    await submitCode('K7QM2XHD', { platform: Platform.OS === 'ios' ? 'android' : 'ios' });

    expect(await screen.findByText(/between iPhone and Android/)).toBeVisible();
  });

  it('opens the trip of a link that starts the app', async () => {
    const { services, startApp } = await createInvitedApp();

    services.appLinks.openUrl(INVITE_URL);
    await startApp();

    expect(await findTimelineTab()).toBeVisible();
  });

  it('joins once if the link is opened signed out and again after sign-in', async () => {
    const { server, services, startApp, restartApp } = await createInvitedApp({}, null);
    services.appLinks.openUrl(INVITE_URL);
    await startApp();
    await screen.findByLabelText('Email');
    await restartApp();

    await typeText('Email', 'noor@example.com');
    await pressButton('Send code');
    await typeText('Code', SIGN_IN_CODE);
    await typeText('Your name', 'Noor');
    await pressButton('Continue');
    await findTimelineTab();
    await act(async () => services.appLinks.openUrl(INVITE_URL));

    expect(await findTimelineTab()).toBeVisible();
    expect(server.getSnapshot(TRIP_ID).members).toMatchObject([
      { displayName: 'Jonas' },
      { displayName: 'Noor' },
    ]);
  });
});
