import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCostLine, buildSnapshot, buildTrip, TRIP_ID } from '../factories';
import { pressButton, typeText } from '../renderApp';
import { renderBudget } from '../renderBudget';

describe('the cost editor', () => {
  it('stores a free cost line', async () => {
    const { server } = await renderBudget(buildSnapshot());

    await pressButton('Add a cost');
    await typeText('What is it for?', ' Rail pass ');
    await typeText('Amount', '1.150,32');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([
        { label: 'Rail pass', amountMinor: 115032, date: null },
      ]),
    );
  });

  it('stores one cost line on a double tap', async () => {
    const { server } = await renderBudget(buildSnapshot());
    await pressButton('Add a cost');
    await typeText('What is it for?', 'Visa');
    await typeText('Amount', '40');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).costLines).toHaveLength(1));
  });

  it('keeps the face value of an amount if the currency changes while the form is open', async () => {
    const { server } = await renderBudget(buildSnapshot());
    await pressButton('Add a cost');
    await typeText('What is it for?', 'Visa');
    await typeText('Amount', '40');
    server.updateRecord('trips', TRIP_ID, { title: 'Tokyo', currency: 'JPY' });
    await screen.findByText('Tokyo');

    await pressButton('Save');

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([{ amountMinor: 40 }]));
  });

  it('dates a new cost line today during the trip', async () => {
    const trip = buildTrip({ startDate: '2027-03-23', endDate: '2027-03-25' });
    const { server } = await renderBudget(buildSnapshot({ trip }));

    await pressButton('Add a cost');
    await typeText('What is it for?', 'Taxi');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getSnapshot(TRIP_ID).costLines).toMatchObject([{ date: '2027-03-24' }]),
    );
  });

  it('refuses a free cost line without a label', async () => {
    await renderBudget(buildSnapshot());

    await pressButton('Add a cost');
    await pressButton('Save');

    expect(await screen.findByText('Give this cost a name.')).toBeVisible();
  });

  it('deletes a free cost line', async () => {
    await renderBudget(
      buildSnapshot({ costLines: [buildCostLine({ label: 'Insurance', amountMinor: 4000 })] }),
    );

    await pressButton(/Insurance/);
    await pressButton('Delete cost');

    expect(await screen.findByText('No costs yet')).toBeVisible();
  });
});
