import type { Page } from '@playwright/test';

import { FIRST_DEVICE_ID, getSettingsKey, type DeviceSettings } from '../../dev/standIns/deviceSettings';
import { signInAccount, type Account } from './account';
import { API_URL } from './addresses';
import { getButton } from './forms';

const SETTINGS_KEY = getSettingsKey(FIRST_DEVICE_ID);

/** Starts the app, signed in as `account` or else signed out. `page.reload()` then restarts it. */
export async function openApp(page: Page, account?: Account, overrides: Partial<DeviceSettings> = {}) {
  const session = account && {
    platform: account.platform,
    pendingSession: { token: account.token, user: account.user },
  };
  const settings = JSON.stringify({ apiUrl: API_URL, showsTestLogins: false, ...session, ...overrides });
  await page.addInitScript(
    ({ key, value }) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
    },
    { key: SETTINGS_KEY, value: settings },
  );
  await page.goto('/');
}

export async function openTrip(page: Page, account: Account, title = 'Berlin in spring') {
  await openApp(page, account);
  await page.getByText(title, { exact: true }).tap();
}

/** Opens one of Mia's sample trips. Other tests share it, so the caller must not edit it. */
export async function openSampleTrip(page: Page, title = 'Kyoto in spring') {
  await openTrip(page, await signInAccount('mia@example.com'), title);
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await tapButton(page, name);
}

/** A collapsed hero has two totals: the one in its bar, then the one in its hidden summary. */
export function getTripTotal(page: Page) {
  return page.getByLabel('Trip total').first();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).tap();
}

/** Disconnects the app but not the page, so that `page.reload()` is a cold start with no connection. */
export async function setDeviceOffline(page: Page, isOffline: boolean) {
  await page.evaluate(
    ({ key, changes }) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)!), ...changes }));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    { key: SETTINGS_KEY, changes: { isOffline } },
  );
}
