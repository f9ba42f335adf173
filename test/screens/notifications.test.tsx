import { screen, waitFor } from '@testing-library/react-native';

import type { Notification } from '@/api/types';

import { buildNotification, buildSnapshot } from '../factories';
import { createTestApp, pressButton } from '../renderApp';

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

it('names the year of a day in an earlier year', async () => {
  await renderInbox([buildNotification({ createdAt: '2026-12-30T12:00:00.000Z' })]);

  expect(await screen.findByRole('heading', { name: 'Dec 30, 2026' })).toBeVisible();
});
