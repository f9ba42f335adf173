import type { Page } from '@playwright/test';

import { seedTrip, type Account } from '../support/account';
import { openApp, openSampleTrip, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { createMember, LONG_DISPLAY_NAME, LONG_TRIP_TITLE } from '../support/sharing';
import { defineScene } from './defineScene';

const INVITES_URL = '**/invites';
// 49 combinations, which fill a trip together with its owner.
const GIVEN_NAMES = ['Jonas', 'Noor', 'Łucja', 'Jamal', 'Inge', 'Mateo', 'Priya'];
const SURNAMES = ['Weber', 'Haddad', 'Nowak', 'Okafor', 'Larsen', 'Rossi', 'Shah'];
const MEMBER_NAMES = ['Jonas', LONG_DISPLAY_NAME, '佐藤 空', 'Noor', 'Łucja', 'Jamal', 'Oma Inge'];

async function openMembersAsOwner(page: Page, account: Account, memberNames: string[] = []) {
  const tripId = await seedTrip(account);
  for (const name of memberNames) await createMember(account, tripId, name);
  await openTrip(page, account);
  await tapButton(page, 'Members');
}

async function openMembersAsMember(page: Page, owner: Account) {
  const tripId = await seedTrip(owner, { trip: { title: LONG_TRIP_TITLE } });
  await openTrip(page, await createMember(owner, tripId, LONG_DISPLAY_NAME), LONG_TRIP_TITLE);
  await tapButton(page, 'Members');
}

defineScene('members', async ({ page }) => {
  await openSampleTrip(page);
  await tapButton(page, 'Members');
  await page.getByText('Valid until').waitFor();
});

defineScene('members-many-scrolled', async ({ page, account }) => {
  await openMembersAsOwner(page, account, MEMBER_NAMES);
  await page.getByText('Valid until').waitFor();
  await page.getByText('8 members').evaluate((heading) => heading.scrollIntoView());
});

defineScene('members-full', async ({ page, account }) => {
  const memberNames = SURNAMES.flatMap((_, offset) =>
    GIVEN_NAMES.map((name, index) => `${name} ${SURNAMES.at(index - offset)}`),
  );
  await openMembersAsOwner(page, account, memberNames);
  await page.getByText('This trip is full').waitFor();
});

defineScene('members-loading', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await createMember(account, tripId, 'Jonas');
  await stallRequests(page, `**/trips/${tripId}`);
  await openApp(page, account);
  await tapButtons(page, /^Notifications/, /Jonas joined/);
  await page.getByRole('heading', { name: 'Members' }).waitFor();
});

defineScene('members-code-loading', async ({ page, account }) => {
  await stallRequests(page, INVITES_URL);
  await openMembersAsOwner(page, account);
  await page.getByText('Just you so far').waitFor();
});

defineScene('members-code-failed', async ({ page, account }) => {
  await failRequests(page, INVITES_URL);
  await openMembersAsOwner(page, account);
  await getButton(page, 'Retry').waitFor();
});

defineScene('members-code-sent', async ({ page, account }) => {
  await openMembersAsOwner(page, account);
  await tapButton(page, /^Copy invite code/);
  await getButton(page, 'Invite more').waitFor();
});

defineScene('members-offline', async ({ page, account }) => {
  await openMembersAsMember(page, account);
  await setDeviceOffline(page, true);
  await page.getByText('Inviting needs a connection').waitFor();
});

defineScene('members-remove', async ({ page, account }) => {
  await openMembersAsOwner(page, account, [LONG_DISPLAY_NAME]);
  await tapButton(page, /^Remove /);
  await page.getByRole('alertdialog').waitFor();
});

defineScene('members-leave', async ({ page, account }) => {
  await openMembersAsMember(page, account);
  await tapButton(page, 'Leave trip');
  await page.getByRole('alertdialog').waitFor();
});
