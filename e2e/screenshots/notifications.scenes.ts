import type { Page } from '@playwright/test';

import type { Notification } from '@/api/types';

import { buildNotification } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import { API_URL } from '../support/addresses';
import { openApp, setDeviceOffline, tapButton } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME, LONG_TRIP_TITLE } from '../support/sharing';
import { getSyncStatus } from '../support/sync';
import { defineScene } from './defineScene';

const INBOX_URL = `${API_URL}/notifications*`;
const NOTIFICATION_INTERVAL_MS = 7.2 * 3_600_000;

async function openInbox(page: Page, account: Account) {
  await openApp(page, account);
  await tapButton(page, /^Notifications/);
}

/** The response is a stub, because the server cannot backdate a notification. */
async function openStubbedInbox(page: Page, account: Account, rows: Partial<Notification>[]) {
  const data = rows.map((fields, index) =>
    buildNotification({
      createdAt: new Date(Date.now() - index * NOTIFICATION_INTERVAL_MS).toISOString(),
      ...fields,
    }),
  );
  const unreadCount = data.filter(({ read }) => !read).length;
  await page.route(INBOX_URL, (route) => route.fulfill({ json: { data, nextCursor: null, unreadCount } }));
  await openInbox(page, account);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
}

async function openFilledInbox(page: Page, account: Account) {
  const tripId = await seedTrip(account);
  async function createActor(actorName: string) {
    const { user } = await createMember(account, tripId, actorName);
    return { tripId, actorId: user.id, actorName };
  }
  const jonas = await createActor('Jonas');
  const sora = await createActor('Sora');
  await openStubbedInbox(page, account, [
    { ...jonas, type: 'photo_added', text: 'Jonas added 12 photos' },
    { ...sora, type: 'vote_cast', text: 'Sora voted on “Dinner”' },
    { type: 'draft_ready', text: 'Your Lisbon draft is ready', actorId: null, tripId: null, tripTitle: null },
    {
      ...jonas,
      type: 'option_chosen',
      text: 'Jonas made a choice for “Morning on Museum Island”',
      read: true,
    },
    { ...sora, type: 'comment_added', text: 'Sora commented in the album', read: true },
    { ...jonas, type: 'plan_changed', text: 'Jonas made 5 changes to the plan', read: true },
    { ...sora, type: 'member_joined', text: 'Sora joined the trip', read: true },
  ]);
}

defineScene('notifications', ({ page, account }) => openFilledInbox(page, account));

defineScene('notifications-long-content', ({ page, account }) =>
  openStubbedInbox(page, account, [
    {
      type: 'plan_changed',
      actorName: LONG_DISPLAY_NAME,
      text: `${LONG_DISPLAY_NAME} added “Ferry from Świnoujście to Ystad”`,
      tripTitle: LONG_TRIP_TITLE,
    },
    {
      type: 'vote_cast',
      actorName: '佐藤 空',
      text: '佐藤 空 voted on “祇園で晩ごはん”',
      tripTitle: '春の京都',
    },
    { type: 'draft_failed', text: 'Your Lisbon draft failed', actorId: null, tripId: null, tripTitle: null },
  ]),
);

defineScene('notifications-offline', async ({ page, account }) => {
  await openFilledInbox(page, account);
  await tapButton(page, 'Turn on');
  await setDeviceOffline(page, true);
  await getSyncStatus(page, 'Offline').waitFor();
});

defineScene('notifications-offline-not-stored', async ({ page, account }) => {
  await stallRequests(page, INBOX_URL);
  await openInbox(page, account);
  await setDeviceOffline(page, true);
  await getButton(page, 'Retry').waitFor();
});

defineScene('notifications-empty', async ({ page, account }) => {
  await openInbox(page, account);
  await page.getByText('Nothing new').waitFor();
});

defineScene('notifications-loading', async ({ page, account }) => {
  await stallRequests(page, INBOX_URL);
  await openInbox(page, account);
  await page.getByRole('progressbar').waitFor();
});

defineScene('notifications-failed', async ({ page, account }) => {
  await failRequests(page, INBOX_URL);
  await openInbox(page, account);
  await getButton(page, 'Retry').waitFor();
});
