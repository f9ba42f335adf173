import { expect, type Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { seedTrip, signInAccount, type Account } from '../support/account';
import { API_URL } from '../support/addresses';
import { openApp, openTrip, setDeviceOffline, tapButton } from '../support/app';
import {
  getButton,
  getTextbox,
  openField,
  searchField,
  selectChoice,
  selectDateRange,
  selectPlace,
} from '../support/forms';
import { defineScene } from './defineScene';

async function openNewTrip(page: Page, account: Account) {
  await openApp(page, account);
  await expect(page.getByText('No trips yet')).toBeVisible();
  await tapButton(page, 'New trip');
}

async function openEditTrip(page: Page, account: Account) {
  await seedTrip(account, {
    items: [
      buildItem({ kind: 'stay', title: 'Hotel am Park', costMinor: 24050, reservationCode: 'H-2291' }),
      buildItem({ day: '2027-04-06', title: 'Pergamon Museum', reservationCode: 'PM-88' }),
    ],
  });
  await openTrip(page, account);
  await tapButton(page, 'Trip menu');
  await tapButton(page, 'Edit trip');
}

defineScene('trips-list', async ({ page }) => {
  await openApp(page, await signInAccount('mia@example.com'));
  await page.getByRole('tab', { name: 'All' }).tap();
  await expect(page.getByText(/^from .*184,200/)).toBeVisible();
});

defineScene('trips-long-text', async ({ page, account }) => {
  const title = 'Three generations, two islands and one very long ferry ride around Bali & Lombok';
  await seedTrip(account, {
    trip: { title, destination: 'Ubud, Gianyar Regency, Bali, Indonesia', currency: 'IDR' },
    items: [buildItem({ costMinor: 98_765_432_100 })],
  });
  await openApp(page, account);
  await expect(page.getByText('1 plan')).toBeVisible();
});

defineScene('trips-empty', async ({ page, account }) => {
  await openApp(page, account);
  await expect(page.getByText('No trips yet')).toBeVisible();
});

defineScene('trips-none-upcoming', async ({ page, account }) => {
  await seedTrip(account, { trip: { startDate: '2020-05-01', endDate: '2020-05-03' } });
  await openApp(page, account);
  await page.getByRole('tab', { name: 'Upcoming' }).tap();
});

defineScene('trips-loading', async ({ page, account }) => {
  await page.route(`${API_URL}/trips*`, () => {});
  await openApp(page, account);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('trips-error', async ({ page, account }) => {
  await page.route(`${API_URL}/trips*`, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await openApp(page, account);
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScene('trips-offline', async ({ page }) => {
  await openApp(page, await signInAccount('mia@example.com'));
  await expect(page.getByText(/^from .*184,200/)).toBeVisible();
  await setDeviceOffline(page, true);
  await expect(getButton(page, 'Draft with AI, Offline')).toBeVisible();
});

defineScene('trip-editor-new', async ({ page, account }) => {
  await openNewTrip(page, account);
  await selectPlace(page, 'Destination', 'Kyoto', 'Kyoto, Japan');
  await selectDateRange(page, '2027-04-05', '2027-04-11');
  await getTextbox(page, 'Total budget').fill('200,000');
});

defineScene('trip-editor-errors', async ({ page, account }) => {
  await openNewTrip(page, account);
  await getTextbox(page, 'Total budget').fill('1,2,3');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(3);
});

defineScene('trip-editor-place-search', async ({ page, account }) => {
  await openNewTrip(page, account);
  await searchField(page, 'Destination', 'Paris');
  await expect(getButton(page, 'Paris, France').first()).toBeVisible();
});

defineScene('trip-editor-dates', async ({ page, account }) => {
  await openNewTrip(page, account);
  await openField(page, 'Dates');
  await tapButton(page, '10 days');
});

defineScene('trip-editor-time-zone', async ({ page, account }) => {
  await openNewTrip(page, account);
  await searchField(page, 'Home time zone', 'united');
});

defineScene('trip-editor-currency', async ({ page, account }) => {
  await openNewTrip(page, account);
  await openField(page, 'Currency');
  await expect(page.getByRole('radio').first()).toBeInViewport();
});

defineScene('trip-editor-shift-plans', async ({ page, account }) => {
  await openEditTrip(page, account);
  await selectDateRange(page, '2027-04-19', '2027-04-21');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Keep their dates')).toBeInViewport();
});

defineScene('trip-editor-change-currency', async ({ page, account }) => {
  await openEditTrip(page, account);
  await selectChoice(page, 'Currency', 'JPY');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Change currency')).toBeVisible();
});
