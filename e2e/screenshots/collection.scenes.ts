import type { Page } from '@playwright/test';

import { buildTodo } from '../../test/factories';
import { buildPlanSnapshot } from '../../test/planFactories';
import { seedTrip } from '../support/account';
import { openSampleTrip, openTab, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { openCollection } from '../support/collection';
import { getButton } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const TAB_NAMES = ['To-dos', 'Links', 'Places', 'Notes', 'Images', 'Phrases'];
const ALBUM_URL = '**/album-entries*';
const LONG_TEXT_ITEM = {
  title: 'Guided night walk through the ten thousand gates of Fushimi Inari, with lanterns',
  placeName: '伏見稲荷大社 千本鳥居, 68 Fukakusa Yabunouchichō, Fushimi Ward, Kyoto',
  links: ['https://example.com/tours/kyoto/fushimi-inari-night-walk/booking?adults=3&language=en'],
  notes: 'Meet the guide at the main gate, and bring water and a torch. 集合は楼門の前です。'.repeat(4),
};

async function openSampleCollection(page: Page, tabName?: string) {
  await openSampleTrip(page);
  await openCollection(page, tabName);
}

for (const tabName of TAB_NAMES) {
  defineScene(`collection-${tabName.toLowerCase()}`, ({ page }) => openSampleCollection(page, tabName));

  defineScene(`collection-${tabName.toLowerCase()}-empty`, async ({ page, account }) => {
    await seedTrip(account);
    await openTrip(page, account);
    await openCollection(page, tabName);
    await page.getByText(`No ${tabName} yet`).waitFor();
  });
}

for (const tabName of ['Links', 'Places', 'Notes']) {
  defineScene(`collection-${tabName.toLowerCase()}-long-text`, async ({ page, account }) => {
    await seedTrip(account, {
      ...buildPlanSnapshot([{ label: 'Evening', options: [{ name: 'Walk', items: [LONG_TEXT_ITEM] }] }]),
      trip: { title: 'Kyoto by night' },
    });
    await openTrip(page, account, 'Kyoto by night');
    await openCollection(page, tabName);
  });
}

defineScene('collection-no-matches', async ({ page }) => {
  await openSampleCollection(page);
  await page.getByRole('searchbox').fill('snorkel');
  await page.getByText('Nothing matches').waitFor();
});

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

defineScene('collection-todo-invalid', async ({ page }) => {
  await openSampleCollection(page);
  await tapButtons(page, 'New to-do', 'Add');
  await page.getByText('Write what needs doing.').waitFor();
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

defineScene('collection-album-loading', async ({ page, account }) => {
  await seedTrip(account);
  await stallRequests(page, ALBUM_URL);
  await openTrip(page, account);
  await openCollection(page, 'Images');
  await page.getByRole('progressbar').waitFor();
});

defineScene('collection-album-error', async ({ page, account }) => {
  await seedTrip(account);
  await failRequests(page, ALBUM_URL);
  await openTrip(page, account);
  await openCollection(page, 'Notes');
  await getButton(page, 'Retry').waitFor();
});

defineScene('collection-loading', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await stallRequests(page, `**/trips/${tripId}`);
  await openTrip(page, account);
  await openTab(page, 'Collection');
});

defineScene('collection-error', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  await failRequests(page, `**/trips/${tripId}`);
  await openTrip(page, account);
  await openTab(page, 'Collection');
  await getButton(page, 'Retry').waitFor();
});
