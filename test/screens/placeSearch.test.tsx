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

  expect(screen.getByRole('button', { name: 'Use “The farm”' })).toHaveTextContent(/Pinned at 52\.49340/);
});

it('replaces a place that has a pin with pasted coordinates', async () => {
  await openDraftForm();
  await pressButton('Lisbon');

  await searchPlace('Destination', '52.4934, 13.3879');

  expect(screen.getByRole('button', { name: 'Use “52.4934, 13.3879”' })).toBeOnTheScreen();
});
