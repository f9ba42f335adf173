import { act, screen, waitFor, within } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { BOOKED_TOUR, GARDEN, MORNING, renderPlan } from '../branchPlans';
import { openField } from '../formActions';
import { listChosenNames, listDayTitles, listOptionNames, listOptionTitles } from '../planFactories';
import { pressButton, pressButtons, pressByRole, typeText } from '../renderApp';

async function openEditor(nodes = [MORNING]) {
  const app = await renderPlan(nodes);
  await pressButton('Edit Morning');
  return app;
}

describe('label and day', () => {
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

  it('moves the branch to another day', async () => {
    const { getStoredPlan } = await openEditor();

    await openField('Day');
    await pressByRole('radio', /Day 3/);

    await waitFor(() => expect(listDayTitles(getStoredPlan(), '2027-04-07')).toEqual(['Morning']));
  });

  it('saves the label after a choice made on the same screen', async () => {
    const { getStoredPlan } = await openEditor();
    await pressButton('Choose Gallery');
    await waitFor(() => expect(listChosenNames(getStoredPlan())).toEqual(['Gallery']));

    await typeText('Label', 'Before lunch');
    await pressButton('Done');

    await waitFor(() => expect(listDayTitles(getStoredPlan())).toEqual(['Before lunch']));
    expect(screen.queryByText('Updated by another member')).toBeNull();
  });
});

describe('options', () => {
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

  it('reminds the user of a booking in an unchosen option that they delete', async () => {
    await openEditor([{ label: 'Morning', options: [GARDEN, BOOKED_TOUR] }]);

    await pressButtons('Actions for option Tour', 'Delete option');

    expect(await screen.findByText('“Boat tour” is booked. Remember to cancel it.')).toBeOnTheScreen();
  });
});

describe('deleting the branch', () => {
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

    expect(await screen.findByText('This branch was deleted')).toBeOnTheScreen();
  });

  it('returns past Compare to the timeline after another member has deleted the branch', async () => {
    const { server, getStoredPlan } = await renderPlan([
      { label: 'Morning', options: [{ name: 'A' }, { name: 'B' }] },
    ]);
    await pressButtons('Compare Morning', 'Edit branch');
    await act(async () => server.deleteRecord('branches', getStoredPlan().branches[0].id));

    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: 'Trip menu' })).toBeOnTheScreen();
  });

  it('reminds the user of a booking in an option that they do not keep', async () => {
    await openEditor([{ label: 'Morning', options: [GARDEN, BOOKED_TOUR] }]);

    await pressButtons('Delete branch', 'Keep “Garden”');

    expect(await screen.findByText('“Boat tour” is booked. Remember to cancel it.')).toBeOnTheScreen();
  });
});
