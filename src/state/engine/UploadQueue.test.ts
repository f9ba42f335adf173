import { randomUUID } from 'node:crypto';

import { buildCreateChange, getRecordFields } from '@/domain/changes/buildChanges';

import { HttpError } from '../../../test/apiServer/HttpError';
import { buildItem, buildTrip, TRIP_ID } from '../../../test/factories';
import { PICKED_PHOTO } from '../../../test/fakes/photos';
import { advanceTime, startEngine } from '../../../test/startEngine';

const museum = buildItem();
let phone: Awaited<ReturnType<typeof startEngine>>;

beforeEach(async () => {
  phone = await startEngine({ items: [museum] });
});

async function addPhoto(tripId = TRIP_ID) {
  const photoId = await phone.engine.uploads.addPhoto(tripId, PICKED_PHOTO.uri);
  await advanceTime();
  return photoId;
}

it('uploads a photo that was added offline before a restart', async () => {
  await phone.setOnline(false);
  const photoId = await addPhoto();
  await phone.restart();

  await phone.setOnline(true);

  expect(phone.server.database.photos).toMatchObject([{ id: photoId }]);
});

it('uploads the photo of a new trip after the trip is created', async () => {
  const tripId = randomUUID();
  phone.server.failNextRequest({ method: 'POST', path: '/trips' }, 'rate_limited');
  await phone.applyEdit([buildCreateChange('trips', tripId, getRecordFields<'trips'>(buildTrip()))], tripId);

  await addPhoto(tripId);
  await advanceTime(1000);

  expect(phone.server.database.photos).toMatchObject([{ tripId }]);
});

it('deletes the file of an uploaded photo that no item names, at the next start', async () => {
  await addPhoto();

  await phone.restart();

  expect(await phone.services.photoFiles.listFileNames()).toEqual([]);
});

it('gives up an upload whose file is missing', async () => {
  await phone.setOnline(false);
  await addPhoto();
  await phone.services.photoFiles.deleteAllFiles();

  await phone.setOnline(true);

  expect(phone.engine.uploads.uploads).toMatchObject([{ errorCode: 'photo_file_missing' }]);
});

it('gives up an upload that a proxy has blocked five times', async () => {
  phone.server.failRequests({ path: /photos$/ }, 'html_403');
  await addPhoto();

  await advanceTime(1000 + 2000 + 4000 + 8000);

  expect(phone.engine.uploads.uploads).toMatchObject([{ errorCode: 'request_blocked' }]);
});

it.each([
  [429, 'rate_limited'],
  [503, 'too_many_uploads'],
] as const)('uploads a photo after three minutes of %i %s', async (status, code) => {
  const endFault = phone.server.failRequests({ path: /photos$/ }, new HttpError(status, code));
  const photoId = await addPhoto();
  await advanceTime(180_000);

  endFault();
  await advanceTime(30_000);

  expect(phone.server.database.photos).toMatchObject([{ id: photoId }]);
});

describe('after a 413', () => {
  let photoId: string;

  beforeEach(async () => {
    phone.server.failNextRequest({ path: /photos$/ }, 'payload_too_large');
    photoId = await addPhoto();
  });

  it('reports the size error', () => {
    expect(phone.events).toEqual([{ type: 'uploadRejected', errorCode: 'photo_too_large' }]);
  });

  it('continues with the next photo', async () => {
    const nextPhotoId = await addPhoto();

    expect(phone.server.database.photos).toMatchObject([{ id: nextPhotoId }]);
  });

  it('keeps the file for a retry after a restart', async () => {
    await phone.restart();

    phone.engine.uploads.retryUpload(photoId);
    await advanceTime();

    expect(phone.server.database.photos).toMatchObject([{ id: photoId }]);
  });

  it('removes a discarded photo from its item', async () => {
    await phone.updateItem(museum.id, { photoIds: [photoId] });

    phone.engine.reviews.discardUpload({ tripId: TRIP_ID, photoId });
    await advanceTime();

    expect(phone.getServerItems()).toMatchObject([{ photoIds: [] }]);
  });
});
