import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { signInAccount } from '../support/account';
import { API_URL } from '../support/addresses';
import { openApp, setDeviceOffline, tapButton } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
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

defineScene('auth-email-sending', async ({ page }) => {
  await stallRequests(page, `${API_URL}/auth/request-code`);
  await submitEmail(page, 'ada@example.com');
  await expect(getButton(page, 'Send code')).toBeDisabled();
});

defineScene('auth-email-rate-limited', async ({ page }) => {
  await failRequests(page, `${API_URL}/auth/request-code`, 429, 'rate_limited');
  await submitEmail(page, 'ada@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('auth-session-expired', async ({ page, account }) => {
  await account.api.post('/auth/sign-out', {});
  await openApp(page, account);
  await expect(page.getByRole('heading', { name: 'Please sign in again' })).toBeVisible();
});

defineScene('auth-code', async ({ page, account }) => {
  await submitEmail(page, account.user.email);
  await getTextbox(page, 'Code').fill('481');
});

defineScene('auth-code-resent', async ({ page, account }) => {
  await page.clock.install();
  await submitEmail(page, account.user.email);
  await expect(getTextbox(page, 'Code')).toBeVisible();
  await page.clock.fastForward('01:00');
  await tapButton(page, 'Resend code');
  await expect(page.getByText('We sent a new code')).toBeVisible();
});

defineScene('auth-code-wrong', async ({ page, account }) => {
  await submitEmail(page, account.user.email);
  await getTextbox(page, 'Code').fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('auth-code-offline', async ({ page, account }) => {
  await submitEmail(page, account.user.email);
  await expect(getTextbox(page, 'Code')).toBeVisible();
  await setDeviceOffline(page, true);
  await getTextbox(page, 'Code').fill('481207');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScene('auth-display-name', async ({ page }) => {
  await openApp(page, await signInAccount(`${randomUUID()}@example.com`));
  await getTextbox(page, 'Your name').fill('Ada');
});
