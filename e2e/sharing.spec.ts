import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildItem } from '../test/factories';
import { buildPlanSnapshot, buildPricedOption } from '../test/planFactories';
import { createAccount, seedTrip } from './support/account';
import { API_URL } from './support/addresses';
import { openApp, openTrip, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/sharing';

async function openItemEditor(page: Page, title: string) {
  await page.getByText(title, { exact: true }).tap();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
}

async function saveItemField(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await tapButton(page, 'Save');
}

test('two members plan a trip together', async ({ page: ownerPage, account: owner, browser }) => {
  test.slow();
  const options = [buildPricedOption('Ramen', 3000), buildPricedOption('Pizza', 2000)];
  await seedTrip(
    owner,
    buildPlanSnapshot([
      { title: 'Museum', costMinor: 1000 },
      { label: 'Dinner', options },
    ]),
  );
  const memberPage = await browser.newPage();
  await Promise.all([openTrip(ownerPage, owner), openApp(memberPage, await createAccount('Jonas'))]);

  await test.step('the owner invites and the member joins', async () => {
    await tapButton(ownerPage, 'Members');
    const code = await ownerPage.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
    await tapButton(memberPage, 'Join a trip');
    await memberPage.getByRole('textbox').fill(code.toLowerCase());
    await tapButton(memberPage, 'Join trip');

    await expect(memberPage.getByText('Museum')).toBeVisible();
    await expect(ownerPage.getByText('2 members')).toBeVisible();
    await tapButton(ownerPage, 'Back');
  });

  await test.step('a vote appears on the other phone without a refresh', async () => {
    await memberPage.getByRole('checkbox', { name: 'Vote for Ramen' }).tap();

    await expect(ownerPage.getByLabel('Jonas', { exact: true })).toBeVisible();
  });

  await test.step('conflicting edits of different fields both survive', async () => {
    await openItemEditor(ownerPage, 'Museum');
    await openItemEditor(memberPage, 'Museum');
    const memberResponse = memberPage.waitForResponse((response) => response.request().method() === 'PATCH');
    await saveItemField(memberPage, 'Title', 'Pergamon');
    await memberResponse;
    await saveItemField(ownerPage, 'Cost', '14');

    await expect(ownerPage.getByText('Updated by another member')).toBeVisible();
    for (const page of [ownerPage, memberPage]) {
      await expect(page.getByText('Pergamon', { exact: true })).toBeVisible();
      await expect(page.getByText('€14.00', { exact: true })).toBeVisible();
    }
  });

  await test.step('a removed member loses the trip', async () => {
    await tapButton(ownerPage, 'Members');
    await tapButton(ownerPage, 'Remove Jonas');
    await tapButton(ownerPage, 'Remove');

    await expect(memberPage.getByText('This trip is no longer available')).toBeVisible();
    await tapButton(memberPage, 'Back to trips');
    await expect(memberPage.getByText('No trips yet')).toBeVisible();
  });

  await memberPage.close();
});

test('an invite link opened signed out and again after sign-in joins once', async ({
  page,
  account: owner,
}) => {
  const tripId = await seedTrip(owner);
  const { data: invite } = await owner.api.post(`/trips/${tripId}/invites`, {});
  const email = `${randomUUID()}@example.com`;
  await openApp(page);

  await page.goto(`/join/${invite.code}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await tapButton(page, 'Send code');
  await page.getByText('Enter your code').waitFor();
  const codeResponse = await page.request.get(`${API_URL}/dev/sign-in-code`, { params: { email } });
  await page.getByRole('textbox', { name: 'Code' }).fill((await codeResponse.json()).code);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor');
  await tapButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();

  await page.goto(`/join/${invite.code}`);
  await tapButton(page, 'Members');

  await expect(page.getByText('2 members')).toBeVisible();
});

test('a notification scrolls to a plan that the phone has not fetched yet', async ({
  page,
  account: owner,
}) => {
  const tripId = await seedTrip(owner, {
    items: Array.from({ length: 12 }, () => buildItem({ costMinor: 100 })),
  });
  const member = await createMember(owner, tripId, 'Jonas');
  await openApp(page, owner);
  await page.getByText('€12.00').waitFor();
  await member.api.post(`/trips/${tripId}/items`, buildItem({ title: 'Picnic', day: '2027-04-07' }));

  await tapButton(page, /^Notifications/);
  await tapButton(page, /Jonas added “Picnic”/);

  await expect(page.getByText('Picnic', { exact: true })).toBeInViewport();
});
