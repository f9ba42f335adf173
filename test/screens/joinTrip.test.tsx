import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Invite, User } from '@/api/types';

import { SIGN_IN_CODE } from '../apiServer/routes/auth';
import { buildInvite, buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from '../factories';
import { createTestApp, pressButton, renderApp, typeText } from '../renderApp';

const INVITE_URL = 'https://api.branchline.test/join/K7QM2XHD';
const foreignTrip = buildSnapshot({
  trip: buildTrip({ ownerId: OTHER_USER_ID }),
  members: [buildMember({ userId: OTHER_USER_ID, displayName: 'Jonas' })],
});

async function createInvitedApp(invite: Partial<Invite> = {}, user?: User | null) {
  const app = await createTestApp({ trips: [foreignTrip], user });
  app.server.database.invites.push(buildInvite({ platform: app.services.platform, ...invite }));
  return app;
}

async function submitCode(text: string, invite?: Partial<Invite>) {
  const { startApp } = await createInvitedApp(invite);
  await startApp();
  await pressButton('Join a trip');
  await typeText('Invite code or link', text);
  await pressButton('Join trip');
}

function findTimelineTab() {
  return screen.findByRole('tab', { name: 'Timeline' });
}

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

it('clears the error when the code is edited', async () => {
  await submitCode('K7QM2XHE');
  await screen.findByText('Invite no longer valid');

  await typeText('Invite code or link', 'K7QM2XH');

  await waitFor(() => expect(screen.queryByText('Invite no longer valid')).toBeNull());
});

it('reduces a pasted message to its code', async () => {
  await renderApp();
  await pressButton('Join a trip');

  await typeText('Invite code or link', `Plan “Berlin” with me on Branchline: ${INVITE_URL}`);

  expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue('K7QM 2XHD');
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

it('joins on reconnect if the link was opened offline', async () => {
  const { services, startApp, setOffline } = await createInvitedApp();
  await startApp();
  await setOffline(true);
  await act(async () => services.appLinks.openUrl(INVITE_URL));
  await screen.findByDisplayValue('K7QM 2XHD');

  await setOffline(false);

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
