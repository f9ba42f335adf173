import { screen, waitFor } from '@testing-library/react-native';

import { buildTrip, TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildTimes, type NodeSpec } from '../planFactories';
import { pressButton, pressByRole, renderTrip } from '../renderApp';

const DAY_2 = '2027-04-06';

const zoo = { title: 'Zoo', costMinor: 4000, ...buildTimes('09:00', '10:00', DAY_2) };
const tower = { title: 'Tower', costMinor: 2000, ...buildTimes('10:30', '12:00', DAY_2) };
const bookedLunch = { title: 'Lunch', reservationCode: 'QX7L2P', ...buildTimes('12:30', '13:30', DAY_2) };
const park = { title: 'Park', costMinor: 0, ...buildTimes('14:30', '16:00', DAY_2) };
const morning = {
  label: 'Morning',
  day: DAY_2,
  options: [{ name: 'Outdoors', isChosen: true, items: [zoo, tower] }],
};
const afternoon = {
  label: 'Afternoon',
  day: DAY_2,
  options: [
    { name: 'Stroll', items: [park] },
    { name: 'Swim', items: [{ ...park, title: 'Lake' }] },
  ],
};

function renderAiTrip(nodes: NodeSpec[]) {
  return renderTrip(buildPlanSnapshot(nodes, { trip: buildTrip({ createdByAi: true }) }));
}

async function openSheet(nodes: NodeSpec[]) {
  const app = await renderAiTrip(nodes);
  await pressButton('Alternatives');
  return app;
}

async function suggestAlternative(typeName = 'Rain') {
  await pressByRole('radio', typeName);
  await pressButton(/^Suggest a/);
  await pressButton('Continue');
}

describe('acceptance check 8: an alternative on Day 2', () => {
  it.each([
    ['Rain', 'ai_rain'],
    ['Slower', 'ai_slow'],
    ['Cheaper', 'ai_cheap'],
    ['Fewer crowds', 'ai_quiet'],
  ])('%s adds an option with source %s to the branch', async (typeName, source) => {
    const { server } = await openSheet([morning]);

    await suggestAlternative(typeName);
    await pressButton('Accept');

    expect(await screen.findByText(/ · AI$/)).toBeOnTheScreen();
    const { branches, options } = server.getSnapshot(TRIP_ID);
    expect(options[1]).toMatchObject({ branchId: branches[0]?.id, source });
  });

  it('makes a branch of the largest range on a day with none', async () => {
    const { server } = await openSheet([zoo, tower, bookedLunch, park]);

    await suggestAlternative();
    await pressButton('Accept');

    expect(await screen.findByText('Rain · AI')).toBeOnTheScreen();
    expect(server.getSnapshot(TRIP_ID).items.filter(({ optionId }) => optionId === null)).toMatchObject([
      { title: 'Lunch' },
      { title: 'Park' },
    ]);
  });

  it('adds an option to each of several branches for "Whole day"', async () => {
    await openSheet([morning, afternoon]);
    await pressByRole('radio', /^Whole day/);

    await suggestAlternative();
    await pressButton('Accept');

    await waitFor(() =>
      expect(screen.getAllByText('Rain · AI', { includeHiddenElements: true })).toHaveLength(2),
    );
  });
});

describe('the entry points', () => {
  it('opens the sheet from the trip menu, on any day', async () => {
    await renderAiTrip([morning]);
    await pressButton('Trip menu');
    await pressButton('Add alternatives');
    expect(await screen.findByText('Nothing to replace on this day')).toBeOnTheScreen();

    await pressButton(/Day 1 · Mon/);
    await pressByRole('radio', /Day 2/);

    expect(await screen.findByRole('radio', { name: /^Morning/ })).toBeChecked();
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
  it('says that a booked plan stays', async () => {
    await openSheet([morning, bookedLunch]);

    expect(await screen.findByText('Lunch stays as it is.')).toBeOnTheScreen();
  });

  it('explains that a free plan cannot be cheaper', async () => {
    await openSheet([park]);

    await pressByRole('radio', 'Cheaper');

    expect(screen.getByText('Already free')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Suggest a cheaper plan' })).toBeDisabled();
  });
});

describe('the preview', () => {
  it('shows the saving, the time difference, the reason and the current plan', async () => {
    await openSheet([morning]);

    await suggestAlternative('Cheaper');

    expect(await screen.findByText('Saves €55.00')).toBeOnTheScreen();
    expect(screen.getByText('1 h 30 min shorter')).toBeOnTheScreen();
    expect(screen.getByText('It suits the day.')).toBeOnTheScreen();
    expect(screen.getByText('Zoo')).toBeOnTheScreen();
  });

  it('leaves no job and no option after Discard', async () => {
    const { server } = await openSheet([morning]);
    await suggestAlternative();

    await pressButton('Discard');

    await waitFor(() => expect(server.database.aiJobs).toEqual([]));
    expect(server.getSnapshot(TRIP_ID).options).toHaveLength(1);
  });

  it('says so if the target changed before Accept', async () => {
    const { server } = await openSheet([zoo, tower]);
    await suggestAlternative();
    server.deleteRecord('items', server.database.items[0]!.id);

    await pressButton('Accept');

    expect(await screen.findByText('The plan has changed')).toBeOnTheScreen();
  });

  it('appears after "Try again" on a failure', async () => {
    const { server } = await openSheet([morning]);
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
    await openSheet([morning]);
    await suggestAlternative();
    await pressButton('Accept');

    await pressButton('Switch plan');

    expect(await screen.findByRole('radio', { name: /^Rain.*, 1 change/ })).toBeChecked();
  });

  it('Undo returns a range to the main line', async () => {
    const { server } = await openSheet([zoo, tower]);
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
