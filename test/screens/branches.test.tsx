import { act, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildTimeline } from '@/domain/timeline/buildTimeline';

import { buildMember, OTHER_USER_ID, TRIP_ID } from '../factories';
import {
  buildPlanSnapshot,
  buildPricedOption,
  buildTimes,
  listDayTitles,
  listOptionTitles,
} from '../planFactories';
import { pressButton, pressButtons, pressByRole, renderTrip, typeText } from '../renderApp';

const GARDEN = buildPricedOption('Garden', 1000, { isChosen: true });
const GALLERY = buildPricedOption('Gallery', 2500, { tag: 'rain' });
const MORNING = { label: 'Morning', options: [GARDEN, GALLERY] };
const NEXT_DAY = {
  label: 'Afternoon',
  day: '2027-04-06',
  options: [
    buildPricedOption('Hike', 0, { isChosen: true }),
    buildPricedOption('Spa', 5000, { tag: 'rain' }),
  ],
};
const DINNER = {
  label: 'Dinner',
  options: [buildPricedOption('Ramen', 3000), buildPricedOption('Kaiseki', 9000)],
};
const TWO_MEMBERS = [
  buildMember(),
  buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' }),
];

async function renderPlan(nodes, overrides) {
  const app = await renderTrip(buildPlanSnapshot(nodes, overrides));
  return { ...app, getStoredPlan: () => buildTimeline(app.server.getSnapshot(TRIP_ID)) };
}

const listChosenNames = (timeline) => timeline.branches.map((node) => node.chosenOption?.option.name ?? null);
const listOptionNames = (timeline) => timeline.branches[0].options.map(({ option }) => option.name);

