import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PushPermission } from '@/services/push';

import { buildItem, buildSnapshot } from '../factories';
import { createTestApp, pressButton, pressButtons, pressByRole, renderTrip, typeText } from '../renderApp';
import { createTitleConflict, renderSharedTrip } from '../renderSharedTrip';

async function renderSettings(permission: PushPermission = 'granted') {
  const app = await createTestApp();
  app.services.push.permission = permission;
  await app.startApp();
  await pressButton('Settings');
  return app;
}

async function setPushSwitch(isChecked: boolean) {
  const pushSwitch = await screen.findByRole('switch', { checked: !isChecked, disabled: false });
  await act(async () => void fireEvent.press(pushSwitch));
}

it('saves a new display name', async () => {
  await renderSettings();

  await pressButton(/Change your name/);
  await typeText('Your name', ' Mia Weber ');
  await pressButton('Save');

  expect(await screen.findByText('Mia Weber')).toBeVisible();
});

it('asks before discarding a typed name', async () => {
  await renderSettings();
  await pressButton(/Change your name/);
  await typeText('Your name', 'Mia W');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('turns notifications off for the account', async () => {
  const { server } = await renderSettings();

  await setPushSwitch(false);

  await waitFor(() => expect(server.database.users).toMatchObject([{ notificationsEnabled: false }]));
});

it('registers the device after the user turns notifications on', async () => {
  const { server } = await renderSettings('undetermined');

  await setPushSwitch(true);

  await waitFor(() =>
    expect(server.requests).toContainEqual(
      expect.objectContaining({ path: '/me/push-token', body: { token: 'device-token' } }),
    ),
  );
});

it('switches back on if turning notifications off fails', async () => {
  const { server } = await renderSettings();
  server.failNextRequest({ method: 'PATCH' }, 'internal_error');

  await setPushSwitch(false);

  await screen.findByText('That didn’t save. Please try again.');
  expect(screen.getByRole('switch')).toBeChecked();
});

it('does not update the account if only the system permission was missing', async () => {
  const { server } = await renderSettings('undetermined');

  await setPushSwitch(true);

  await screen.findByRole('switch', { checked: true });
  expect(server.requests).not.toContainEqual(
    expect.objectContaining({ body: { notificationsEnabled: true } }),
  );
});

it('links to the system settings if they block notifications', async () => {
  const { services } = await renderSettings('denied');

  await pressButton('Open Settings');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(services.links.openSystemSettings).toHaveBeenCalled();
});

it('keeps the appearance after a restart', async () => {
  const { restartApp } = await renderSettings();

  await pressByRole('radio', 'Dark');
  await restartApp();
  await pressButton('Settings');

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('applies the appearance to the keyboard and the native pickers', async () => {
  const { services } = await renderSettings();

  await pressByRole('radio', 'Dark');

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('links to a credited data source', async () => {
  const { services } = await renderSettings();

  await pressButton('Data credits');
  await pressByRole('link', /GeoNames/);

  expect(services.links.openWebPage).toHaveBeenCalledWith('https://www.geonames.org');
});

it('stops push notifications on an offline sign-out', async () => {
  const { services, setOffline } = await renderSettings();
  await setOffline(true);

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await screen.findByLabelText('Email');
  await waitFor(() => expect(services.push.unregisterDevice).toHaveBeenCalled());
});

it('warns about a pending edit before sign-out', async () => {
  const { setOffline } = await renderTrip(buildSnapshot({ items: [buildItem({ title: 'Museum' })] }));
  await screen.findByText('Museum');
  await setOffline(true);
  await pressByRole('checkbox', /Museum/);
  await pressButton('Back');

  await pressButton('Settings');
  await pressButton('Sign out');

  expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
});

it('warns about an unreviewed change before sign-out', async () => {
  const app = await renderSharedTrip();
  await createTitleConflict(app);
  await screen.findByText('1 change to review');

  await pressButtons('Back', 'Settings', 'Sign out');

  expect(await screen.findByText(/1 change is waiting for your review/)).toBeOnTheScreen();
});

it('deletes the account after a confirmation that names the consequences', async () => {
  const { server } = await renderSettings();

  await pressButton('Delete account');
  await screen.findByText(/passes to its longest-standing member/);
  await pressButton('Delete for good');

  await screen.findByLabelText('Email');
  expect(server.database.users).toEqual([]);
});
