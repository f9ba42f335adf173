import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Phrase } from '@/api/types';

import { buildPhrase, buildSnapshot, TRIP_ID } from '../factories';
import { createTestApp, pressButton, pressByRole, renderTrip, typeText } from '../renderApp';

const THANKS = buildPhrase();
const GREETING = buildPhrase({ source: 'Good morning', target: 'Guten Morgen' });
const PRIVATE_TOAST = buildPhrase({ tripId: null, source: 'Cheers', target: '乾杯', lang: 'ja' });

/** Opens Phrases from the Trips header. */
async function renderPhrases(phrases: Phrase[] = [], trips = [buildSnapshot()]) {
  const app = await createTestApp({ trips });
  app.server.seedRecords('phrases', phrases);
  await app.startApp();
  await screen.findByText(trips[0]?.trip.title ?? 'No trips yet');
  await pressButton('Phrases');
  await screen.findByRole('button', { name: 'New phrase' });
  return { ...app, speech: app.services.speech, getStoredPhrases: () => app.server.database.phrases };
}

async function fillNewPhrase() {
  await pressButton('New phrase');
  await typeText('What you want to say', ' Help ');
  await typeText('Translation', 'Hilfe');
}

describe('the list', () => {
  it('opens from the trip menu', async () => {
    await renderTrip(buildSnapshot({ phrases: [THANKS] }));

    await pressButton('Trip menu');
    await pressButton('Phrases');

    expect(await screen.findByText('English → German')).toBeVisible();
  });

  it("shows the next trip's phrases and the private ones", async () => {
    await renderPhrases([THANKS, PRIVATE_TOAST]);

    expect(await screen.findByText('Danke schön')).toBeVisible();
    expect(await screen.findByRole('button', { name: '乾杯' })).toHaveTextContent(/Japanese.*Only me/);
  });

  it('can be narrowed to the private phrases', async () => {
    await renderPhrases([THANKS, PRIVATE_TOAST]);

    await pressButton('Phrases for, Berlin in spring');
    await pressByRole('radio', 'My private phrases');

    expect(await screen.findByText('乾杯')).toBeVisible();
    expect(screen.queryByText('Danke schön')).toBeNull();
  });

  it('is searched without accents', async () => {
    await renderPhrases([THANKS, GREETING]);

    await typeText('Search phrases', 'SCHON');

    expect(screen.getByText('Danke schön')).toBeVisible();
    expect(screen.queryByText('Guten Morgen')).toBeNull();
  });

  it('starts a new phrase from a search without matches', async () => {
    await renderPhrases([THANKS]);

    await typeText('Search phrases', 'Pharmacy');
    await pressButton('Add it as a phrase');

    expect(await screen.findByLabelText('What you want to say')).toHaveDisplayValue('Pharmacy');
  });
});