describe('Add decision', () => {
  async function openSheet() {
    const app = await renderPlan([]);
    await pressButton('Add decision');
    return app;
  }

  it('creates an undecided branch from the typed names and prices', async () => {
    const { getStoredPlan } = await openSheet();

    await typeText('Option A name', ' Ramen ');
    await typeText('Option A price', '12,50');
    await typeText('Option C name', 'Sushi');
    await pressButton('Add decision');

    await waitFor(() =>
      expect(getStoredPlan().branches).toMatchObject([
        {
          branch: { label: 'Where to eat', chosenOptionId: null },
          options: [
            { items: [{ title: 'Ramen', costMinor: 1250 }] },
            { items: [{ title: 'Sushi', costMinor: null }] },
          ],
        },
      ]),
    );
  });

  it('requires two options', async () => {
    await openSheet();

    await typeText('Option A name', 'Ramen');
    await pressButton('Add decision');

    expect(await screen.findByText('Name at least two options.')).toBeOnTheScreen();
  });

  it('requires a name beside a price', async () => {
    await openSheet();

    await typeText('Option A name', 'Ramen');
    await typeText('Option B price', '20');
    await pressButton('Add decision');

    expect(await screen.findByText('Give this option a name.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openSheet();

    await typeText('Option A name', 'Ramen');
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('Switch plan', () => {
  it('previews the replaced option and the cost difference', async () => {
    await renderPlan([MORNING]);

    await pressButtons('Trip menu', 'Switch plan');

    expect(screen.getByText('Instead of Garden')).toBeOnTheScreen();
    expect(screen.getByText('€15.00 more')).toBeOnTheScreen();
  });

  it('switches one day to the rainy-day plan in three taps', async () => {
    const { getStoredPlan } = await renderPlan([MORNING, NEXT_DAY]);

    await pressButtons('Trip menu', 'Switch plan', 'Switch to the rainy-day plan');

    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery', 'Hike']));
  });

  it('undoes a switch of the whole trip at once', async () => {
    const { getStoredPlan } = await renderPlan([MORNING, NEXT_DAY]);
    await pressButtons('Trip menu', 'Switch plan');
    await pressByRole('radio', 'Whole trip');
    await pressButton('Switch to the rainy-day plan');
    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery', 'Spa']));

    await pressButton('Undo');

    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Garden', 'Hike']));
  });

  it('sends a switch made offline after reconnecting', async () => {
    const { getStoredPlan, setOffline } = await renderPlan([MORNING]);
    await pressButton('Trip menu');
    await setOffline(true);

    await pressButtons('Switch plan', 'Switch to the rainy-day plan');
    await setOffline(false);

    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery']));
  });

  it('disables a plan that no option is tagged for', async () => {
    await renderPlan([MORNING]);

    await pressButtons('Trip menu', 'Switch plan');

    expect(screen.getByRole('radio', { name: 'Backup, None tagged' })).toBeDisabled();
  });
});

describe('Compare', () => {
  it("shows an option's difference and day total", async () => {
    await renderPlan([MORNING, { costMinor: 10000 }]);

    await pressButton('Compare Morning');

    expect(screen.getByText('€15.00 more')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gallery, Day total, €125.00')).toBeOnTheScreen();
  });

  it('names the item that an option clashes with', async () => {
    const tour = { name: 'Tour', items: [buildTimes('10:00', '13:00')] };
    await renderPlan([
      { label: 'Morning', options: [GARDEN, tour] },
      { title: 'Lunch', ...buildTimes('12:00') },
    ]);

    await pressButton('Compare Morning');

    expect(screen.getByLabelText('Tour, Clashes with, Lunch')).toBeOnTheScreen();
  });

  it('reminds the user of a booking when they leave its option', async () => {
    const booked = { name: 'Tour', isChosen: true, items: [{ title: 'Boat tour', reservationCode: 'K7Q2' }] };
    await renderPlan([{ label: 'Morning', options: [booked, GALLERY] }]);

    await pressButtons('Compare Morning', 'Choose Gallery');

    expect(await screen.findByText('Boat tour is booked. Remember to cancel it.')).toBeOnTheScreen();
  });

  it("moves the user's vote without choosing", async () => {
    const { getStoredPlan } = await renderPlan([DINNER], { members: TWO_MEMBERS });
    await pressButton('Compare Dinner');

    await pressByRole('checkbox', 'Vote for Ramen');
    await pressByRole('checkbox', 'Vote for Kaiseki');

    await waitFor(() =>
      expect(getStoredPlan().branches[0]).toMatchObject({
        chosenOption: null,
        options: [{ voters: [] }, { voters: [{ displayName: 'Mia' }] }],
      }),
    );
  });

  it('offers no vote on a trip that is not shared', async () => {
    await renderPlan([DINNER]);

    await pressButton('Compare Dinner');

    expect(screen.queryByRole('checkbox', { name: 'Vote for Ramen' })).toBeNull();
  });
});

describe('Decisions', () => {
  it('lists undecided branches first, each with the amount at stake', async () => {
    await renderPlan([MORNING, DINNER]);

    await pressButton('1 to decide');

    const [first, second] = screen.getAllByText(/at stake/);
    expect(first).toHaveTextContent('€60.00 at stake');
    expect(second).toHaveTextContent('€15.00 at stake');
  });

  it('invites adding the first decision', async () => {
    await renderPlan([{ title: 'Museum' }]);

    await pressButtons('Trip menu', 'Decisions');

    expect(screen.getByText('Nothing to decide yet')).toBeOnTheScreen();
  });
});

describe('Branch editor', () => {
  async function openEditor(nodes = [MORNING]) {
    const app = await renderPlan(nodes);
    await pressButton('Edit Morning');
    return app;
  }

  it('saves the label', async () => {
    const { getStoredPlan } = await openEditor();

    await typeText('Label', 'Before lunch');
    await pressButton('Done');

    await waitFor(() => expect(listDayTitles(getStoredPlan())).toEqual(['Before lunch']));
  });

  it('refuses a blank label', async () => {
    await openEditor();

    await typeText('Label', ' ');
    await pressButton('Done');

    expect(await screen.findByText(/Give this branch a label/)).toBeOnTheScreen();
  });

  it('adds an option with a price', async () => {
    await openEditor();

    await pressButton('Add option');
    await typeText('Name', 'Zoo');
    await typeText('Price', '18');
    await pressButton('Add');

    expect(
      within(await screen.findByLabelText('Zoo')).getByRole('button', { name: /€18.00/ }),
    ).toBeOnTheScreen();
  });

  it('disables adding a thirteenth option', async () => {
    await openEditor([{ label: 'Morning', options: range(12).map((index) => ({ name: `Idea ${index}` })) }]);

    expect(screen.getByRole('button', { name: 'Add option' })).toBeDisabled();
    expect(screen.getByText('A branch holds up to 12 options.')).toBeOnTheScreen();
  });

  it("saves an option's name, tag and notes", async () => {
    const { getStoredPlan } = await openEditor();

    await pressButton('Edit Gallery');
    await typeText('Name', 'Indoors');
    await pressByRole('checkbox', 'Backup');
    await typeText('Notes', 'Closed on Mondays');
    await pressButton('Save');

    await waitFor(() =>
      expect(getStoredPlan().branches[0].options[1].option).toMatchObject({
        name: 'Indoors',
        tag: 'backup',
        notes: 'Closed on Mondays',
      }),
    );
  });

  it.each([
    ['Duplicate', ['Garden', 'Gallery', 'Gallery (copy)']],
    ['Move up', ['Gallery', 'Garden']],
    ['Delete option', ['Garden']],
  ])('applies "%s" to an option', async (actionName, expectedNames) => {
    const { getStoredPlan } = await openEditor();

    await pressButtons('Actions for option Gallery', actionName);

    await waitFor(() => expect(listOptionNames(getStoredPlan())).toEqual(expectedNames));
  });

  it('disables deleting the only option', async () => {
    await openEditor([{ label: 'Morning', options: [GARDEN] }]);

    await pressButton('Actions for option Garden');

    expect(screen.getByRole('button', { name: 'Delete option' })).toBeDisabled();
  });

  it('moves a main-line item into an option', async () => {
    const { getStoredPlan } = await openEditor([MORNING, { title: 'Taxi' }]);

    await pressButtons('Actions for option Gallery', 'Move a plan here', 'Taxi');

    await waitFor(() => expect(listOptionTitles(getStoredPlan(), 'Gallery')).toEqual(['Gallery', 'Taxi']));
  });

  it('clears the choice', async () => {
    const { getStoredPlan } = await openEditor();

    await pressButton('Decide later');

    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual([null]));
  });

  it('moves the branch to another day', async () => {
    const { getStoredPlan } = await openEditor();

    await pressButton(/^Change day/);
    await pressByRole('radio', /Day 3/);

    await waitFor(() => expect(listDayTitles(getStoredPlan(), '2027-04-07')).toEqual(['Morning']));
  });

  it.each([
    ['Keep “Gallery”', ['Gallery']],
    ['Delete with all its plans', []],
  ])('deletes the branch with "%s"', async (actionName, expectedTitles) => {
    const { getStoredPlan } = await openEditor();

    await pressButtons('Delete branch', actionName);

    await waitFor(() => expect(listDayTitles(getStoredPlan())).toEqual(expectedTitles));
  });

  it('returns past Compare to the timeline after deleting the branch', async () => {
    await renderPlan([MORNING]);

    await pressButtons('Compare Morning', 'Edit branch', 'Delete branch', 'Keep “Gallery”');

    expect(await screen.findByRole('button', { name: 'Trip menu' })).toBeOnTheScreen();
  });

  it('says so when another member has deleted the branch', async () => {
    const { server, getStoredPlan } = await openEditor([{ label: 'Morning', options: [{ name: 'A' }] }]);

    await act(async () => server.deleteRecord('branches', getStoredPlan().branches[0].id));

    expect(await screen.findByText('This branch was removed')).toBeOnTheScreen();
  });
});
