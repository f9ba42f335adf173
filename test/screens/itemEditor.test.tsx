import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSnapshot, buildTrip } from '../factories';
import { PICKED_PHOTO } from '../fakes/photos';
import { openField, pressCalendarDate, searchPlace, selectChoice, selectTime } from '../formActions';
import { createTestApp, openTrip, pressButton, pressByRole, typeText } from '../renderApp';

/** Opens the editor of an item titled "Museum", which is on the only day of its trip. */
async function openItem(overrides = {}, locale = {}) {
  const item = buildItem(overrides);
  const trip = buildTrip({ startDate: item.day, endDate: item.day });
  const app = await createTestApp({ trips: [buildSnapshot({ trip, items: [item] })] });
  Object.assign(app.services.locale, locale);
  await app.startApp();
  await openTrip(trip.title);
  const row = await screen.findByText('Museum');
  await act(async () => void fireEvent.press(row));

  const expectStoredItems = (expected) =>
    waitFor(() => expect(app.server.database.items).toMatchObject(expected));
  return { ...app, item, expectStoredItems };
}

async function addLink(text) {
  await pressButton('Add link');
  await typeText('Web address', text);
  await pressButton('Add');
}

async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

describe('saving', () => {
  it('creates an item from a title alone, with no time and no cost', async () => {
    const { server, startApp } = await createTestApp({ trips: [buildSnapshot()] });
    await startApp();
    await openTrip('Berlin in spring');
    await pressButton('Add plan');

    await typeText('Title', ' Flea market ');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.database.items).toMatchObject([
        { title: 'Flea market', day: '2027-04-05', startAt: null, costMinor: null },
      ]),
    );
  });

  it('requires a title', async () => {
    await openItem();

    await typeText('Title', ' ');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Give this plan a title.');
  });

  it('stores cleared notes as empty and a cleared cost as null', async () => {
    const { expectStoredItems } = await openItem({ notes: 'Closed on Mondays', costMinor: 1200 });

    await typeText('Notes', '');
    await typeText('Cost', '');
    await pressButton('Save');

    await expectStoredItems([{ notes: '', costMinor: null }]);
  });

  it('sends only the changed field', async () => {
    const { server, item } = await openItem({ startAt: '2027-04-05T07:00:30.000Z', costMinor: 1250 });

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
    const { server, item, expectStoredItems } = await openItem();
    server.updateRecord('items', item.id, { costMinor: 900 });
    await screen.findAllByText('€9.00', { includeHiddenElements: true });

    await typeText('Title', 'Old Museum');
    await pressButton('Save');

    await expectStoredItems([{ title: 'Old Museum', costMinor: 900 }]);
  });

  it('keeps the input when the user declines to discard it', async () => {
    await openItem();
    await typeText('Notes', 'Bring a coin for the locker');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring a coin for the locker');
  });

  it('closes when the user discards the input', async () => {
    await openItem();
    await typeText('Title', 'Old Museum');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await screen.findByText('Museum')).toBeOnTheScreen();
  });

  it('restores a deleted item on Undo', async () => {
    const { expectStoredItems } = await openItem({ reservationCode: 'M-1' });
    await pressButton('Delete plan');
    await expectStoredItems([]);

    await pressButton('Undo');

    await expectStoredItems([{ title: 'Museum', reservationCode: 'M-1' }]);
  });
});

describe('times', () => {
  it('infers the arrival date of an overnight flight', async () => {
    const { expectStoredItems } = await openItem({ day: '2027-03-20' });

    await selectTime('Start time', '11:00');
    await selectTime('End time', '10:30');
    await selectChoice('End zone', 'Tokyo');
    expect(screen.getByText('15 h 30 min')).toBeOnTheScreen();
    await pressButton('Save');

    await expectStoredItems([{ endAt: '2027-03-21T01:30:00.000Z', endTimeZone: 'Asia/Tokyo' }]);
  });

  it('says that a skipped time does not exist', async () => {
    await openItem({ day: '2027-03-28' });

    await selectTime('Start time', '02:30');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^That start time doesn’t exist/);
  });

  it('refuses an end before the start', async () => {
    await openItem({ startAt: '2027-04-05T07:00:00.000Z', endAt: '2027-04-05T08:00:00.000Z' });

    await openField('End date');
    await pressCalendarDate('2027-04-04');

    expect(await screen.findByRole('alert')).toHaveTextContent('The end time must be after the start time.');
  });

  it('enters a stay by its number of nights', async () => {
    const { expectStoredItems } = await openItem();

    await pressByRole('radio', 'Stay');
    await pressButton('Increase Nights');
    await pressButton('Save');

    await expectStoredItems([
      { kind: 'stay', startAt: '2027-04-05T13:00:00.000Z', endAt: '2027-04-07T09:00:00.000Z' },
    ]);
  });

  it('follows a 12-hour clock', async () => {
    await openItem({ startAt: '2027-04-05T16:30:00.000Z' }, { uses24HourClock: false });

    expect(screen.getByRole('button', { name: 'Start time, 6:30 PM' })).toBeOnTheScreen();
  });
});

