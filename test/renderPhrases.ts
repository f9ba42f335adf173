import { screen } from '@testing-library/react-native';

import type { Phrase } from '@/api/types';

import { buildPhrase, buildSnapshot } from './factories';
import { createTestApp, pressButton } from './renderApp';

export const TRIP_PHRASE = buildPhrase({ source: 'Thank you', target: 'Danke schön', lang: 'de' });
export const PRIVATE_PHRASE = buildPhrase({ tripId: null, source: 'Cheers', target: '乾杯', lang: 'ja' });

/** Opens Phrases from the Trips header. */
export async function renderPhrases(phrases: Phrase[] = [], trips = [buildSnapshot()]) {
  const app = await createTestApp({ trips });
  app.server.seedRecords('phrases', phrases);
  await app.startApp();
  await screen.findByText(trips[0]?.trip.title ?? 'No trips yet');
  await pressButton('Phrases');
  await screen.findByRole('button', { name: 'New phrase' });
  return { ...app, speech: app.services.speech, getStoredPhrases: () => app.server.database.phrases };
}
