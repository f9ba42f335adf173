import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { signInAccount } from '../support/account';
import { openApp, tapButton } from '../support/app';
import { getTextbox } from '../support/forms';
import { defineScene } from './defineScene';

async function submitEmail(page: Page, email: string) {
  await openApp(page);
  await getTextbox(page, 'Email').fill(email);
  await tapButton(page, 'Send code');
}

defineScene('auth-email', async ({ page }) => {
  await openApp(page);
  await expect(getTextbox(page, 'Email')).toBeVisible();
});

defineScene('auth-email-invalid', async ({ page }) => {
  await submitEmail(page, 'mia@example');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('auth-code', async ({ page, account }) => {
  await submitEmail(page, account.user.email);
  await getTextbox(page, 'Code').fill('481');
});

defineScene('auth-code-wrong', async ({ page, account }) => {
  await submitEmail(page, account.user.email);
  await getTextbox(page, 'Code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('auth-display-name', async ({ page }) => {
  await openApp(page, await signInAccount(`${randomUUID()}@example.com`));
  await getTextbox(page, 'Your name').fill('Ada');
});
