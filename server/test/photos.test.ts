import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createItem, createRecord, createTrip, deleteRecord, getSnapshot } from './support/factories.js';
import { createImage, createJpegWithDeclaredSize, createPhoto, uploadPhoto } from './support/photos.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();

async function createUserWithTrip() {
  const user = await server.createUser();
  return { user, trip: await createTrip(user) };
}

describe('POST /trips/:tripId/photos', async () => {
  const jpeg = await createImage(1600, 1200).jpeg().toBuffer();
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  it('stores 4032×3024 with EXIF orientation 6 and GPS as an upright 1536×2048 JPEG without metadata', async () => {
    const { user, trip } = await createUserWithTrip();
    const file = await createImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 41/1' } })
      .jpeg()
      .toBuffer();

    const { body: photo } = await uploadPhoto(user, trip.id, { file });

    const { body: content } = await user.get(`/trips/${trip.id}/photos/${photo.id}`);
    const { format, width, height, exif } = await sharp(content).metadata();
    expect({ format, width, height, exif }).toEqual({
      format: 'jpeg',
      width: 1536,
      height: 2048,
      exif: undefined,
    });
  });

  it.each(['png', 'webp'] as const)('accepts the format %s', async (format) => {
    const { user, trip } = await createUserWithTrip();
    const file = await createImage().toFormat(format).toBuffer();

    expect((await uploadPhoto(user, trip.id, { file })).status).toBe(201);
  });

  it('does not enlarge a small image', async () => {
    const { user, trip } = await createUserWithTrip();

    const { body } = await uploadPhoto(user, trip.id, { file: await createImage(40, 30).png().toBuffer() });

    expect(body).toEqual({
      id: expect.any(String),
      tripId: trip.id,
      authorId: user.id,
      width: 40,
      height: 30,
    });
  });

  it('returns the stored photo for a repeated ID', async () => {
    const { user, trip } = await createUserWithTrip();
    const photo = await createPhoto(user, trip.id);

    expect((await uploadPhoto(user, trip.id, { id: photo.id, file: jpeg })).body).toEqual(photo);
  });

  it('refuses the ID of another trip’s photo and keeps only that trip’s files', async () => {
    const other = await createUserWithTrip();
    const { id } = await createPhoto(other.user, other.trip.id);
    const { user, trip } = await createUserWithTrip();

    const { body } = await uploadPhoto(user, trip.id, { id });
    await server.runJobs();

    expect(body.code).toBe('id_in_use');
    expect([trip.id, other.trip.id].map(server.photoStorage.countFiles)).toEqual([0, 2]);
  });

  it('answers 413 above 15 MB', async () => {
    const { user, trip } = await createUserWithTrip();

    const response = await uploadPhoto(user, trip.id, { file: Buffer.alloc(15 * 1024 * 1024 + 1) });

    expect(response).toMatchObject({ status: 413, body: { code: 'photo_too_large' } });
  });

  it('refuses a header that declares more than 100 megapixels', async () => {
    const { user, trip } = await createUserWithTrip();
    const file = await createJpegWithDeclaredSize(10_000, 10_001);

    expect(await uploadPhoto(user, trip.id, { file })).toMatchObject({
      status: 422,
      body: { code: 'too_many_pixels' },
    });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', jpeg.subarray(0, jpeg.length / 2)],
    ['an SVG', svg],
    ['a TIFF', await createImage().tiff().toBuffer()],
  ])('refuses %s and stores nothing', async (_title, file) => {
    const { user, trip } = await createUserWithTrip();

    expect(await uploadPhoto(user, trip.id, { file })).toMatchObject({
      status: 422,
      body: { code: 'invalid_photo' },
    });
    expect(server.photoStorage.countFiles(trip.id)).toBe(0);
  });

  it.each([
    ['JSON', 'application/json', JSON.stringify({ id: randomUUID(), file: 'text' })],
    ['a form without a boundary', 'multipart/form-data', 'text'],
    [
      'a truncated form',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc',
    ],
  ])('answers 400 for %s', async (_title, contentType, payload) => {
    const { user, trip } = await createUserWithTrip();

    const response = await user.post(`/trips/${trip.id}/photos`, payload, { 'content-type': contentType });

    expect(response.status).toBe(400);
  });

  it('removes the partial upload if storage fails', async () => {
    const { user, trip } = await createUserWithTrip();
    vi.spyOn(server.photoStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await uploadPhoto(user, trip.id);
    await server.runJobs();

    expect(server.photoStorage.countFiles(trip.id)).toBe(0);
  });

  it('keeps the files of a retry that overlaps the clean-up of a failed upload', async () => {
    const { user, trip } = await createUserWithTrip();
    const id = randomUUID();
    await server.runJobs();
    vi.spyOn(server.photoStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await uploadPhoto(user, trip.id, { id });
    vi.spyOn(server.photoStorage, 'deleteFiles').mockImplementationOnce(async (keys) => {
      await uploadPhoto(user, trip.id, { id });
      await server.photoStorage.deleteFiles(keys);
    });

    await server.runJobs();

    expect((await user.get(`/trips/${trip.id}/photos/${id}`)).status).toBe(200);
  });

  it('sets Trip-Revision, also for a repeated upload', async () => {
    const { user, trip } = await createUserWithTrip();
    const id = randomUUID();

    const responses = [await uploadPhoto(user, trip.id, { id }), await uploadPhoto(user, trip.id, { id })];

    expect(responses.map(({ headers }) => headers['trip-revision'])).toEqual(['2', '2']);
  });

  it('never parses an SVG', async () => {
    await expect(sharp(svg).metadata()).rejects.toThrow('unsupported image format');
  });
});

describe('GET /trips/:tripId/photos/:photoId', () => {
  it('returns a thumbnail with a long edge of 640 px', async () => {
    const { user, trip } = await createUserWithTrip();
    const { body: photo } = await uploadPhoto(user, trip.id, {
      file: await createImage(1600, 1200).jpeg().toBuffer(),
    });

    const { body } = await user.get(`/trips/${trip.id}/photos/${photo.id}?size=thumbnail`);

    expect(await sharp(body).metadata()).toMatchObject({ width: 640, height: 480 });
  });

  it('does not serve a photo through another trip', async () => {
    const other = await createUserWithTrip();
    const photo = await createPhoto(other.user, other.trip.id);
    const { user, trip } = await createUserWithTrip();

    expect((await user.get(`/trips/${trip.id}/photos/${photo.id}`)).status).toBe(404);
  });
});

describe('photo deletion', () => {
  async function createAlbumPhoto() {
    const { user, trip } = await createUserWithTrip();
    const photo = await createPhoto(user, trip.id);
    // Otherwise the upload's own orphan check would delete the files.
    await server.runJobs();
    const entry = await createRecord(user, `/trips/${trip.id}/album-entries`, {
      type: 'photo',
      photoId: photo.id,
    });
    const deleteEntry = () => deleteRecord(user, 'album-entries', entry);
    return { user, trip, photo, deleteEntry };
  }

  it('deletes the files with their album entry', async () => {
    const { photo, deleteEntry } = await createAlbumPhoto();

    await deleteEntry();
    await server.runJobs();

    expect(server.photoStorage.countFiles(photo.id)).toBe(0);
  });

  it('keeps the files if an item also shows the photo', async () => {
    const { user, trip, photo, deleteEntry } = await createAlbumPhoto();
    await createItem(user, trip.id, { photoIds: [photo.id] });

    await deleteEntry();
    await server.runJobs();

    expect(server.photoStorage.countFiles(photo.id)).toBe(2);
  });

  it('clears a cover that showed the deleted photo', async () => {
    const { user, trip, photo, deleteEntry } = await createAlbumPhoto();
    await user.patch(`/trips/${trip.id}`, { coverPhotoId: photo.id, updatedAt: trip.updatedAt });

    await deleteEntry();

    expect((await getSnapshot(user, trip.id)).trip.coverPhotoId).toBeNull();
  });

  it('deletes the files with their trip', async () => {
    const { user, trip } = await createAlbumPhoto();

    await user.delete(`/trips/${trip.id}`);
    await server.runJobs();

    expect(server.photoStorage.countFiles(trip.id)).toBe(0);
  });
});
