import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildTimeline } from '@/domain/timeline/buildTimeline';

import type { ApiServer } from '../apiServer/createApiServer';
import { TRIP_ID } from '../factories';
import { buildPlanSnapshot, buildPricedOption, listDayTitles, listOptionTitles } from '../planFactories';
import { pressButton, pressByRole, renderTrip } from '../renderApp';
import { buildDinnerTrip, buildThreeItemTrip, buildTimedTrip } from '../timelineTrips';

function getStoredTimeline(server: ApiServer) {
  return buildTimeline(server.getSnapshot(TRIP_ID));
}

function expectStoredDay(server: ApiServer, titles: string[], date?: string) {
  return waitFor(() => expect(listDayTitles(getStoredTimeline(server), date)).toEqual(titles));
}

async function selectItems(...titles: string[]) {
  await pressButton('Select');
  for (const title of titles) await pressByRole('checkbox', title);
}

async function pressMenuAction(title: string, actionName: string) {
  await pressButton(`Actions for ${title}`);
  await pressButton(actionName);
}

async function performAccessibilityAction(
  role: 'button' | 'adjustable',
  name: string | RegExp,
  actionName: string,
) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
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
    expect(
      screen.getByText('Select plans that follow one another, with nothing in between.'),
    ).toBeOnTheScreen();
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

    await pressButton('Decide later');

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

describe('reordering', () => {
  it('moves an item without a time at once', async () => {
    const { server } = await renderTrip(buildThreeItemTrip());

    await performAccessibilityAction('button', 'Park', 'moveUp');

    await expectStoredDay(server, ['Breakfast', 'Park', 'Museum']);
  });

  it('keeps the duration on "Change time"', async () => {
    await renderTrip(buildTimedTrip());
    await performAccessibilityAction('button', 'Breakfast', 'moveDown');

    await pressButton('Change time');

    expect(screen.getByLabelText('Day 1')).toHaveTextContent(/Museum.*12:00 – 13:00 CEST.*Breakfast/);
  });

  it('clears the time on "Remove time"', async () => {
    await renderTrip(buildTimedTrip());
    await performAccessibilityAction('button', 'Breakfast', 'moveDown');

    await pressButton('Remove time');

    expect(screen.getByLabelText('Day 1')).toHaveTextContent(/Museum.*Any time.*Breakfast/);
  });

  it('changes nothing on Cancel', async () => {
    await renderTrip(buildTimedTrip());
    await performAccessibilityAction('button', 'Breakfast', 'moveDown');

    await pressButton('Cancel');

    expect(screen.getByLabelText('Day 1')).toHaveTextContent(/08:00 – 09:00 CEST.*Breakfast.*Museum/);
  });
});

describe('row actions', () => {
  it('marks an item as done from its rail icon', async () => {
    await renderTrip(buildThreeItemTrip());

    await pressByRole('checkbox', 'Museum done');

    expect(screen.getByRole('checkbox', { name: 'Museum done' })).toBeChecked();
  });

  it.each(['Museum', 'Dinner'])('moves %s to another day', async (title) => {
    const { server } = await renderTrip(buildDinnerTrip());
    await pressMenuAction(title, 'Move to day');

    await pressByRole('radio', /Day 3/);

    await expectStoredDay(server, [title], '2027-04-07');
  });

  it('moves an item into an option', async () => {
    const { server } = await renderTrip(buildDinnerTrip());
    await pressMenuAction('Museum', 'Move into an option');

    await pressButton('Ramen');

    await waitFor(() =>
      expect(listOptionTitles(getStoredTimeline(server), 'Ramen')).toEqual(['Ramen', 'Museum']),
    );
  });

  it('moves an item out of an option', async () => {
    const { server } = await renderTrip(buildDinnerTrip());

    await pressMenuAction('Steak', 'Move out of the branch');

    await expectStoredDay(server, ['Museum', 'Dinner', 'Steak']);
  });

  it('restores a deleted item on Undo', async () => {
    const { server } = await renderTrip(buildThreeItemTrip());
    await pressMenuAction('Museum', 'Delete plan');
    await expectStoredDay(server, ['Breakfast', 'Park']);

    await pressButton('Undo');

    await expectStoredDay(server, ['Breakfast', 'Museum', 'Park']);
  });
});

describe('the Undo toast', () => {
  it('is dismissed when a sheet opens', async () => {
    await renderTrip(buildThreeItemTrip());
    await pressMenuAction('Park', 'Delete plan');
    await screen.findByRole('button', { name: 'Undo' });

    await pressButton('Trip menu');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('is dismissed when another screen opens', async () => {
    await renderTrip(buildDinnerTrip());
    await pressButton('Choose Ramen');
    await screen.findByRole('button', { name: 'Undo' });

    await pressButton('Compare Dinner');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});
