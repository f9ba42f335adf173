import { screen } from '@testing-library/react-native';

import type { DraftJob } from '@/api/ai';

import { openFilledDraftForm, submitDraftForm } from '../aiActions';
import { buildDraftInput, buildDraftJob } from '../aiFactories';
import { HttpError } from '../apiServer/HttpError';
import { createTestApp, pressButton, typeText } from '../renderApp';

const DRAFTS_ROUTE = { method: 'POST', path: '/ai/drafts' };

async function renderWithJob(job: DraftJob) {
  const app = await createTestApp();
  app.server.database.aiJobs.push(job);
  await app.startApp();
  return app;
}

async function openJob(job: DraftJob) {
  const app = await renderWithJob(job);
  await pressButton(/Lisbon, Portugal/);
  return app;
}

it('acceptance check 7: a fast draft previews three days, and Accept creates an AI trip', async () => {
  const { server } = await openFilledDraftForm();

  await submitDraftForm();
  expect(await screen.findAllByText(/^Sight \d$/)).toHaveLength(3);
  expect(screen.getAllByRole('heading', { name: /^Day \d$/ })).toHaveLength(3);
  expect(server.database.trips).toEqual([]);

  await pressButton('Accept');
  expect(await screen.findByRole('button', { name: 'Trip menu' })).toBeOnTheScreen();
  expect(server.database.trips).toMatchObject([{ createdByAi: true }]);
});

describe('a failed draft', () => {
  it('says that it failed', async () => {
    const { server } = await openFilledDraftForm();
    server.database.aiJobError = 'timeout';

    await submitDraftForm();

    expect(await screen.findByText('Draft failed – try again')).toBeOnTheScreen();
  });

  it('keeps the input', async () => {
    const { server } = await openFilledDraftForm();
    server.database.aiJobError = 'timeout';
    await typeText('Anything else?', 'Vegetarian');

    await submitDraftForm();
    await pressButton('Change details');

    expect(await screen.findByDisplayValue('Vegetarian')).toBeOnTheScreen();
  });

  it('is replaced by a new job on "Try again"', async () => {
    const { server } = await openJob(buildDraftJob({ mode: 'fast', status: 'failed', error: 'model_busy' }));

    await pressButton('Try again');

    expect(await screen.findByText('Sight 1')).toBeOnTheScreen();
    expect(server.database.aiJobs).toMatchObject([{ status: 'done' }]);
  });

  it('fills the form again when it is opened from its card', async () => {
    await openJob(
      buildDraftJob({
        status: 'failed',
        error: 'timeout',
        input: buildDraftInput({ dailyBudgetMinor: 9950 }),
      }),
    );

    await pressButton('Change details');

    expect(await screen.findByDisplayValue('99.50')).toBeOnTheScreen();
  });

  it('explains the limit on running jobs', async () => {
    const { server } = await openFilledDraftForm();
    server.failNextRequest(DRAFTS_ROUTE, new HttpError(429, 'too_many_ai_jobs'));

    await submitDraftForm();

    expect(await screen.findByText(/Three AI requests are already running/)).toBeOnTheScreen();
  });
});

describe('a draft that cannot be loaded', () => {
  it('opens on Retry', async () => {
    const job = buildDraftJob();
    const { server } = await renderWithJob(job);
    server.failNextRequest({ method: 'GET', path: `/ai/jobs/${job.id}` }, new HttpError(429, 'rate_limited'));
    await pressButton(/Lisbon, Portugal/);

    await pressButton('Retry');

    expect(await screen.findByText('Sight 1')).toBeOnTheScreen();
  });

  it('says so if it was discarded on another phone', async () => {
    const { server } = await renderWithJob(buildDraftJob());
    await screen.findByText('Ready to review');
    server.database.aiJobs = [];

    await pressButton(/Lisbon, Portugal/);

    expect(await screen.findByText('This draft is gone')).toBeOnTheScreen();
  });
});

