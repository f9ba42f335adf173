import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildPhrase, TRIP_ID } from '../factories';
import { pressButton, pressByRole, typeText } from '../renderApp';
import { PRIVATE_PHRASE, renderPhrases, TRIP_PHRASE } from '../renderPhrases';

async function fillNewPhrase() {
  await pressButton('New phrase');
  await typeText('What you want to say', ' Help ');
  await typeText('Translation', 'Hilfe');
}

describe('the phrase editor', () => {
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
    const { getStoredPhrases } = await renderPhrases([TRIP_PHRASE]);

    await pressButton('Danke schön');
    await pressButton('Edit phrase');
    await typeText('Translation', 'Vielen Dank');
    await pressButton('Save');

    await waitFor(() =>
      expect(getStoredPhrases()).toMatchObject([{ id: TRIP_PHRASE.id, target: 'Vielen Dank' }]),
    );
  });

  it('moves a private phrase into the trip', async () => {
    const { getStoredPhrases } = await renderPhrases([PRIVATE_PHRASE]);

    await pressButton('乾杯');
    await pressButton('Edit phrase');
    await pressByRole('radio', 'This trip');
    await pressButton('Save');

    await waitFor(() => expect(getStoredPhrases()).toMatchObject([{ tripId: TRIP_ID, target: '乾杯' }]));
  });

  it.each([TRIP_PHRASE, PRIVATE_PHRASE])('restores the deleted phrase $source with Undo', async (phrase) => {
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
