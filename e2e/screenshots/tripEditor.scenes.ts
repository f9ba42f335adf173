import { expect, type Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { seedTrip, type Account } from '../support/account';
import { setDeviceOffline, tapButton, tapButtons } from '../support/app';
import {
  getButton,
  getTextbox,
  openField,
  searchField,
  selectChoice,
  selectDateRange,
  selectPlace,
} from '../support/forms';
import { failRequests } from '../support/requests';
import { openEditTrip, openNewTrip } from '../support/trips';
import { defineScene } from './defineScene';

async function editBookedTrip(page: Page, account: Account) {
  await seedTrip(account, {
    items: [
      buildItem({ kind: 'stay', title: 'Hotel am Park', costMinor: 24050, reservationCode: 'H-2291' }),
      buildItem({ day: '2027-04-06', title: 'Pergamon Museum', reservationCode: 'PM-88' }),
    ],
  });
  await openEditTrip(page, account);
}

defineScene('trip-editor-empty', async ({ page, account }) => {
  await openNewTrip(page, account);
  await expect(getTextbox(page, 'Title')).toBeVisible();
});

defineScene('trip-editor-new', async ({ page, account }) => {
  await openNewTrip(page, account);
  await selectPlace(page, 'Destination', 'Kyoto', 'Kyoto, Japan');
  await selectDateRange(page, '2027-04-05', '2027-04-11');
  await getTextbox(page, 'Total budget').fill('200,000');
  await expect(page.getByRole('dialog')).toBeHidden();
});

defineScene('trip-editor-long-text', async ({ page, account }) => {
  const title = 'Three generations, two islands and one very long ferry ride around Bali & Lombok';
  await seedTrip(account, {
    trip: {
      title,
      destination: 'Ubud, Gianyar Regency, Bali, Indonesia',
      startDate: '2027-12-20',
      endDate: '2028-02-17',
      timeZone: 'America/Argentina/Buenos_Aires',
      currency: 'IDR',
      partySize: 12,
      budgetMinor: 98_765_432_100,
    },
  });
  await openEditTrip(page, account, title);
  await getButton(page, 'Increase Travellers').scrollIntoViewIfNeeded();
});

defineScene('trip-editor-errors', async ({ page, account }) => {
  await openNewTrip(page, account);
  await getTextbox(page, 'Total budget').fill('1,2,3');
  await tapButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveCount(3);
});

defineScene('trip-editor-discard', async ({ page, account }) => {
  await openNewTrip(page, account);
  await getTextbox(page, 'Title').fill('Summer');
  await tapButton(page, 'Close');
  await expect(getButton(page, 'Keep editing')).toBeVisible();
});

defineScene('trip-editor-dates-empty', async ({ page, account }) => {
  await openNewTrip(page, account);
  await openField(page, 'Dates');
  await expect(getButton(page, 'Done')).toBeInViewport();
});

defineScene('trip-editor-dates', async ({ page, account }) => {
  await editBookedTrip(page, account);
  await openField(page, 'Dates');
  await tapButtons(page, 'Thursday, April 8, 2027', '10 days');
  await expect(page.getByText('Apr 8 – 17')).toBeVisible();
});

defineScene('trip-editor-dates-too-long', async ({ page, account }) => {
  await editBookedTrip(page, account);
  await openField(page, 'Dates');
  await tapButtons(page, 'Monday, April 5, 2027', 'Next month', 'Next month', 'Monday, June 14, 2027');
  await expect(getButton(page, 'Done')).toBeDisabled();
});

defineScene('trip-editor-time-zone', async ({ page, account }) => {
  await openNewTrip(page, account);
  await selectPlace(page, 'Destination', 'Kyoto', 'Kyoto, Japan');
  await openField(page, 'Home time zone');
  await expect(page.getByRole('radio').first()).toBeInViewport();
});

defineScene('trip-editor-time-zone-search', async ({ page, account }) => {
  await openNewTrip(page, account);
  await searchField(page, 'Home time zone', 'united');
  await expect(page.getByRole('radio', { name: 'Chicago' })).toBeInViewport();
});

defineScene('trip-editor-currency', async ({ page, account }) => {
  await openNewTrip(page, account);
  await openField(page, 'Currency');
  await expect(page.getByRole('radio').first()).toBeInViewport();
});

defineScene('trip-editor-currency-no-matches', async ({ page, account }) => {
  await openNewTrip(page, account);
  await searchField(page, 'Currency', 'doubloon');
  await expect(page.getByText('No matches')).toBeInViewport();
});

defineScene('trip-editor-shortened-offline', async ({ page, account }) => {
  await editBookedTrip(page, account);
  await setDeviceOffline(page, true);
  await selectDateRange(page, '2027-04-06', '2027-04-07');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^Currency/)).toBeDisabled();
});

defineScene('trip-editor-shift-plans', async ({ page, account }) => {
  await editBookedTrip(page, account);
  await selectDateRange(page, '2027-04-19', '2027-04-21');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Keep their dates')).toBeInViewport();
});

defineScene('trip-editor-shift-plans-offline', async ({ page, account }) => {
  await seedTrip(account, { items: [buildItem()] });
  await openEditTrip(page, account);
  await setDeviceOffline(page, true);
  await selectDateRange(page, '2027-02-27', '2027-03-01');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Keep their dates')).toBeInViewport();
});

defineScene('trip-editor-change-currency', async ({ page, account }) => {
  await editBookedTrip(page, account);
  await selectChoice(page, 'Currency', 'JPY');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Change currency')).toBeVisible();
});

defineScene('trip-editor-save-failed', async ({ page, account }) => {
  await failRequests(page, '**/change-currency');
  await editBookedTrip(page, account);
  await selectChoice(page, 'Currency', 'JPY');
  await tapButtons(page, 'Save', 'Change currency');
  await expect(page.getByText(/^Something went wrong/)).toBeVisible();
});
