import type { Page } from '@playwright/test';

import type { DraftJob, DraftRequest } from '@/api/ai';
import type { TripSnapshot } from '@/api/types';

import type { Account } from './account';
import { tapButton } from './app';

/** Starts a three-day Kyoto draft, titled "3 days in Kyoto". Day 1 has one branch and Day 2 has two. */
export async function startDraft(account: Account, overrides: Partial<DraftRequest> = {}) {
  const response = await account.api.post<DraftJob>('/ai/drafts', {
    mode: 'fast',
    destination: 'Kyoto, Japan',
    destLat: 35.0211,
    destLon: 135.7538,
    startDate: '2027-04-05',
    endDate: '2027-04-07',
    timeZone: 'Asia/Tokyo',
    currency: 'JPY',
    partySize: 2,
    ...overrides,
  });
  return response.data;
}

export async function seedAiTrip(account: Account, overrides?: Partial<DraftRequest>) {
  const { id } = await startDraft(account, overrides);
  return (await account.api.post<TripSnapshot>(`/ai/jobs/${id}/accept`, {})).data;
}

/** Opens the draft form from Trips and enters three days in Kyoto. */
export async function fillDraftForm(page: Page) {
  await tapButton(page, 'Draft with AI');
  await tapButton(page, 'Kyoto');
  await tapButton(page, '3 days');
}

export async function openAlternativesSheet(page: Page, dayNumber: number) {
  await page.getByRole('tab', { name: new RegExp(`^Day ${dayNumber},`) }).tap();
  await page
    .getByRole('region', { name: `Day ${dayNumber}`, exact: true })
    .getByRole('button', { name: 'Alternatives' })
    .tap();
}

/** Requests an alternative from the open sheet, as a first use of AI. */
export async function suggestAlternative(page: Page, typeName: string, targetName?: RegExp) {
  await page.getByRole('radio', { name: typeName, exact: true }).tap();
  if (targetName) await page.getByRole('radio', { name: targetName }).tap();
  await tapButton(page, /^Suggest a/);
  await tapButton(page, 'Continue');
}

export function waitForPreview(page: Page) {
  return page.getByRole('button', { name: 'Accept' }).waitFor();
}
