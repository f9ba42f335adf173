import type { Page } from '@playwright/test';

import type { DraftRequest } from '@/api/ai';
import type { AiJob } from '@/api/types';

import { buildDraftInput, buildDraftJob } from '../../test/aiFactories';
import { TRIP_ID } from '../../test/factories';
import type { Account } from '../support/account';
import { fillDraftForm, seedAiTrip, startDraft, waitForPreview } from '../support/ai';
import { openApp, setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { failRequests, stallRequests } from '../support/requests';
import { defineScene } from './defineScene';

const JOB_URL = '**/ai/jobs/*';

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
  await page.route(JOB_URL, (route) => route.fulfill({ json: jobs[0] }));
  await openApp(page, account);
}

async function openDraftPreview(page: Page, account: Account, overrides?: Partial<DraftRequest>) {
  await startDraft(account, overrides);
  await openApp(page, account);
  await tapButton(page, /Ready to review/);
  await waitForPreview(page);
}

defineScene('ai-form', async ({ page, account }) => {
  await openApp(page, account);
  await fillDraftForm(page);
  await page.getByRole('textbox', { name: 'Daily budget' }).fill('30,000');
  for (const name of ['Food', 'History', 'Nature']) await page.getByRole('checkbox', { name }).tap();
});

defineScene('ai-form-errors', async ({ page, account }) => {
  await openApp(page, account);
  await tapButton(page, 'Draft with AI');
  await tapButton(page, 'Generate now');
  await page.getByText('Choose where you’re going.').waitFor();
});

defineScene('ai-form-offline', async ({ page, account }) => {
  await openApp(page, account);
  await tapButton(page, 'Draft with AI');
  await setDeviceOffline(page, true);
  await page.getByText('AI needs an internet connection.').waitFor();
});

defineScene('ai-form-no-model', async ({ page, account }) => {
  await page.route('**/ai/status', (route) => route.fulfill({ json: { hasModel: false } }));
  await openApp(page, account);
  await tapButton(page, 'Draft with AI');
  await page.getByText('AI isn’t set up').waitFor();
  await page.getByRole('button', { name: /^Home time zone/ }).scrollIntoViewIfNeeded();
});

defineScene('ai-form-no-web-search', async ({ page, account }) => {
  await page.route('**/ai/status', (route) =>
    route.fulfill({ json: { hasModel: true, hasWebSearch: false } }),
  );
  await openApp(page, account);
  await fillDraftForm(page);
  await page.getByText('Web search isn’t set up').waitFor();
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

defineScene('ai-draft-progress-fast', async ({ page, account }) => {
  await stallRequests(page, '**/ai/drafts');
  await openApp(page, account);
  await fillDraftForm(page);
  await tapButton(page, 'Generate now');
  await tapButton(page, 'Continue');
  await page.getByText('Drafting your trip').waitFor();
});

defineScene('ai-draft-progress-offline', async ({ page, account }) => {
  await openWithJobs(page, account, [runningJob]);
  await tapButton(page, /Kyoto, Japan/);
  await page.getByText('3 of 7').waitFor();
  await setDeviceOffline(page, true);
  await page.getByText(/^Your draft carries on/).waitFor();
});

defineScene('ai-draft-loading', async ({ page, account }) => {
  await openWithJobs(page, account, [buildDraftJob()]);
  await stallRequests(page, JOB_URL);
  await tapButton(page, /Ready to review/);
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
});

defineScene('ai-draft-load-error', async ({ page, account }) => {
  await openWithJobs(page, account, [buildDraftJob()]);
  await failRequests(page, JOB_URL);
  await tapButton(page, /Ready to review/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('ai-draft-gone', async ({ page, account }) => {
  await openWithJobs(page, account, [buildDraftJob()]);
  await failRequests(page, JOB_URL, 404, 'ai_job_not_found');
  await tapButton(page, /Ready to review/);
  await page.getByText('This draft is gone').waitFor();
});

defineScene('ai-draft-already-accepted', async ({ page, account }) => {
  await openWithJobs(page, account, [buildDraftJob({ tripId: TRIP_ID })]);
  await tapButton(page, /Ready to review/);
  await page.getByText('This draft is now a trip').waitFor();
});

defineScene('ai-draft-failed', async ({ page, account }) => {
  await openWithJobs(page, account, [failedJob]);
  await tapButton(page, /Bali/);
  await page.getByText('Change details').waitFor();
});

defineScene('ai-draft-daily-limit', async ({ page, account }) => {
  await failRequests(page, '**/ai/drafts', 429, 'ai_daily_limit');
  await openApp(page, account);
  await fillDraftForm(page);
  await tapButtons(page, 'Generate now', 'Continue');
  await page.getByText('Daily limit reached').waitFor();
});

defineScene('ai-draft-preview', ({ page, account }) => openDraftPreview(page, account));

defineScene('ai-draft-over-budget', ({ page, account }) =>
  openDraftPreview(page, account, { dailyBudgetMinor: 2000 }),
);

defineScene('ai-draft-60-days-rupiah', async ({ page, account }) => {
  await openDraftPreview(page, account, {
    endDate: '2027-06-03',
    currency: 'IDR',
    partySize: 24,
    pace: 'relaxed',
    dailyBudgetMinor: 500_000_000,
  });
  await tapButton(page, 'Edit title');
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('京都で六十日: temples, tea houses and night markets with all three generations of us');
  await tapButton(page, 'Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
});

defineScene('ai-draft-sources', async ({ page, account }) => {
  await openDraftPreview(page, account, { mode: 'quality', endDate: '2027-04-05' });
  await page.getByRole('link').last().scrollIntoViewIfNeeded();
});

defineScene('ai-draft-no-sources-offline', async ({ page, account }) => {
  await openWithJobs(page, account, [{ ...(await startDraft(account)), mode: 'quality' }]);
  await tapButton(page, /Ready to review/);
  await waitForPreview(page);
  await setDeviceOffline(page, true);
  await page.getByRole('button', { name: 'Offline', exact: true }).waitFor();
});

defineScene('ai-draft-title', async ({ page, account }) => {
  await openDraftPreview(page, account);
  await tapButton(page, 'Edit title');
  await page.getByRole('textbox', { name: 'Title' }).fill('Temples and tea');
});

defineScene('ai-draft-discard', async ({ page, account }) => {
  await openDraftPreview(page, account);
  await tapButton(page, 'Discard');
  await page.getByText('Discard this draft?').waitFor();
});

defineScene('ai-draft-accept-failed', async ({ page, account }) => {
  await failRequests(page, '**/accept');
  await openDraftPreview(page, account);
  await tapButton(page, 'Accept');
  await page.getByRole('alert').waitFor();
});
