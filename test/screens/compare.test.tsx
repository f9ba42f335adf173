import { screen, waitFor } from '@testing-library/react-native';

import { BOOKED_TOUR, GALLERY, GARDEN, MORNING, renderPlan, UNDECIDED_DINNER } from '../branchPlans';
import { buildMember, OTHER_USER_ID } from '../factories';
import { buildTimes } from '../planFactories';
import { pressButton, pressButtons, pressByRole } from '../renderApp';

const TWO_MEMBERS = [
  buildMember(),
  buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' }),
];

it("shows an option's difference from the chosen one", async () => {
  await renderPlan([MORNING]);

  await pressButton('Compare Morning');

  expect(screen.getByText('€15.00 more')).toBeOnTheScreen();
});

it("shows the day's total with each option, and marks the lowest", async () => {
  await renderPlan([MORNING, { costMinor: 10000 }]);

  await pressButton('Compare Morning');

  expect(screen.getByLabelText('Garden, Day total, €110.00, Lowest')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gallery, Day total, €125.00')).toBeOnTheScreen();
});

it('names the item that an option overlaps', async () => {
  const tour = { name: 'Tour', items: [buildTimes('10:00', '13:00')] };
  await renderPlan([
    { label: 'Morning', options: [GARDEN, tour] },
    { title: 'Lunch', ...buildTimes('12:00') },
  ]);

  await pressButton('Compare Morning');

  expect(screen.getByLabelText('Tour, Overlaps, Lunch')).toBeOnTheScreen();
});

it('reminds the user of a booking when they leave its option', async () => {
  await renderPlan([{ label: 'Morning', options: [{ ...BOOKED_TOUR, isChosen: true }, GALLERY] }]);

  await pressButtons('Compare Morning', 'Choose Gallery');

  expect(await screen.findByText('“Boat tour” is booked. Remember to cancel it.')).toBeOnTheScreen();
});

it("moves the user's vote without choosing", async () => {
  const { getStoredPlan } = await renderPlan([UNDECIDED_DINNER], { members: TWO_MEMBERS });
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
  await renderPlan([UNDECIDED_DINNER]);

  await pressButton('Compare Dinner');

  expect(screen.queryByRole('checkbox', { name: 'Vote for Ramen' })).toBeNull();
});
