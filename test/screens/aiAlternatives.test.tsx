import { screen, waitFor } from '@testing-library/react-native';

import { openAlternativesSheet, suggestAlternative } from '../aiActions';
import { afternoon, bookedLunch, morning, park, tower, zoo } from '../aiTripNodes';
import { TRIP_ID } from '../factories';
import { pressButton, pressByRole } from '../renderApp';

describe('acceptance check 8: an alternative on Day 2', () => {
  it.each([
    ['Rain', 'ai_rain'],
    ['Slower', 'ai_slow'],
    ['Cheaper', 'ai_cheap'],
    ['Fewer crowds', 'ai_quiet'],
  ])('%s adds an option with source %s to the branch', async (typeName, source) => {
    const { server } = await openAlternativesSheet([morning]);

    await suggestAlternative(typeName);
    await pressButton('Accept');

    expect(await screen.findByText(/ · AI$/)).toBeOnTheScreen();
    const { branches, options } = server.getSnapshot(TRIP_ID);
    expect(options[1]).toMatchObject({ branchId: branches[0]?.id, source });
  });

  it('makes a branch of the largest range on a day with none', async () => {
    const { server } = await openAlternativesSheet([zoo, tower, bookedLunch, park]);

    await suggestAlternative();
    await pressButton('Accept');

    expect(await screen.findByText('Rain · AI')).toBeOnTheScreen();
    expect(server.getSnapshot(TRIP_ID).items.filter(({ optionId }) => optionId === null)).toMatchObject([
      { title: 'Lunch' },
      { title: 'Park' },
    ]);
  });

  it('adds an option to each of several branches for "Whole day"', async () => {
    await openAlternativesSheet([morning, afternoon]);
    await pressByRole('radio', /^Whole day/);

    await suggestAlternative();
    await pressButton('Accept');

    await waitFor(() =>
      expect(screen.getAllByText('Rain · AI', { includeHiddenElements: true })).toHaveLength(2),
    );
  });
});

describe('the preview', () => {
  it.each([
    ['the saving', 'Saves €55.00'],
    ['the time difference', '1 h 30 min less activity'],
    ["an item's reason", 'It suits the day.'],
    ['the current plan', 'Your current plan'],
  ])('shows %s', async (_name, text) => {
    await openAlternativesSheet([morning]);

    await suggestAlternative('Cheaper');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('leaves no job and no option after Discard', async () => {
    const { server } = await openAlternativesSheet([morning]);
    await suggestAlternative();

    await pressButton('Discard');

    await waitFor(() => expect(server.database.aiJobs).toEqual([]));
    expect(server.getSnapshot(TRIP_ID).options).toHaveLength(1);
  });

  it('says so if the target changed before Accept', async () => {
    const { server } = await openAlternativesSheet([zoo, tower]);
    await suggestAlternative();
    server.deleteRecord('items', server.database.items[0]!.id);

    await pressButton('Accept');

    expect(await screen.findByText('The plan has changed')).toBeOnTheScreen();
  });

  it('appears after "Try again" on a failure', async () => {
    const { server } = await openAlternativesSheet([morning]);
    server.database.aiJobError = 'no_alternative_found';
    await suggestAlternative();
    await screen.findByText('Draft failed – try again');
    server.database.aiJobError = null;

    await pressButton('Try again');

    expect(await screen.findByText('Toy museum')).toBeOnTheScreen();
  });
});

describe('after Accept', () => {
  it('"Switch plan" finds the option by its tag', async () => {
    await openAlternativesSheet([morning]);
    await suggestAlternative();
    await pressButton('Accept');

    await pressButton('Switch plan');

    expect(await screen.findByRole('radio', { name: /^Rain.*, 1 change/ })).toBeChecked();
  });

  it('Undo returns a range to the main line', async () => {
    const { server } = await openAlternativesSheet([zoo, tower]);
    await suggestAlternative();
    await pressButton('Accept');

    await pressButton('Undo');

    await waitFor(() =>
      expect(server.getSnapshot(TRIP_ID)).toMatchObject({
        branches: [],
        options: [],
        items: [{ optionId: null }, { optionId: null }],
      }),
    );
  });
});
