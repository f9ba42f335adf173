import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/api/types';
import type { PushPermission } from '@/services/push';

import { buildItem, buildNotification, buildSnapshot, buildTrip } from '../factories';
import { createTestApp, pressButton, pressByRole, renderApp, renderTrip, typeText } from '../renderApp';

describe('notifications', () => {
  async function createAppWithInbox(notifications: Notification[]) {
    const app = await createTestApp({ trips: [buildSnapshot()] });
    app.server.database.notifications.push(...notifications);
    return app;
  }

  async function renderInbox(notifications: Notification[]) {
    const app = await createAppWithInbox(notifications);
    await app.startApp();
    await pressButton(/^Notifications/);
    return app;
  }

  it('shows the unread count on Trips', async () => {
    const app = await createAppWithInbox([
      buildNotification(),
      buildNotification(),
      buildNotification({ read: true }),
    ]);

    await app.startApp();

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  });

  it('shows an empty state', async () => {
    await renderInbox([]);

    expect(await screen.findByText('Nothing new')).toBeVisible();
  });

  it('opens the source of a pressed notification and marks it as read', async () => {
    const { server } = await renderInbox([buildNotification()]);

    await pressButton(/Jonas joined the trip/);

    expect(await screen.findByRole('heading', { name: 'Members' })).toBeVisible();
    expect(server.database.notifications).toMatchObject([{ read: true }]);
  });

  it('marks all as read', async () => {
    const { server } = await renderInbox([buildNotification(), buildNotification()]);

    await pressButton('Mark all as read');

    await waitFor(() => expect(screen.queryByText('2 unread')).toBeNull());
    expect(server.database.notifications).toMatchObject([{ read: true }, { read: true }]);
  });

  it('shows the stored inbox after an offline start', async () => {
    const { setOffline, restartApp } = await renderInbox([buildNotification()]);
    await screen.findByText('Jonas joined the trip');
    await setOffline(true);

    await restartApp();
    await pressButton(/^Notifications/);

    expect(await screen.findByText('Jonas joined the trip')).toBeVisible();
  });

  it('opens the source of a push notification that starts the app', async () => {
    const { services, startApp } = await createAppWithInbox([]);

    services.push.tapNotification(buildNotification());
    await startApp();

    expect(await screen.findByText('Plan it together')).toBeVisible();
  });
});

describe('settings', () => {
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

  it('deletes the account after a confirmation that names the consequences', async () => {
    const { server } = await renderSettings();

    await pressButton('Delete account');
    await screen.findByText(/passes to its longest-standing member/);
    await pressButton('Delete for good');

    await screen.findByLabelText('Email');
    expect(server.database.users).toEqual([]);
  });
});

describe('crash reports', () => {
  it('reports a render error and shows the crash screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    // React cannot render an object as text.
    const { services } = await renderApp({
      trips: [buildSnapshot({ trip: buildTrip({ title: {} as string }) })],
    });

    expect(await screen.findByText('We hit a bump')).toBeVisible();
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(Error));
    consoleError.mockRestore();
  });
});
