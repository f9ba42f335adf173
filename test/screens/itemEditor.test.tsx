import { screen, waitFor } from '@testing-library/react-native';

import { searchPlace } from '../formActions';
import { pressButton, renderTrip, typeText } from '../renderApp';
import { renderItemEditor } from '../renderItemEditor';

describe('saving', () => {
  it('creates an item from a title alone, with no time and no cost', async () => {
    const { server } = await renderTrip();
    await pressButton('Add plan');

    await typeText('Title', ' Flea market ');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.database.items).toMatchObject([
        { title: 'Flea market', day: '2027-04-05', startAt: null, costMinor: null },
      ]),
    );
  });

  it('replaces a line break in a pasted title with a space', async () => {
    const { expectStoredItems } = await renderItemEditor();

    await typeText('Title', 'Altes Museum\r\nBerlin');
    await pressButton('Save');

    await expectStoredItems([{ title: 'Altes Museum Berlin' }]);
  });

  it('requires a title', async () => {
    await renderItemEditor();

    await typeText('Title', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this plan a title.');
  });

  it('stores cleared notes as empty and a cleared cost as null', async () => {
    const { expectStoredItems } = await renderItemEditor({ notes: 'Closed on Mondays', costMinor: 1200 });

    await typeText('Notes', '');
    await typeText('Cost', '');
    await pressButton('Save');

    await expectStoredItems([{ notes: '', costMinor: null }]);
  });

  it('sends only the changed field', async () => {
    const { server, item } = await renderItemEditor({ startAt: '2027-04-05T07:00:30.000Z', costMinor: 1250 });

    await typeText('Title', 'Old Museum');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.requests.find(({ method }) => method === 'PATCH')?.body).toEqual({
        title: 'Old Museum',
        updatedAt: item.updatedAt,
      }),
    );
  });

  it("keeps another member's edit made while the form was open", async () => {
    const { server, item, expectStoredItems } = await renderItemEditor();
    server.updateRecord('items', item.id, { costMinor: 900 });
    await screen.findAllByText('€9.00', { includeHiddenElements: true });

    await typeText('Title', 'Old Museum');
    await pressButton('Save');

    await expectStoredItems([{ title: 'Old Museum', costMinor: 900 }]);
  });

  it('keeps the input when the user declines to discard it', async () => {
    await renderItemEditor();
    await typeText('Notes', 'Bring a coin for the locker');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring a coin for the locker');
  });

  it('closes when the user discards the input', async () => {
    await renderItemEditor();
    await typeText('Title', 'Old Museum');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('Museum')).toBeOnTheScreen();
  });

  it('restores a deleted item on Undo', async () => {
    const { expectStoredItems } = await renderItemEditor({ reservationCode: 'M-1' });
    await pressButton('Delete plan');
    await expectStoredItems([]);

    await pressButton('Undo');

    await expectStoredItems([{ title: 'Museum', reservationCode: 'M-1' }]);
  });
});

describe('after another member has deleted the item', () => {
  async function renderDeletedItem() {
    const editor = await renderItemEditor();
    await typeText('Notes', 'Closed on Mondays');
    editor.server.deleteRecord('items', editor.item.id);
    await screen.findByText('This plan was deleted');
    return editor;
  }

  it('offers no Delete button', async () => {
    await renderDeletedItem();

    expect(screen.queryByRole('button', { name: 'Delete plan' })).toBeNull();
  });

  it('saves the input as a new item', async () => {
    const { expectStoredItems } = await renderDeletedItem();

    await pressButton('Save');

    await expectStoredItems([{ title: 'Museum', notes: 'Closed on Mondays' }]);
  });
});

describe('details', () => {
  it('shows the cost in the number format of the phone', async () => {
    await renderItemEditor({ costMinor: 1250 }, { languageTag: 'de-DE' });

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('12,50');
  });

  it('refuses a malformed cost inline', async () => {
    await renderItemEditor();

    await typeText('Cost', '1,2,3');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter one amount, like 12.50.');
  });

  it('stores the name and coordinates of a pasted map link', async () => {
    const { expectStoredItems } = await renderItemEditor();

    await searchPlace('Place', 'https://www.google.com/maps/place/Altes+Museum/@52.5195,13.3987,17z');
    await pressButton('Use “Altes Museum”');
    await pressButton('Save');

    await expectStoredItems([{ placeName: 'Altes Museum', lat: 52.5195, lon: 13.3987 }]);
  });

  it('copies the reservation code', async () => {
    const { services } = await renderItemEditor({ reservationCode: 'QX7L2P' });

    await pressButton('Copy reservation code');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('QX7L2P');
  });
});
