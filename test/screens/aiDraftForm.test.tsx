import { screen } from '@testing-library/react-native';

import { openFilledDraftForm, submitDraftForm } from '../aiActions';
import { pressButton, pressByRole, renderApp, typeText } from '../renderApp';

it("sends every input, in the destination's currency and time zone", async () => {
  const { server } = await openFilledDraftForm();
  await pressButton(/^Increase/);
  await typeText('Daily budget', '120.50');
  await pressByRole('checkbox', 'Food');
  await pressByRole('checkbox', 'Art');
  await pressByRole('radio', 'Packed');
  await typeText('Anything else?', ' Vegetarian ');

  await submitDraftForm();

  expect(server.database.aiJobs[0]?.input).toMatchObject({
    destination: 'Lisbon, Portugal',
    timeZone: 'Europe/Lisbon',
    currency: 'EUR',
    partySize: 3,
    dailyBudgetMinor: 12_050,
    interests: ['food', 'art'],
    pace: 'packed',
    notes: 'Vegetarian',
  });
});

it('keeps the currency in which a budget was typed', async () => {
  await openFilledDraftForm();
  await typeText('Daily budget', '120');

  await pressButton('Kyoto');

  expect(screen.getByRole('button', { name: /^Currency, .*EUR/ })).toBeOnTheScreen();
});

it('asks for a destination', async () => {
  await renderApp();
  await pressButton('Draft with AI');

  await pressButton('Generate now');

  expect(await screen.findByText('Choose where you’re going.')).toBeOnTheScreen();
});

it('sends nothing if the data notice is declined', async () => {
  const { server } = await openFilledDraftForm();

  await pressButton('Generate now');
  await pressButton('Not now');

  expect(server.database.aiJobs).toEqual([]);
});

it('replaces both modes with a disabled "Offline" button without a connection', async () => {
  const { setOffline } = await openFilledDraftForm();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Offline' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Generate now|High quality/ })).toBeNull();
});

async function openFormWithStatus(status: object) {
  const { server } = await renderApp();
  Object.assign(server.database.aiStatus, status);
  await pressButton('Draft with AI');
}

it.each([
  ['AI isn’t set up', { hasModel: false }],
  ['Daily limit reached', { remainingRequestCount: 0 }],
])('explains "%s" in place of both modes', async (explanation, status) => {
  await openFormWithStatus(status);

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Generate now|High quality/ })).toBeNull();
});

it('leads to the trip form if AI is not set up', async () => {
  await openFormWithStatus({ hasModel: false });
  await screen.findByText('AI isn’t set up');

  await pressButton('New trip');

  expect(await screen.findByRole('heading', { name: 'New trip' })).toBeOnTheScreen();
});

it('disables High quality if web search is not set up', async () => {
  await openFormWithStatus({ hasWebSearch: false });

  expect(await screen.findByText('Web search isn’t set up')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'High quality' })).toBeDisabled();
});
