import type { Page } from '@playwright/test';

import type { Account } from '../support/account';
import { API_URL } from '../support/addresses';
import { openApp, setDeviceOffline, tapButton } from '../support/app';
import { getButton, getTextbox } from '../support/forms';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const ACCEPT_URL = '**/invites/*/accept';
const UNKNOWN_CODE = 'K7QM2XHD';

async function openJoin(page: Page, account: Account, codeText = '') {
  await openApp(page, account);
  await tapButton(page, 'Join a trip');
  await getTextbox(page, 'Invite code or link').fill(codeText);
}

async function submitCode(page: Page, account: Account, codeText = UNKNOWN_CODE) {
  await openJoin(page, account, codeText);
  await tapButton(page, 'Join trip');
}

defineScene('join', ({ page, account }) => openJoin(page, account));

defineScene('join-loading', async ({ page, account }) => {
  await stallRequests(page, ACCEPT_URL);
  await submitCode(page, account);
  await page.getByRole('button', { name: 'Join trip', disabled: true }).waitFor();
});

defineScene('join-malformed', async ({ page, account }) => {
  await submitCode(page, account, 'K7QM 0');
  await page.getByRole('alert').waitFor();
});

defineScene('join-invalid', async ({ page, account }) => {
  await submitCode(page, account);
  await page.getByRole('alert').waitFor();
});

defineScene('join-other-platform', async ({ page, account }) => {
  await failRequests(page, ACCEPT_URL, 403, 'platform_mismatch');
  await submitCode(page, account);
  await page.getByRole('alert').waitFor();
});

defineScene('join-offline', async ({ page, account }) => {
  await openJoin(page, account, UNKNOWN_CODE);
  await setDeviceOffline(page, true);
  await getButton(page, 'Offline').waitFor();
});

defineScene('join-landing-page', async ({ page }) => {
  await page.goto(`${API_URL}/join/${UNKNOWN_CODE}`);
});

defineScene('join-landing-page-broken-link', async ({ page }) => {
  await page.goto(`${API_URL}/join/K7QM`);
});
