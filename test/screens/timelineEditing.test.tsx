import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { limits } from '@/domain/limits';

import { buildTrip } from '../factories';
import { buildPlanSnapshot, listOptionTitles } from '../planFactories';
import { pressButton, pressByRole, renderTrip } from '../renderApp';
import {
  expectStoredDay,
  getStoredTimeline,
  performAccessibilityAction,
  pressMenuAction,
} from '../timelineActions';
import { buildDinnerTrip, buildThreeItemTrip, buildTimedTrip } from '../timelineTrips';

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

describe('an edit that would exceed a trip limit', () => {
  /** The branches are on the last day, which the list does not mount. */
  function buildTripAtBranchLimit() {
    const trip = buildTrip({ endDate: '2027-05-31' });
    const branches = range(limits.branchesPerTrip).map(() => ({
      day: trip.endDate,
      options: [{ name: 'A' }],
    }));
    return buildPlanSnapshot([{ title: 'Museum' }, ...branches], { trip });
  }

  it('names the limit in a toast', async () => {
    await renderTrip(buildTripAtBranchLimit());

    await pressMenuAction('Museum', 'Add a backup');

    expect(await screen.findByText('A trip can hold up to 500 branches.')).toBeOnTheScreen();
  });

  it('is not applied', async () => {
    await renderTrip(buildTripAtBranchLimit());

    await pressMenuAction('Museum', 'Add a backup');

    expect(screen.queryByLabelText('Option B')).toBeNull();
  });
});
