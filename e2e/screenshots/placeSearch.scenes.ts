import type { Page } from '@playwright/test';

import type { Account } from '../support/account';
import { fillDraftForm } from '../support/ai';
import { openApp } from '../support/app';
import { searchField } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const PLACES_URL = /\/places\?/;

/** Types `query` into the search of a field that holds "Kyoto, Japan". */
async function searchDestination(page: Page, account: Account, query: string) {
  await openApp(page, account);
  await fillDraftForm(page);
  await searchField(page, 'Destination', query);
}

defineScene('place-search-empty', async ({ page, account }) => {
  await searchDestination(page, account, '');
  await page.getByText(/^For a pin/).waitFor();
});

defineScene('place-search-results', async ({ page, account }) => {
  await searchDestination(page, account, 'Frankfurt');
  await page.getByText(/\(FRA\)/).waitFor();
});

defineScene('place-search-no-match', async ({ page, account }) => {
  await searchDestination(
    page,
    account,
    'おばあちゃんの家, the farmhouse past the second bridge on the old mountain road',
  );
  await page.getByText('Not in our list of places').waitFor();
});

defineScene('place-search-loading', async ({ page, account }) => {
  await stallRequests(page, PLACES_URL);
  await searchDestination(page, account, 'Nara');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScene('place-search-failed', async ({ page, account }) => {
  await failRequests(page, PLACES_URL);
  await searchDestination(page, account, 'Nara');
  await page.getByText('Search isn’t working').waitFor();
});

defineScene('place-search-coordinates', async ({ page, account }) => {
  await searchDestination(page, account, '35.0394, 135.7292');
  await page.getByText('With a map pin').waitFor();
});

defineScene('place-search-link-without-coordinates', async ({ page, account }) => {
  await searchDestination(page, account, 'https://maps.example.com/abc123');
  await page.getByRole('alert').waitFor();
});
