import { screen } from '@testing-library/react-native';

import { openAlternativesSheet, renderAiTrip } from '../aiActions';
import { afternoon, bookedLunch, morning, park } from '../aiTripNodes';
import { buildPlanSnapshot } from '../planFactories';
import { pressButton, pressByRole, renderTrip } from '../renderApp';

describe('the entry points', () => {
  it('opens the sheet from the trip menu, on a day without plans too', async () => {
    await renderAiTrip([morning]);

    await pressButton('Trip menu');
    await pressButton('Add alternatives');

    expect(await screen.findByText('Nothing to replace on this day')).toBeOnTheScreen();
  });

  it('opens the sheet from Compare, on that branch', async () => {
    await renderAiTrip([morning, afternoon]);

    await pressButton('Compare Afternoon');
    await pressButton('Alternatives');

    expect(await screen.findByRole('radio', { name: /^Afternoon/ })).toBeChecked();
  });

  it('disables the menu entry with its reason on a trip that AI did not create', async () => {
    await renderTrip(buildPlanSnapshot([morning]));

    await pressButton('Trip menu');

    expect(await screen.findByRole('button', { name: /Only for trips drafted with AI/ })).toBeDisabled();
  });

  it('reads "Offline" without a connection', async () => {
    const { setOffline } = await renderAiTrip([morning]);
    await screen.findByRole('button', { name: 'Alternatives' });

    await setOffline(true);

    expect(screen.getByRole('button', { name: 'Alternatives, offline', disabled: true })).toHaveTextContent(
      /Offline/,
    );
  });
});

describe('the sheet', () => {
  it('selects the default target of another day', async () => {
    await renderAiTrip([morning]);
    await pressButton('Trip menu');
    await pressButton('Add alternatives');

    await pressButton(/Day 1 · Mon/);
    await pressByRole('radio', /Day 2/);

    expect(await screen.findByRole('radio', { name: /^Morning/ })).toBeChecked();
  });

  it('says that a booked plan stays', async () => {
    await openAlternativesSheet([morning, bookedLunch]);

    expect(await screen.findByText('Lunch stays as it is.')).toBeOnTheScreen();
  });

  it('explains that a free plan cannot be cheaper', async () => {
    await openAlternativesSheet([park]);

    await pressByRole('radio', 'Cheaper');

    expect(screen.getByText('Already free')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Suggest a cheaper plan' })).toBeDisabled();
  });
});
