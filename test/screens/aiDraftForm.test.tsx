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

it('shows "Offline" and disables both modes without a connection', async () => {
  const { setOffline } = await openFilledDraftForm();

  await setOffline(true);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate now' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'High quality' })).toBeDisabled();
});

it.each([
  ['AI isn’t set up', { hasModel: false }],
  ['Daily limit reached', { remainingRequestCount: 0 }],
  ['Web search isn’t set up', { hasWebSearch: false }],
])('explains "%s" before anything is typed', async (explanation, status) => {
  const { server } = await renderApp();
  Object.assign(server.database.aiStatus, status);

  await pressButton('Draft with AI');

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'High quality' })).toBeDisabled();
});
