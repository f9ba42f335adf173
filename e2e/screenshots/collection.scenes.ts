import type { Page } from '@playwright/test';

import { buildTodo } from '../../test/factories';
import { buildPlanSnapshot } from '../../test/planFactories';
import { seedTrip } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { openCollection } from '../support/collection';
import { getButton } from '../support/forms';
import { defineScene } from './defineScene';

const SERVER_ERROR = { status: 500, json: { code: 'internal_error', message: '' } };

async function openSampleCollection(page: Page, tabName?: string) {
  await openSampleTrip(page);
  await openCollection(page, tabName);
}

for (const tabName of ['To-dos', 'Links', 'Places', 'Notes', 'Images', 'Phrases']) {
  defineScene(`collection-${tabName.toLowerCase()}`, ({ page }) => openSampleCollection(page, tabName));
}

defineScene('collection-search-other-tabs', async ({ page }) => {
  await openSampleCollection(page);
  await page.getByRole('searchbox').fill('grove');
  await page.getByText(/^Nothing in To-dos/).waitFor();
});

defineScene('collection-todo-editor', async ({ page }) => {
  await openSampleCollection(page);
  await tapButton(page, /^Edit Book/);
  await page.getByRole('dialog').waitFor();
});

defineScene('collection-todo-link', async ({ page }) => {
  await openSampleCollection(page);
  await tapButtons(page, 'New to-do', 'For a plan');
  await page.getByRole('dialog', { name: 'Link to a plan' }).waitFor();
});

defineScene('collection-offline', async ({ page, account }) => {
  const items = [{ title: 'Tasting menu at the revolving restaurant on Alexanderplatz' }];
  const plan = buildPlanSnapshot([
    {
      label: 'Dinner',
      options: [
        { name: 'Currywurst', isChosen: true },
        { name: 'Tower', items },
      ],
    },
  ]);
  const text = 'Ask whether the window table is still free and whether they can cook without gluten';
  await seedTrip(account, { ...plan, todos: [buildTodo({ text, itemId: plan.items[0].id }), buildTodo()] });
  await openTrip(page, account);
  await openCollection(page);
  await setDeviceOffline(page, true);
  await page.getByRole('checkbox', { name: 'Get cash' }).tap();
  await page.getByText('Waiting to sync').waitFor();
});

defineScene('collection-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openCollection(page);
});

defineScene('collection-album-error', async ({ page, account }) => {
  await seedTrip(account);
  await page.route('**/album-entries*', (route) => route.fulfill(SERVER_ERROR));
  await openTrip(page, account);
  await openCollection(page, 'Notes');
  await getButton(page, 'Retry').waitFor();
});

defineScene('collection-loading', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await page.route(`**/trips/${tripId}`, () => {});
  await openTrip(page, account);
  await openTab(page, 'Collection');
});

defineScene('collection-error', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await page.route(`**/trips/${tripId}`, (route) => route.fulfill(SERVER_ERROR));
  await openTrip(page, account);
  await openTab(page, 'Collection');
  await getButton(page, 'Retry').waitFor();
});
