import { expect, type Page } from '@playwright/test';

import type { Account } from './account';
import { openApp, openTrip, tapButton, tapButtons } from './app';

/** `account` must have no trips. */
export async function openNewTrip(page: Page, account: Account) {
  await openApp(page, account);
  await expect(page.getByText('No trips yet')).toBeVisible();
  await tapButton(page, 'New trip');
}

export async function openEditTrip(page: Page, account: Account, title?: string) {
  await openTrip(page, account, title);
  await tapButtons(page, 'Trip menu', 'Edit trip');
}
