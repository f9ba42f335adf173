import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fetchSignInCode } from '../dev/testLogins';
import { API_URL } from './support/addresses';
import { openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton, getTextbox } from './support/forms';

/** Requests a code for a new address, and returns the code that the server mailed. */
async function requestCode(page: Page) {
  const email = `${randomUUID()}@example.com`;
  await openApp(page);
  await getTextbox(page, 'Email').fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  return fetchSignInCode(API_URL, email);
}

test('acceptance check 1: a new account signs in and sees "No trips yet" with both buttons', async ({
  page,
}) => {
  const code = await requestCode(page);

  await page.keyboard.type(code);
  await getTextbox(page, 'Your name').fill('Ada');
  await tapButton(page, 'Continue');

  await expect(page.getByText('No trips yet')).toBeVisible();
  await expect(getButton(page, 'New trip')).toBeEnabled();
  await expect(getButton(page, 'Draft with AI')).toBeEnabled();
});

test('the right code works after a wrong one', async ({ page }) => {
  const code = await requestCode(page);
  await getTextbox(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await getTextbox(page, 'Code').fill(code);

  await expect(getTextbox(page, 'Your name')).toBeVisible();
});
