import { screen } from '@testing-library/react-native';

import { searchPlace } from '../formActions';
import { pressButton, renderApp } from '../renderApp';

async function openDraftForm() {
  await renderApp();
  await pressButton('Draft with AI');
}

it('gives pasted coordinates to a name that has no pin', async () => {
  await openDraftForm();
  await searchPlace('Destination', 'The farm');
  await pressButton('Use “The farm”');

  await searchPlace('Destination', '52.4934, 13.3879');

  expect(screen.getByRole('button', { name: 'Use “The farm”' })).toHaveTextContent(/Pinned at 52\.4934/);
});

it('replaces a place that has a pin with pasted coordinates', async () => {
  await openDraftForm();
  await pressButton('Lisbon');

  await searchPlace('Destination', '52.4934, 13.3879');

  expect(screen.getByRole('button', { name: 'Use “52.4934, 13.3879”' })).toBeOnTheScreen();
});

it('repeats a failed search on Retry', async () => {
  const { server } = await renderApp();
  const endFault = server.failRequests({ path: /places/ }, 'internal_error');
  await pressButton('Draft with AI');
  await searchPlace('Destination', 'Kyoto');
  await screen.findByRole('button', { name: 'Retry' });
  endFault();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Kyoto, Japan' })).toBeOnTheScreen();
});
