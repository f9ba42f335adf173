import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fetchSignInCode } from '../dev/testLogins';
import { API_URL } from './support/addresses';
import { getTripTotal, openApp, tapButton, tapButtons } from './support/app';
import { expect, test } from './support/fixtures';
import { getTextbox, openField, selectPlace } from './support/forms';
import { swipeElement } from './support/touch';

async function signIn(page: Page, email: string) {
  await openApp(page);
  await getTextbox(page, 'Email').fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await getTextbox(page, 'Code').fill(await fetchSignInCode(API_URL, email));
}

async function saveItem(page: Page, title: string, cost: string) {
  await getTextbox(page, 'Title').fill(title);
  await getTextbox(page, 'Cost').fill(cost);
  await tapButton(page, 'Save');
}

async function expectSavedPlan(page: Page) {
  await page.getByText('Trip to Lisbon').tap();
  await expect(page.getByRole('group', { name: 'Option A' })).toHaveText(/Castle.*Tram ride/);
  await expect(page.getByRole('group', { name: 'Option B' })).toHaveText(/Chosen.*Aquarium/);
  await expect(getTripTotal(page)).toHaveText('€125.00');
}

test('a new user builds a branching plan that reaches the server and survives a restart', async ({
  page,
  browser,
}) => {
  const email = `${randomUUID()}@example.com`;
  const optionB = page.getByRole('group', { name: 'Option B' });

  await test.step('sign in', async () => {
    await signIn(page, email);
    await getTextbox(page, 'Your name').fill('Ada');
    await tapButton(page, 'Continue');
  });

  await test.step('create a trip to a place from the search', async () => {
    await tapButton(page, 'New trip');
    await selectPlace(page, 'Destination', 'Lisbon', /^Lisbon/);
    await openField(page, 'Dates');
    await tapButtons(page, '3 days', 'Done', 'Save');
  });

  await test.step('add three items', async () => {
    await tapButton(page, 'Add plan');
    await saveItem(page, 'Food tour', '100');
    await tapButtons(page, 'Add to trip', /^Add plan/);
    await saveItem(page, 'Castle', '30');
    await tapButtons(page, 'Add to trip', /^Add plan/);
    await saveItem(page, 'Tram ride', '10');
  });

  await test.step('make a branch of the last two', async () => {
    await tapButton(page, 'Select');
    await page.getByRole('checkbox', { name: 'Castle', exact: true }).tap();
    await page.getByRole('checkbox', { name: 'Tram ride', exact: true }).tap();
    await tapButton(page, 'Make branch');
  });

  await test.step('fill option B', async () => {
    // The card scrolls into view first, and a swipe that starts meanwhile can miss it.
    await expect(async () => {
      await swipeElement(page.getByRole('group', { name: 'Option A' }), { offsetX: -180 });
      await expect(optionB).toBeInViewport({ ratio: 0.99, timeout: 3000 });
    }).toPass();
    await tapButton(page, 'Add plan');
    await saveItem(page, 'Aquarium', '25');
    await expect(getTripTotal(page)).toHaveText('€140.00');
  });

  await test.step('choose option B', async () => {
    await tapButton(page, 'Choose Option B');
    await expect(getTripTotal(page)).toHaveText('€125.00');
  });

  await test.step('sign in on another phone', async () => {
    const otherPage = await browser.newPage();
    await signIn(otherPage, email);
    await expectSavedPlan(otherPage);
    await otherPage.close();
  });

  await test.step('restart the app', async () => {
    await page.reload();
    await expectSavedPlan(page);
  });
});