describe('the editor', () => {
  it("stores a trip phrase in the destination's language", async () => {
    const { getStoredPhrases } = await renderPhrases();

    await fillNewPhrase();
    await pressButton('Save');

    await waitFor(() =>
      expect(getStoredPhrases()).toMatchObject([
        { tripId: TRIP_ID, source: 'Help', target: 'Hilfe', transliteration: null, lang: 'de' },
      ]),
    );
  });

  it('requires a language if there is no trip', async () => {
    await renderPhrases([], []);

    await fillNewPhrase();
    await pressButton('Save');

    expect(await screen.findByText('Choose the language of the translation.')).toBeVisible();
  });

  it('keeps a private phrase from an offline session across a restart', async () => {
    const { getStoredPhrases, setOffline, restartApp } = await renderPhrases([], []);
    await setOffline(true);
    await fillNewPhrase();
    await pressButton('Language');
    await typeText('Search languages', 'deutsch');
    await pressByRole('radio', 'German');
    await pressButton('Save');

    await restartApp();
    await setOffline(false);

    await waitFor(() =>
      expect(getStoredPhrases()).toMatchObject([{ tripId: null, target: 'Hilfe', lang: 'de' }]),
    );
  });

  it('updates a phrase', async () => {
    const { getStoredPhrases } = await renderPhrases([THANKS]);

    await pressButton('Danke schön');
    await pressButton('Edit phrase');
    await typeText('Translation', 'Vielen Dank');
    await pressButton('Save');

    await waitFor(() => expect(getStoredPhrases()).toMatchObject([{ id: THANKS.id, target: 'Vielen Dank' }]));
  });

  it('moves a private phrase into the trip', async () => {
    const { getStoredPhrases } = await renderPhrases([PRIVATE_TOAST]);

    await pressButton('乾杯');
    await pressButton('Edit phrase');
    await pressByRole('radio', 'This trip');
    await pressButton('Save');

    await waitFor(() => expect(getStoredPhrases()).toMatchObject([{ tripId: TRIP_ID, target: '乾杯' }]));
  });

  it.each([THANKS, PRIVATE_TOAST])('restores the deleted phrase $source with Undo', async (phrase) => {
    const { getStoredPhrases } = await renderPhrases([phrase]);
    await pressButton(phrase.target);
    await pressButton('Edit phrase');
    await pressButton('Delete phrase');
    await waitFor(() => expect(getStoredPhrases()).toEqual([]));

    await pressButton('Undo');

    await waitFor(() => expect(getStoredPhrases()).toMatchObject([{ id: phrase.id, tripId: phrase.tripId }]));
  });

  it('refuses a phrase past the limit and keeps the input', async () => {
    await renderPhrases(range(2000).map(() => buildPhrase()));

    await fillNewPhrase();
    await pressButton('Save');

    expect(await screen.findByText('You can save up to 2,000 phrases.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Translation')).toHaveDisplayValue('Hilfe');
  });
});

describe('speech', () => {
  it("uses a voice of the phrase's language", async () => {
    const { speech } = await renderPhrases([THANKS]);

    await pressButton('Play Thank you');

    expect(speech.getCurrentUtterance()).toMatchObject({
      text: 'Danke schön',
      voice: { id: 'de-DE' },
      rate: 1,
    });
  });

  it('offers Play again after the utterance ends', async () => {
    const { speech } = await renderPhrases([THANKS]);
    await pressButton('Play Thank you');

    await act(async () => speech.finishSpeaking());

    expect(screen.getByRole('button', { name: 'Play Thank you' })).toBeVisible();
  });

  it('interrupts one phrase for the next', async () => {
    const { speech } = await renderPhrases([THANKS, GREETING]);

    await pressButton('Play Thank you');
    await pressButton('Play Good morning');

    expect(speech.getCurrentUtterance()?.text).toBe('Guten Morgen');
    expect(screen.getByRole('button', { name: 'Stop Good morning' })).toBeVisible();
  });

  it.each(['Stop Thank you', 'Back'])('ends when the user presses %j', async (buttonName) => {
    const { speech } = await renderPhrases([THANKS]);
    await pressButton('Play Thank you');

    await pressButton(buttonName);

    expect(speech.getCurrentUtterance()).toBeUndefined();
  });

  it('can be slowed in the full-screen view', async () => {
    const { speech } = await renderPhrases([THANKS]);

    await pressButton('Danke schön');
    await pressButton('Slowly');

    expect(speech.getCurrentUtterance()?.rate).toBe(0.6);
  });

  it('is replaced by a message if the voice is missing', async () => {
    const { speech } = await renderPhrases([PRIVATE_TOAST]);

    await pressButton('Play Cheers');

    expect(await screen.findByText('No Japanese voice on this phone')).toBeVisible();
    expect(speech.getCurrentUtterance()).toBeUndefined();
  });

  it('reports a failure of the engine', async () => {
    const { speech } = await renderPhrases([THANKS]);
    await pressButton('Play Thank you');

    await act(async () => speech.failSpeaking());

    expect(screen.getByText('The German voice didn’t play')).toBeVisible();
  });
});