describe('a running draft', () => {
  it('shows its step and count', async () => {
    await openJob(
      buildDraftJob({ status: 'running', progress: { step: 'days', completedCount: 2, totalCount: 5 } }),
    );

    expect(await screen.findByLabelText('Searching the web, done')).toBeOnTheScreen();
    expect(screen.getByText('2 of 5')).toBeOnTheScreen();
  });

  it('turns into the preview when it is done', async () => {
    const job = buildDraftJob({ status: 'running' });
    await openJob(job);
    await screen.findByText('Drafting your trip');

    Object.assign(job, buildDraftJob({ id: job.id }));

    expect(await screen.findByText('Sight 1')).toBeOnTheScreen();
  });

  it('is deleted by Cancel, which returns to the form', async () => {
    const { server } = await openFilledDraftForm();
    await submitDraftForm('High quality');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Destination, Lisbon, Portugal' })).toBeOnTheScreen();
    expect(server.database.aiJobs).toEqual([]);
  });

  it('is shown even if the response to its request is lost', async () => {
    const { server } = await openFilledDraftForm();
    server.dropNextResponse(DRAFTS_ROUTE);

    await submitDraftForm();

    expect(await screen.findByText('Sight 1')).toBeOnTheScreen();
  });

  it('keeps its card on Trips after a restart with no connection', async () => {
    const { restartApp, setOffline } = await openFilledDraftForm();
    await submitDraftForm('High quality');
    await pressButton('Back to trips');
    await screen.findByText(/^AI draft ·/);

    await setOffline(true);
    await restartApp();

    expect(await screen.findByRole('button', { name: /Lisbon, Portugal/ })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the total as an estimate', async () => {
    await openJob(buildDraftJob({ input: buildDraftInput({ endDate: '2027-04-07' }) }));

    expect(await screen.findByText('Estimated total')).toBeOnTheScreen();
    expect(screen.getByText('€30.00')).toBeOnTheScreen();
  });

  it('says by how much the draft is over budget', async () => {
    await openJob(
      buildDraftJob({ input: buildDraftInput({ endDate: '2027-04-06', dailyBudgetMinor: 600 }) }),
    );

    expect(await screen.findByText('€8.00 over budget')).toBeOnTheScreen();
  });

  it('labels a sample', async () => {
    const job = buildDraftJob();
    job.result!.isSample = true;

    await openJob(job);

    expect(await screen.findByText(/This is a sample/)).toBeOnTheScreen();
  });

  it('lists the sources of a quality draft', async () => {
    const job = buildDraftJob();
    job.result!.items[0]!.links = ['https://guide.example/sight'];

    await openJob(job);

    expect(await screen.findByRole('link', { name: /guide\.example/ })).toBeOnTheScreen();
  });

  it('says when a quality draft has no sources', async () => {
    await openJob(buildDraftJob());

    expect(await screen.findByText(/this draft has no sources/)).toBeOnTheScreen();
  });

  it('replaces the card with a trip of the edited title', async () => {
    await openJob(buildDraftJob());
    await pressButton('Edit title');
    await typeText('Title', 'Custard tart tour');
    await pressButton('Done');

    await pressButton('Accept');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Custard tart tour/ })).toBeOnTheScreen();
    expect(screen.queryByText('Ready to review')).toBeNull();
  });

  it('stays open with the reason if Accept fails', async () => {
    const { server } = await openJob(buildDraftJob());
    server.failNextRequest({ path: /accept$/ }, 'internal_error');

    await pressButton('Accept');

    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
  });

  it('leaves nothing behind after Discard', async () => {
    const { server } = await openJob(buildDraftJob());

    await pressButton('Discard');
    await pressButton('Discard draft');

    expect(await screen.findByText('No trips yet')).toBeOnTheScreen();
    expect(server.database.aiJobs).toEqual([]);
  });
});
