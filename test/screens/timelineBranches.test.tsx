import { screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildMember, OTHER_USER_ID, USER_ID } from '../factories';
import { buildPlanSnapshot, buildPricedOption } from '../planFactories';
import { pressButton, pressByRole, renderTrip } from '../renderApp';
import {
  expectStoredDay,
  getStoredTimeline,
  performAccessibilityAction,
  pressMenuAction,
} from '../timelineActions';
import { buildDinnerTrip, buildThreeItemTrip } from '../timelineTrips';

async function selectItems(...titles: string[]) {
  await pressButton('Select');
  for (const title of titles) await pressByRole('checkbox', title);
}

describe('making a branch', () => {
  it('acceptance check 2: adjacent items become the chosen option A, beside an empty option B', async () => {
    const snapshot = buildThreeItemTrip();
    const { links, photoIds } = snapshot.items[1]!;
    const { server } = await renderTrip(snapshot);
    await selectItems('Museum', 'Park');

    await pressButton('Make branch');

    expect(await screen.findByLabelText('Option A')).toHaveTextContent(/Chosen.*Museum.*Park/);
    expect(screen.getByLabelText('Option B')).toHaveTextContent(/Empty/);
    await waitFor(() =>
      expect(getStoredTimeline(server).branches[0]?.chosenOption?.items).toMatchObject([
        { title: 'Museum', links, photoIds },
        { title: 'Park' },
      ]),
    );
  });

  it('acceptance check 3: "Make branch" is disabled, with its reason, for items that are not adjacent', async () => {
    await renderTrip(buildThreeItemTrip());

    await selectItems('Breakfast', 'Park');

    expect(screen.getByRole('button', { name: 'Make branch' })).toBeDisabled();
    expect(screen.getByText('Select plans that are next to each other.')).toBeOnTheScreen();
  });

  it('offers no action on other days in selection mode', async () => {
    await renderTrip(buildThreeItemTrip());

    await pressButton('Select');

    expect(screen.queryByRole('button', { name: 'Add to Day 2' })).toBeNull();
  });

  it('starts a new selection on the day that is pressed in the day strip', async () => {
    await renderTrip(buildThreeItemTrip());
    await selectItems('Museum');

    await pressByRole('tab', /^Day 2,/);

    expect(screen.getByRole('heading', { name: '0 selected' })).toBeOnTheScreen();
  });

  it('adds a further item from the card of a shorter option', async () => {
    const options = [{ name: 'A', items: [{}, {}], isChosen: true }, buildPricedOption('Ramen', 2500)];
    await renderTrip(buildPlanSnapshot([{ options }]));

    await pressButton('Add plan to Ramen');

    expect(await screen.findByText(/^Day 1 .* Option B$/)).toBeOnTheScreen();
  });

  it('adds a backup in two taps and brings it into view', async () => {
    await renderTrip(buildThreeItemTrip());

    await pressMenuAction('Museum', 'Add a backup');

    expect(await screen.findByRole('adjustable')).toHaveAccessibilityValue({ text: '2 of 2' });
  });

  it('restores the main line on Undo', async () => {
    const { server } = await renderTrip(buildThreeItemTrip());
    await selectItems('Museum', 'Park');
    await pressButton('Make branch');
    await expectStoredDay(server, ['Breakfast', 'What to see']);

    await pressButton('Undo');

    await expectStoredDay(server, ['Breakfast', 'Museum', 'Park']);
  });
});

describe('choosing', () => {
  it('acceptance check 4: the total follows the chosen option', async () => {
    await renderTrip(buildDinnerTrip());

    await pressButton('Choose Ramen');

    expect(await screen.findByText('€125.00')).toBeOnTheScreen();
  });

  it('shows a range and the undecided count after "Decide later"', async () => {
    await renderTrip(buildDinnerTrip());

    await pressMenuAction('Dinner', 'Decide later');

    expect(screen.getByLabelText('Trip total €125.00 – 140.00')).toBeOnTheScreen();
    expect(screen.getByText('1 to decide')).toBeOnTheScreen();
  });

  it('shows the difference from the chosen option', async () => {
    await renderTrip(buildDinnerTrip());

    expect(within(await screen.findByLabelText('Option B')).getByText('−€15.00')).toBeOnTheScreen();
  });

  it('counts the missing amounts of an option', async () => {
    await renderTrip(buildPlanSnapshot([{ options: [buildPricedOption('Ramen', null)] }]));

    expect(await screen.findByText('1 missing')).toBeOnTheScreen();
  });

  it('keeps the choice when another option is brought into view', async () => {
    await renderTrip(buildDinnerTrip());

    await performAccessibilityAction('adjustable', 'Option in view', 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '2 of 2' });
    expect(screen.getByLabelText('Option A')).toHaveTextContent(/Chosen/);
  });

  it('reminds of a booking in the option that is left', async () => {
    const bookedOption = {
      name: 'Steak',
      isChosen: true,
      items: [{ title: 'Grill', reservationCode: 'R1' }],
    };
    await renderTrip(buildPlanSnapshot([{ options: [bookedOption, buildPricedOption('Ramen', 2500)] }]));

    await pressButton('Choose Ramen');

    expect(await screen.findByText(/Grill.*booked/)).toBeOnTheScreen();
  });

  it('renders only the changed day again', async () => {
    await renderTrip(buildDinnerTrip());
    await screen.findByText('Boat tour');
    // A host element gets a new props object each time that its parent renders.
    const texts = ['Day 1', 'Day 2', 'Boat tour', 'Day 3'];
    const previousProps = texts.map((text) => screen.getByText(text).props);

    await pressButton('Choose Ramen');
    await screen.findByText('€125.00');

    expect(texts.filter((text, index) => screen.getByText(text).props !== previousProps[index])).toEqual([
      'Day 1',
    ]);
  });
});

describe('option cards', () => {
  function buildTwelveOptionTrip() {
    return buildPlanSnapshot([
      { options: range(12).map((index) => buildPricedOption(`Plan ${index}`, 100)) },
    ]);
  }

  it('show the name once if the only item has the same title', async () => {
    await renderTrip(buildDinnerTrip());

    expect(await screen.findAllByText('Ramen')).toHaveLength(1);
  });

  it('open the editor of an item whose title is hidden', async () => {
    await renderTrip(buildDinnerTrip());

    await pressButton('Ramen, Any time');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ramen');
  });

  it('label the tag icon of the chosen option', async () => {
    const options = [buildPricedOption('Museum', 900, { tag: 'rain', isChosen: true })];
    await renderTrip(buildPlanSnapshot([{ options }]));

    expect(await screen.findByRole('img', { name: 'Rain' })).toBeOnTheScreen();
  });

  it('count the votes if the avatars do not fit beside "Choose"', async () => {
    const voterIds = [USER_ID, OTHER_USER_ID, 'third-user'];
    const options = [buildPricedOption('Ramen', 2500, { voterIds })];
    await renderTrip(
      buildPlanSnapshot([{ options }], { members: voterIds.map((userId) => buildMember({ userId })) }),
    );

    expect(await screen.findByLabelText('3 votes')).toBeOnTheScreen();
  });

  it('are mounted up to two pages from the one in view', async () => {
    await renderTrip(buildTwelveOptionTrip());

    expect(await screen.findAllByText('Choose')).toHaveLength(3);
  });

  it('are mounted as the page in view advances', async () => {
    await renderTrip(buildTwelveOptionTrip());

    await performAccessibilityAction('adjustable', 'Option in view', 'increment');

    expect(screen.getByLabelText('Option D')).toBeOnTheScreen();
  });
});
