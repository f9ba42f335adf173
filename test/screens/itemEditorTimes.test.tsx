import { screen } from '@testing-library/react-native';

import { MORNING, renderPlan } from '../branchPlans';
import { openField, pressCalendarDate, selectChoice, selectTime } from '../formActions';
import { pressButton, pressButtons, pressByRole } from '../renderApp';
import { renderItemEditor } from '../renderItemEditor';

it('infers the arrival date of an overnight flight', async () => {
  const { expectStoredItems } = await renderItemEditor({ day: '2027-03-20' });

  await selectTime('Start time', '11:00');
  await selectTime('End time', '10:30');
  await selectChoice('End zone', 'Tokyo');
  await pressButton('Save');

  await expectStoredItems([{ endAt: '2027-03-21T01:30:00.000Z', endTimeZone: 'Asia/Tokyo' }]);
});

it('says that a skipped time does not exist', async () => {
  await renderItemEditor({ day: '2027-03-28' });

  await selectTime('Start time', '02:30');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^That start time doesn’t exist/);
});

it('refuses an end before the start', async () => {
  await renderItemEditor({ startAt: '2027-04-05T07:00:00.000Z', endAt: '2027-04-05T08:00:00.000Z' });

  await openField('End date');
  await pressCalendarDate('2027-04-04');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end time must be after the start time.');
});

it('enters a stay by its number of nights', async () => {
  const { expectStoredItems } = await renderItemEditor();

  await pressByRole('radio', 'Stay');
  await pressButton('Increase Nights');
  await pressButton('Save');

  await expectStoredItems([
    { kind: 'stay', startAt: '2027-04-05T13:00:00.000Z', endAt: '2027-04-07T09:00:00.000Z' },
  ]);
});

it('follows a 12-hour clock', async () => {
  await renderItemEditor({ startAt: '2027-04-05T16:30:00.000Z' }, { uses24HourClock: false });

  expect(screen.getByRole('button', { name: 'Start time, 6:30 PM' })).toBeOnTheScreen();
});

it('shows the duration between times in different zones', async () => {
  await renderItemEditor({
    day: '2027-03-20',
    startAt: '2027-03-20T10:00:00.000Z',
    endAt: '2027-03-20T12:30:00.000Z',
    endTimeZone: 'Europe/Lisbon',
  });

  expect(screen.getByText('2 h 30 min')).toBeOnTheScreen();
});

it('shows that another date takes an item out of its branch', async () => {
  await renderPlan([MORNING]);
  await pressButtons('Compare Morning', 'Garden');

  await openField('Start date');
  await pressCalendarDate('2027-04-06');

  expect(screen.getByText('This date moves the plan out of “Morning”.')).toBeOnTheScreen();
  expect(screen.queryByText(/Option A$/)).toBeNull();
});
