import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { fetchSnapshot, seedTrip, type Account } from './support/account';
import { openApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { addLibraryPhotos, getTextbox, selectChoice, selectPlace, selectTime } from './support/forms';
import { pinchOutElement, swipeElement } from './support/touch';

async function openNewItem(page: Page, account: Account) {
  const trip = { title: 'Japan', startDate: '2027-03-20', endDate: '2027-03-20', timeZone: 'Asia/Tokyo' };
  const tripId = await seedTrip(account, { trip });
  await openApp(page, account, { isCameraDenied: true });
  await page.getByText('Japan').tap();
  await tapButton(page, 'Add plan');
  return tripId;
}

function pollItems(account: Account, tripId: string) {
  return expect.poll(async () => (await fetchSnapshot(account, tripId)).items);
}

async function createPhotoFile(background: string) {
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { name: `${background}.jpg`, mimeType: 'image/jpeg', buffer };
}

test('an overnight flight is stored with every field', async ({ page, account }) => {
  const tripId = await openNewItem(page, account);

  await page.getByRole('radio', { name: 'Transport' }).tap();
  await getTextbox(page, 'Title').fill('Flight to Tokyo');
  await selectPlace(page, 'Place', 'FRA', /^Frankfurt.*FRA/);
  await selectTime(page, 'Start time', '11:00');
  await selectChoice(page, 'End zone', 'Tokyo');
  await selectTime(page, 'End time', '10:30');
  await getTextbox(page, 'Cost').fill('1.150,32 €');
  await getTextbox(page, 'Reservation code').fill('QX7L2P');
  await getTextbox(page, 'Notes').fill('Seats 41 A–C');
  await tapButton(page, 'Add a link');
  await getTextbox(page, 'Web address').fill('example.com/check-in');
  await tapButton(page, 'Add');
  await tapButton(page, 'Save');

  await expect(page.getByText('11:00 CET – 10:30 JST +1').first()).toBeVisible();
  await pollItems(account, tripId).toMatchObject([
    {
      kind: 'transport',
      title: 'Flight to Tokyo',
      startAt: '2027-03-20T10:00:00.000Z',
      endAt: '2027-03-21T01:30:00.000Z',
      placeName: expect.stringContaining('Frankfurt'),
      costMinor: 115032,
      reservationCode: 'QX7L2P',
      notes: 'Seats 41 A–C',
      links: ['https://example.com/check-in'],
    },
  ]);
});

test('a photo from the library is uploaded and stored on the item', async ({ page, account }) => {
  const tripId = await openNewItem(page, account);
  await getTextbox(page, 'Title').fill('Tickets');
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/photos') && response.status() === 201,
  );

  await addLibraryPhotos(page, await createPhotoFile('red'));
  await tapButton(page, 'Save');

  const photo = await (await upload).json();
  await pollItems(account, tripId).toMatchObject([{ photoIds: [photo.id] }]);
});

test('a swipe in the viewer shows the next photo', async ({ page, account }) => {
  await openNewItem(page, account);
  await addLibraryPhotos(page, [await createPhotoFile('red'), await createPhotoFile('blue')]);
  await tapButton(page, 'Photo 1 of 2');

  await swipeElement(page.getByRole('dialog', { name: 'Photos' }), { offsetX: -300 });

  await expect(page.getByText('Photo 2 of 2')).toBeVisible();
});

test('a pinch in the viewer enlarges the photo', async ({ page, account }) => {
  await openNewItem(page, account);
  await addLibraryPhotos(page, await createPhotoFile('red'));
  await tapButton(page, 'Photo 1 of 1');
  const image = page.getByRole('dialog', { name: 'Photos' }).locator('img');

  await pinchOutElement(image);

  await expect
    .poll(async () => (await image.boundingBox())?.width)
    .toBeGreaterThan(1.5 * page.viewportSize()!.width);
});

test('acceptance check 12: a denied camera shows an explanation with a Settings link', async ({
  page,
  account,
}) => {
  await openNewItem(page, account);

  await tapButton(page, 'Add photo');
  await tapButton(page, 'Take a photo');

  await expect(page.getByText(/needs the camera only to take photos/)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
});
