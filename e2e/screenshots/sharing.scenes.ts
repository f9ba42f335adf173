import type { Page } from '@playwright/test';

import type { Notification } from '@/api/types';

import { buildNotification, USER_ID } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import { API_URL } from '../support/addresses';
import { openApp, openSampleTrip, openTrip, setDeviceOffline, tapButton } from '../support/app';
import { createMember } from '../support/sharing';
import { defineScene } from './defineScene';

const INBOX_URL = `${API_URL}/notifications*`;
const HOUR_MS = 3_600_000;

const sora = { actorId: USER_ID, actorName: 'Sora' };
const inboxRows: Partial<Notification>[] = [
  { type: 'photo_added', text: 'Jonas added 12 photos' },
  { ...sora, type: 'vote_cast', text: 'Sora voted on “Dinner”' },
  { type: 'draft_ready', text: 'Your Lisbon draft is ready', actorId: null, tripTitle: null },
  { type: 'option_chosen', text: 'Jonas made a choice for “Morning in Arashiyama”', read: true },
  { ...sora, type: 'comment_added', text: 'Sora commented in the album', read: true },
  { type: 'plan_changed', text: 'Jonas made 5 changes to the plan', read: true },
  { ...sora, type: 'member_joined', text: 'Sora joined the trip', read: true },
];

/** Declares a scene that is reached from Trips by tapping `buttonNames`, and shows `expectedText`. */
function defineHomeScene(
  name: string,
  buttonNames: (string | RegExp)[],
  expectedText: string,
  preparePage?: (page: Page) => Promise<unknown>,
) {
  defineScene(name, async ({ page, account }) => {
    await preparePage?.(page);
    await openApp(page, account);
    for (const buttonName of buttonNames) await tapButton(page, buttonName);
    await page.getByText(expectedText).or(page.getByLabel(expectedText)).last().waitFor();
  });
}

async function openOwnMembers(page: Page, account: Account) {
  await createMember(account, await seedTrip(account), 'Maximiliane Alexandra von Hohenberg-Schwarzenau');
  await openTrip(page, account);
  await tapButton(page, 'Members');
}

defineScene('members', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Members');
  await page.getByText('Valid until').waitFor();
});

defineScene('members-offline', async ({ page, account }) => {
  await openTrip(page, await createMember(account, await seedTrip(account), '佐藤 空'));
  await tapButton(page, 'Members');
  await setDeviceOffline(page, true);
  await page.getByText('Inviting needs a connection').waitFor();
});

defineScene('members-failed', async ({ page, account }) => {
  await page.route('**/invites', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await openOwnMembers(page, account);
  await page.getByText('Retry').waitFor();
});

defineScene('members-code-sent', async ({ page, account }) => {
  await openOwnMembers(page, account);
  await tapButton(page, /^Copy invite code/);
  await page.getByText('Invite another').waitFor();
});

defineScene('members-remove', async ({ page, account }) => {
  await openOwnMembers(page, account);
  await tapButton(page, /^Remove /);
  await page.getByText('They lose access').waitFor();
});

defineScene('join-invalid', async ({ page, account }) => {
  await openApp(page, account);
  await page.getByText('No trips yet').waitFor();
  await page.goto('/join/K7QM2XHD');
  await page.getByText('Invite no longer valid').waitFor();
});

defineScene('join-landing-page', async ({ page }) => {
  await page.goto(`${API_URL}/join/K7QM2XHD`);
});

defineHomeScene('join', ['Join a trip'], 'Got an invite?');

defineHomeScene('notifications', [/^Notifications/], 'Sora joined the trip', (page) => {
  const data = inboxRows.map((fields, index) =>
    buildNotification({
      tripTitle: 'Kyoto in spring',
      createdAt: new Date(Date.now() - index * 5.2 * HOUR_MS).toISOString(),
      ...fields,
    }),
  );
  return page.route(INBOX_URL, (route) =>
    route.fulfill({ json: { data, nextCursor: null, unreadCount: 3 } }),
  );
});
defineHomeScene('notifications-empty', ['Notifications'], 'Nothing new');
defineHomeScene('notifications-loading', ['Notifications'], 'Loading', (page) =>
  page.route(INBOX_URL, () => {}),
);
defineHomeScene('notifications-failed', ['Notifications'], 'Retry', (page) =>
  page.route(INBOX_URL, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  ),
);

defineHomeScene('settings', ['Settings'], 'Appearance');
defineHomeScene('settings-name', ['Settings', /^Change your name/], 'see this name');
defineHomeScene('settings-credits', ['Settings', 'Data credits'], 'GeoNames');
defineHomeScene('settings-delete-account', ['Settings', 'Delete account'], 'Delete your account?');
