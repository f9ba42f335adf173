import type { Page } from '@playwright/test';

import type { AiJob } from '@/api/types';

import { buildDraftInput, buildDraftJob } from '../../test/aiFactories';
import type { Account } from '../support/account';
import {
  fillDraftForm,
  openAlternativesSheet,
  seedAiTrip,
  startDraft,
  suggestAlternative,
} from '../support/ai';
import { openApp, openSampleTrip, openTrip, setDeviceOffline, tapButton } from '../support/app';
import { defineScene } from './defineScene';

const kyotoInput = buildDraftInput({
  destination: 'Kyoto, Japan',
  destLat: 35.0211,
  destLon: 135.7538,
  endDate: '2027-04-11',
});
const runningJob = buildDraftJob({
  input: kyotoInput,
  status: 'running',
  progress: { step: 'days', completedCount: 3, totalCount: 7 },
});
const failedJob = buildDraftJob({
  input: buildDraftInput({
    destination: 'Bali, Indonesia',
    destLat: -8.4,
    destLon: 115.2,
    endDate: '2027-04-18',
  }),
  status: 'failed',
  error: 'timeout',
});

/** Serves fixed jobs, since a real one does not stay in one state. */
async function openWithJobs(page: Page, account: Account, jobs: AiJob[]) {
  await page.route('**/ai/jobs', (route) => route.fulfill({ json: { data: jobs, nextCursor: null } }));
  await page.route('**/ai/jobs/*', (route) => route.fulfill({ json: jobs[0] }));
  await openApp(page, account);
}

function waitForPreview(page: Page) {
  return page.getByRole('button', { name: 'Accept' }).waitFor();
}

defineScene('ai-form', async ({ page, account }) => {
  await openApp(page, account);
  await fillDraftForm(page);
  await page.getByRole('textbox', { name: 'Daily budget' }).fill('30,000');
  for (const name of ['Food', 'History', 'Nature']) await page.getByRole('checkbox', { name }).tap();
});

defineScene('ai-form-no-model', async ({ page, account }) => {
  await page.route('**/ai/status', (route) => route.fulfill({ json: { hasModel: false } }));
  await openApp(page, account);
  await tapButton(page, 'Draft with AI');
  await page.getByText('AI isn’t set up').waitFor();
  await page.getByRole('button', { name: /^Home time zone/ }).scrollIntoViewIfNeeded();
});

defineScene('ai-notice', async ({ page, account }) => {
  await openApp(page, account);
  await fillDraftForm(page);
  await tapButton(page, 'Generate now');
  await page.getByText('Never sent').waitFor();
});

defineScene('ai-draft-cards', async ({ page, account }) => {
  await seedAiTrip(account);
  await openWithJobs(page, account, [runningJob, buildDraftJob(), failedJob]);
  await page.getByText('Ready to review').waitFor();
});

defineScene('ai-draft-progress', async ({ page, account }) => {
  await openWithJobs(page, account, [runningJob]);
  await tapButton(page, /Kyoto, Japan/);
  await page.getByText('3 of 7').waitFor();
});

defineScene('ai-draft-failed', async ({ page, account }) => {
  await openWithJobs(page, account, [failedJob]);
  await tapButton(page, /Bali/);
  await page.getByText('Change details').waitFor();
});

defineScene('ai-draft-preview', async ({ page, account }) => {
  await startDraft(account);
  await openApp(page, account);
  await tapButton(page, /Ready to review/);
  await waitForPreview(page);
});

defineScene('ai-draft-title', async ({ page, account }) => {
  await openWithJobs(page, account, [buildDraftJob({ mode: 'fast' })]);
  await tapButton(page, /Ready to review/);
  await tapButton(page, 'Edit title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Custard tart tour');
});

defineScene('ai-draft-over-budget', async ({ page, account }) => {
  await startDraft(account, { dailyBudgetMinor: 2000 });
  await openApp(page, account);
  await tapButton(page, /Ready to review/);
  await waitForPreview(page);
});

defineScene('ai-draft-sources', async ({ page, account }) => {
  await startDraft(account, { mode: 'quality', endDate: '2027-04-05' });
  await openApp(page, account);
  await tapButton(page, /Ready to review/);
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
});

defineScene('ai-alternatives-sheet', async ({ page }) => {
  await openSampleTrip(page);
  await openAlternativesSheet(page, 2);
  await page.getByText('Instead of').waitFor();
});

defineScene('ai-alternatives-free', async ({ page }) => {
  await openSampleTrip(page);
  await openAlternativesSheet(page, 2);
  await page.getByRole('radio', { name: 'Cheaper' }).tap();
  await page.getByRole('radio', { name: /^From/ }).tap();
  await page.getByText('Already free').waitFor();
});

defineScene('ai-alternatives-offline', async ({ page }) => {
  await openSampleTrip(page);
  await page.getByRole('button', { name: 'Alternatives' }).first().waitFor();
  await setDeviceOffline(page, true);
  await page.getByRole('button', { name: 'Alternatives, offline' }).first().waitFor();
});

defineScene('ai-alternative-progress', async ({ page }) => {
  await page.route('**/ai/alternatives', () => {});
  await openSampleTrip(page);
  await openAlternativesSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await page.getByText('Looking for somewhere dry').waitFor();
});

defineScene('ai-alternative-cheaper', async ({ page }) => {
  await openSampleTrip(page);
  await openAlternativesSheet(page, 5);
  await suggestAlternative(page, 'Cheaper');
  await waitForPreview(page);
});

defineScene('ai-alternative-whole-day', async ({ page }) => {
  await openSampleTrip(page);
  await openAlternativesSheet(page, 2);
  await suggestAlternative(page, 'Fewer crowds', /^Whole day/);
  await waitForPreview(page);
});

defineScene('ai-alternative-target-changed', async ({ page }) => {
  await page.route('**/accept', (route) =>
    route.fulfill({ status: 409, json: { code: 'ai_target_changed' } }),
  );
  await openSampleTrip(page);
  await openAlternativesSheet(page, 4);
  await suggestAlternative(page, 'Slower');
  await tapButton(page, 'Accept');
  await page.getByText('The plan has changed').waitFor();
});

defineScene('ai-alternative-accepted', async ({ page, account }) => {
  const { trip } = await seedAiTrip(account);
  await openTrip(page, account, trip.title);
  await openAlternativesSheet(page, 2);
  await suggestAlternative(page, 'Rain');
  await tapButton(page, 'Accept');
  await page.getByText('Rain plan added').waitFor();
});