describe('details', () => {
  it('shows the cost in the number format of the phone', async () => {
    await openItem({ costMinor: 1250 }, { languageTag: 'de-DE' });

    expect(screen.getByLabelText('Cost')).toHaveDisplayValue('12,50');
  });

  it('refuses a malformed cost inline', async () => {
    await openItem();

    await typeText('Cost', '1,2,3');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter one amount, like 12.50.');
  });

  it('stores the name and coordinates of a pasted map link', async () => {
    const { expectStoredItems } = await openItem();

    await searchPlace('Place', 'https://www.google.com/maps/place/Altes+Museum/@52.5195,13.3987,17z');
    await pressButton('Use “Altes Museum”');
    await pressButton('Save');

    await expectStoredItems([{ placeName: 'Altes Museum', lat: 52.5195, lon: 13.3987 }]);
  });

  it('copies the reservation code', async () => {
    const { services } = await openItem({ reservationCode: 'QX7L2P' });

    await pressButton('Copy reservation code');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('QX7L2P');
  });

  it('stores a link without a scheme as https', async () => {
    const { expectStoredItems } = await openItem();

    await addLink('example.com/menu');
    await pressButton('Save');

    await expectStoredItems([{ links: ['https://example.com/menu'] }]);
  });

  it('refuses a link with another scheme inline', async () => {
    await openItem();

    await addLink('javascript:alert(1)');

    expect(screen.getByRole('alert')).toHaveTextContent('Only web links (http or https) can be added.');
  });

  it('reports a link that the phone refuses to open', async () => {
    const { services } = await openItem({ links: ['https://example.com/menu'] });
    services.links.openWebPage.mockRejectedValue(new Error('No matching browser activity'));

    await pressByRole('link', 'example.com/menu');

    expect(await screen.findByText('That link couldn’t be opened.')).toBeOnTheScreen();
  });

  it('opens a link in the in-app browser', async () => {
    const { services } = await openItem({ links: ['https://example.com/menu'] });

    await pressByRole('link', 'example.com/menu');

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/menu');
  });
});

describe('photos', () => {
  it('uploads a picked photo and stores its ID on the item', async () => {
    const { server, expectStoredItems } = await openItem();

    await addPhoto();
    await waitFor(() => expect(server.database.photos).toHaveLength(1));
    await pressButton('Save');

    await expectStoredItems([{ photoIds: [server.database.photos[0].id] }]);
  });

  it('removes the photo that the viewer shows', async () => {
    const { expectStoredItems } = await openItem({ photoIds: ['first', 'second'] });

    await pressButton('Photo 2 of 2');
    await pressButton('Remove photo');
    await pressButton('Save');

    await expectStoredItems([{ photoIds: ['first'] }]);
  });

  it('shows a 413 as a size error beside the photos', async () => {
    const { server } = await openItem();
    server.failNextRequest({ method: 'post', path: /photos$/ }, 'photo_too_large');

    await addPhoto();

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1, not uploaded' })).toBeOnTheScreen();
    expect(screen.getAllByRole('alert')[0]).toHaveTextContent('This photo is too large. The limit is 15 MB.');
  });

  it.each([
    ['Take a photo', 'takePhoto', 'Allow camera access'],
    ['Choose from library', 'pickFromLibrary', 'Allow photo access'],
  ])(
    'acceptance check 12: "%s" without permission explains and links to Settings',
    async (label, methodName, title) => {
      const { services } = await openItem();
      services.photoPicker[methodName].mockResolvedValue({ status: 'denied' });

      await addPhoto(label);
      expect(await screen.findByText(title)).toBeOnTheScreen();
      await pressByRole('link', 'Open Settings');

      expect(services.links.openSystemSettings).toHaveBeenCalled();
    },
  );

  it('reports a picker that throws', async () => {
    const { services } = await openItem();
    services.photoPicker.pickFromLibrary.mockRejectedValue(new Error('Cannot decode the image'));

    await addPhoto();

    expect(await screen.findByText('That photo couldn’t be opened. Try another one.')).toBeOnTheScreen();
  });

  it('restores the input and the photo after the process ends behind the camera', async () => {
    const { services, restartApp } = await openItem();
    services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    services.photoPicker.recoverPendingPhotos.mockResolvedValue([PICKED_PHOTO]);
    await typeText('Notes', 'Ticket stub');
    await addPhoto('Take a photo');

    await restartApp();

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Ticket stub');
  });
});
