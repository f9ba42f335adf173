import type { Page } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { createAccount, seedTrip, type Account } from '../support/account';
import { openApp, openTrip, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { failRequests } from '../support/requests';
import { LONG_DISPLAY_NAME } from '../support/sharing';
import { editItem, getSyncStatus } from '../support/sync';
import { defineScene } from './defineScene';

async function openSettings(page: Page, account: Account) {
  await openApp(page, account);
  await tapButton(page, 'Settings');
  await page.getByText('Appearance').waitFor();
}

defineScene('settings', ({ page, account }) => openSettings(page, account));

defineScene('settings-long-name-push-blocked', async ({ page }) => {
  await openApp(page, await createAccount(LONG_DISPLAY_NAME), { isPushDenied: true });
  await tapButton(page, 'Settings');
  await getButton(page, 'Open Settings').waitFor();
});

defineScene('settings-push-failed', async ({ page, account }) => {
  await openSettings(page, account);
  await failRequests(page, '**/me');
  await page.getByRole('switch', { name: 'Push notifications', checked: false }).tap();
  await page.getByRole('switch', { name: 'Push notifications', checked: true }).tap();
  await page.getByRole('alert').waitFor();
});

defineScene('settings-offline', async ({ page, account }) => {
  await openSettings(page, account);
  await setDeviceOffline(page, true);
  await getSyncStatus(page, 'Offline').waitFor();
});

defineScene('settings-name', async ({ page, account }) => {
  await openSettings(page, account);
  await tapButton(page, /^Change your name/);
  await getTextbox(page, 'Your name').waitFor();
});

defineScene('settings-name-failed', async ({ page, account }) => {
  await openSettings(page, account);
  await failRequests(page, '**/me');
  await tapButtons(page, /^Change your name/, 'Save');
  await page.getByRole('alert').waitFor();
});

defineScene('settings-name-offline', async ({ page, account }) => {
  await openSettings(page, account);
  await setDeviceOffline(page, true);
  await tapButton(page, /^Change your name/);
  await getButton(page, 'Offline').waitFor();
});

defineScene('settings-credits', async ({ page, account }) => {
  await openSettings(page, account);
  await tapButton(page, 'Data credits');
  await page.getByText('GeoNames').waitFor();
});

defineScene('settings-sign-out', async ({ page, account }) => {
  await openSettings(page, account);
  await tapButton(page, 'Sign out');
  await page.getByRole('alertdialog').waitFor();
});

defineScene('settings-sign-out-pending-edit', async ({ page, account }) => {
  await seedTrip(account, { items: [buildItem({ title: 'Museum' })] });
  await openTrip(page, account);
  await page.getByText('Museum', { exact: true }).waitFor();
  await setDeviceOffline(page, true);
  await editItem(page, 'Museum', { Title: 'Gallery' });
  await tapButtons(page, 'Back', 'Settings', 'Sign out');
  await getButton(page, 'Sign out anyway').waitFor();
});

defineScene('settings-delete-account', async ({ page, account }) => {
  await openSettings(page, account);
  await tapButton(page, 'Delete account');
  await page.getByRole('alertdialog').waitFor();
});
