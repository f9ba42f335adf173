import { act, screen } from '@testing-library/react-native';

import { buildPhrase, buildSnapshot } from '../factories';
import { pressButton, pressByRole, renderTrip, typeText } from '../renderApp';
import { PRIVATE_PHRASE, renderPhrases, TRIP_PHRASE } from '../renderPhrases';

const OTHER_TRIP_PHRASE = buildPhrase({ source: 'Good morning', target: 'Guten Morgen' });

describe('the list', () => {
  it('opens from the trip menu', async () => {
    await renderTrip(buildSnapshot({ phrases: [TRIP_PHRASE] }));

    await pressButton('Trip menu');
    await pressButton('Phrases');

    expect(await screen.findByText('English → German')).toBeVisible();
  });

  it("shows the next trip's phrases and the private ones", async () => {
    await renderPhrases([TRIP_PHRASE, PRIVATE_PHRASE]);

    expect(await screen.findByText('Danke schön')).toBeVisible();
    expect(await screen.findByRole('button', { name: '乾杯' })).toHaveTextContent(/Japanese.*Only me/);
  });

  it('can be narrowed to the private phrases', async () => {
    await renderPhrases([TRIP_PHRASE, PRIVATE_PHRASE]);

    await pressButton('Phrases for, Berlin in spring');
    await pressByRole('radio', 'My private phrases');

    expect(await screen.findByText('乾杯')).toBeVisible();
    expect(screen.queryByText('Danke schön')).toBeNull();
  });

  it('is searched without accents', async () => {
    await renderPhrases([TRIP_PHRASE, OTHER_TRIP_PHRASE]);

    await typeText('Search phrases', 'SCHON');

    expect(screen.getByText('Danke schön')).toBeVisible();
    expect(screen.queryByText('Guten Morgen')).toBeNull();
  });

  it('starts a new phrase from a search without matches', async () => {
    await renderPhrases([TRIP_PHRASE]);

    await typeText('Search phrases', 'Pharmacy');
    await pressButton('Add it as a phrase');

    expect(await screen.findByLabelText('What you want to say')).toHaveDisplayValue('Pharmacy');
  });
});

describe('speech', () => {
  it("uses a voice of the phrase's language", async () => {
    const { speech } = await renderPhrases([TRIP_PHRASE]);

    await pressButton('Play Thank you');

    expect(speech.getCurrentUtterance()).toMatchObject({
      text: 'Danke schön',
      voice: { id: 'de-DE' },
      rate: 1,
    });
  });

  it('offers Play again after the utterance ends', async () => {
    const { speech } = await renderPhrases([TRIP_PHRASE]);
    await pressButton('Play Thank you');

    await act(async () => speech.finishSpeaking());

    expect(screen.getByRole('button', { name: 'Play Thank you' })).toBeVisible();
  });

  it('interrupts one phrase for the next', async () => {
    const { speech } = await renderPhrases([TRIP_PHRASE, OTHER_TRIP_PHRASE]);

    await pressButton('Play Thank you');
    await pressButton('Play Good morning');

    expect(speech.getCurrentUtterance()?.text).toBe('Guten Morgen');
    expect(screen.getByRole('button', { name: 'Stop Good morning' })).toBeVisible();
  });

  it.each(['Stop Thank you', 'Back'])('ends when the user presses %j', async (buttonName) => {
    const { speech } = await renderPhrases([TRIP_PHRASE]);
    await pressButton('Play Thank you');

    await pressButton(buttonName);

    expect(speech.getCurrentUtterance()).toBeUndefined();
  });

  it('can be slowed in the full-screen view', async () => {
    const { speech } = await renderPhrases([TRIP_PHRASE]);

    await pressButton('Danke schön');
    await pressButton('Slowly');

    expect(speech.getCurrentUtterance()?.rate).toBe(0.6);
  });

  it('is replaced by a message if the voice is missing', async () => {
    const { speech } = await renderPhrases([PRIVATE_PHRASE]);

    await pressButton('Play Cheers');

    expect(await screen.findByText('No Japanese voice on this phone')).toBeVisible();
    expect(speech.getCurrentUtterance()).toBeUndefined();
  });

  it('reports a failure of the engine', async () => {
    const { speech } = await renderPhrases([TRIP_PHRASE]);
    await pressButton('Play Thank you');

    await act(async () => speech.failSpeaking());

    expect(screen.getByText('The German voice didn’t play')).toBeVisible();
  });
});
