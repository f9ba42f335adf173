import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import type { AlbumEntry, Comment, Trip } from '@/api/types';

import {
  buildAlbumEntry,
  buildComment,
  buildMember,
  buildNotification,
  buildSnapshot,
  buildTrip,
  OTHER_USER_ID,
  TRIP_ID,
} from '../factories';
import { PICKED_PHOTO } from '../fakes/photos';
import { openField, searchPlace } from '../formActions';
import { createTestApp, openTrip, pressButton, pressButtons, pressByRole, typeText } from '../renderApp';

const ENTRIES_REQUEST = { method: 'get', path: /album-entries$/ };
const UPLOAD_REQUEST = { method: 'post', path: /photos$/ };

interface AlbumSeed {
  trip?: Partial<Trip>;
  entries?: AlbumEntry[];
  comments?: Comment[];
}

/** The signed-in user is Mia, who owns the trip unless `trip` says otherwise. The other member is Jonas. */
async function createAlbumApp({ trip, entries = [], comments = [] }: AlbumSeed = {}) {
  const members = [
    buildMember(),
    buildMember({ userId: OTHER_USER_ID, displayName: 'Jonas', role: 'member' }),
  ];
  const app = await createTestApp({ trips: [buildSnapshot({ trip: buildTrip(trip), members })] });
  app.server.seedRecords('albumEntries', entries);
  app.server.seedRecords('comments', comments);
  return app;
}

async function openAlbum() {
  await openTrip('Berlin in spring');
  await pressByRole('tab', 'Album');
}

async function renderAlbum(seed?: AlbumSeed) {
  const app = await createAlbumApp(seed);
  await app.startApp();
  await openAlbum();
  return app;
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

function listImageUris() {
  return screen.UNSAFE_getAllByType(Image).map((image) => image.props.source.uri);
}

function buildPhotoNotification(entry: AlbumEntry) {
  return buildNotification({
    type: 'photo_added',
    targetType: 'albumEntry',
    targetId: entry.id,
    text: 'Jonas added a photo',
  });
}

describe('the grid', () => {
  it('mounts a bounded number of thumbnails for 2,000 photos', async () => {
    await renderAlbum({ entries: Array.from({ length: 2000 }, () => buildAlbumEntry({ type: 'photo' })) });

    const tiles = await screen.findAllByRole('button', { name: 'Photo by Mia' });

    expect(tiles.length).toBeLessThanOrEqual(60);
    expect(listImageUris()).toEqual(tiles.map(() => expect.stringContaining('thumbnail')));
  });

  it('credits an author who has left as a former member', async () => {
    await renderAlbum({ entries: [buildAlbumEntry({ text: 'Bye', authorId: 'departed-user' })] });

    expect(await findButton('Note by Former member, Bye')).toBeVisible();
  });

  it('loads on Retry after a failure', async () => {
    const { server, startApp } = await createAlbumApp();
    const endFault = server.failRequests(ENTRIES_REQUEST, 'internal_error');
    await startApp();
    await openAlbum();
    await screen.findByText('That didn’t load');

    endFault();
    await pressButton('Retry');

    expect(await screen.findByText('No memories yet')).toBeVisible();
  });

  it('shows stored thumbnails and comment counts after an offline restart', async () => {
    const entry = buildAlbumEntry({ type: 'photo' });
    const app = await renderAlbum({ entries: [entry], comments: [buildComment({ entryId: entry.id })] });
    await waitFor(() => expect(app.services.photoFiles.downloadedUrls).toHaveLength(1));

    await app.setOffline(true);
    await app.restartApp();
    await openAlbum();

    expect(await findButton('Photo by Mia, 1 comment')).toBeVisible();
    expect(listImageUris()).toEqual([`file:///photos/${TRIP_ID}_${entry.photoId}_thumbnail.jpg`]);
  });
});

describe('adding entries', () => {
  it('puts each library photo under the day on which it was taken', async () => {
    const { server, services } = await renderAlbum();
    const photos = ['2027-04-06', '2027-03-22', null].map((takenDate) => ({ ...PICKED_PHOTO, takenDate }));
    services.photoPicker.pickFromLibrary.mockResolvedValue({ status: 'picked', photos });

    await pressButton('Add photos');

    expect(await screen.findByRole('heading', { name: 'Mar 22, 2027' })).toBeVisible();
    await waitFor(() =>
      expect(server.database.albumEntries.map(({ day }) => day)).toEqual(['2027-04-06', '2027-03-22', null]),
    );
  });

  it('shows the progress of an upload', async () => {
    const { server, services, startApp } = await createAlbumApp();
    services.api.adapter = (config) => {
      config.onUploadProgress?.({ progress: 0.64, loaded: 64, bytes: 64, lengthComputable: true });
      return server.adapter(config);
    };
    const deliverResponses = server.holdResponses(UPLOAD_REQUEST);
    await startApp();
    await openAlbum();

    await pressButton('Add photos');

    expect(await screen.findByText('64%')).toBeVisible();
    await act(async () => deliverResponses());
    expect(await findButton('Photo by Mia')).toBeVisible();
  });

  it('marks a photo that the server refused', async () => {
    const { server } = await renderAlbum();
    server.failNextRequest(UPLOAD_REQUEST, 'photo_too_large');

    await pressButton('Add photos');

    expect(await findButton('Photo by Mia, Upload failed')).toBeVisible();
  });

  it('counts a photo added offline as one waiting change', async () => {
    const { setOffline } = await renderAlbum();
    await setOffline(true);

    await pressButtons('Add to album', 'Take a photo');

    expect(await screen.findByText('Offline · 1 change waiting')).toBeVisible();
  });

  it('uploads a photo that was queued before a restart', async () => {
    const { server, setOffline, restartApp } = await renderAlbum();
    await setOffline(true);
    await pressButtons('Add to album', 'Take a photo');
    await findButton('Photo by Mia, Waiting to upload');

    await restartApp();
    await setOffline(false);

    await waitFor(() => expect(server.database.photos).toHaveLength(1));
    await waitFor(() =>
      expect(server.database.albumEntries).toMatchObject([{ photoId: server.database.photos[0]?.id }]),
    );
  });

  it('adds the photo after the process ends behind the camera', async () => {
    const { server, services, restartApp } = await renderAlbum();
    services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
    services.photoPicker.recoverPendingPhotos.mockResolvedValue([PICKED_PHOTO]);
    await pressButtons('Add to album', 'Take a photo');

    await restartApp();

    expect(await findButton('Photo by Mia')).toBeVisible();
    await waitFor(() => expect(server.database.albumEntries).toHaveLength(1));
  });

  it('acceptance check 12: a denied camera shows an explanation with a Settings link', async () => {
    const { services } = await renderAlbum();
    services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

    await pressButtons('Add to album', 'Take a photo');

    expect(await screen.findByText(/needs the camera only to take photos/)).toBeOnTheScreen();
    await pressByRole('link', 'Open Settings');
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('saves a place after photo access was denied', async () => {
    const { services } = await renderAlbum();
    services.photoPicker.pickFromLibrary.mockResolvedValue({ status: 'denied' });
    await pressButtons('Add photos', 'Not now');

    await pressButtons('Add to album', 'Save a place');
    await searchPlace('Place', 'Corner bakery');
    await pressButtons('Use “Corner bakery”', 'Save');

    expect(await findButton('Place by Mia, Corner bakery')).toBeVisible();
  });

  it('refuses a blank note', async () => {
    await renderAlbum();
    await pressButton('Write a note');

    await typeText('Note', '  ');
    await pressButton('Save');

    expect(await screen.findByText('Write something first.')).toBeVisible();
  });

  it('names the limit and disables adding at 10,000 entries', async () => {
    await renderAlbum({ entries: Array.from({ length: 10_000 }, () => buildAlbumEntry({ text: 'Hi' })) });
    await screen.findAllByText('Hi');

    await pressButton('Add to album');

    expect(screen.getByText('An album can hold up to 10,000 entries.')).toBeOnTheScreen();
    expect(await findButton('Write a note')).toBeDisabled();
  });
});

describe('editing an entry', () => {
  const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID });

  it('sends a caption for another member’s photo on reconnect', async () => {
    const { server, setOffline } = await renderAlbum({ entries: [photo] });
    await pressButton('Photo by Jonas');
    await setOffline(true);

    await pressButtons('More actions', 'Edit caption or day');
    await typeText('Caption', ' Sunrise ');
    await pressButton('Save');
    await findButton('Photo by Jonas, Sunrise, Waiting to sync');
    await setOffline(false);

    await waitFor(() => expect(server.database.albumEntries).toMatchObject([{ text: 'Sunrise' }]));
  });

  it('moves a photo to another day', async () => {
    await renderAlbum({ entries: [photo] });
    await pressButtons('Photo by Jonas', 'More actions', 'Edit caption or day');

    await openField('Day');
    await pressByRole('radio', 'Day 3 · Wed, Apr 7');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Day 3' })).toBeVisible();
  });

  it('uses a photo as the cover', async () => {
    const { server } = await renderAlbum({ entries: [photo] });

    await pressButtons('Photo by Jonas', 'More actions', 'Use as cover');

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).trip.coverPhotoId).toBe(photo.photoId));
  });

  it('restores the drawn cover', async () => {
    const { server } = await renderAlbum({ trip: { coverPhotoId: photo.photoId }, entries: [photo] });

    await pressButtons('Photo by Jonas, Cover', 'More actions', 'Use drawn cover');

    await waitFor(() => expect(server.getSnapshot(TRIP_ID).trip.coverPhotoId).toBeNull());
  });

  it('returns to the album after deleting the open note', async () => {
    const { server } = await renderAlbum({ entries: [buildAlbumEntry({ text: 'Typo' })] });

    await pressButtons(/^Note by/, 'More actions', 'Delete note', 'Delete');

    expect(await screen.findByText('No memories yet')).toBeVisible();
    await waitFor(() => expect(server.database.albumEntries).toEqual([]));
  });

  it('never uploads a photo that was deleted while queued', async () => {
    const { server, setOffline } = await renderAlbum();
    await setOffline(true);
    await pressButtons('Add to album', 'Take a photo');

    await pressButtons(/^Photo by/, 'More actions', 'Delete photo', 'Delete');
    await setOffline(false);
    await pressButton('Add photos');

    await findButton('Photo by Mia');
    expect(server.database.photos).toHaveLength(1);
  });
});

describe('comments', () => {
  const note = buildAlbumEntry({ text: 'Early train' });
  const ownComment = buildComment({ entryId: note.id });
  const otherComment = buildComment({ entryId: note.id, authorId: OTHER_USER_ID });

  async function openNote(seed?: AlbumSeed) {
    const app = await renderAlbum({ entries: [note], ...seed });
    await pressButton(/^Note by/);
    return app;
  }

  it('sends a comment written offline on reconnect', async () => {
    const { server, setOffline } = await openNote();
    await setOffline(true);

    await typeText('Comment', 'Agreed ');
    await pressButton('Send comment');
    await screen.findByText('Waiting to sync');
    await setOffline(false);

    await waitFor(() =>
      expect(server.database.comments).toMatchObject([{ entryId: note.id, text: 'Agreed' }]),
    );
  });

  it('refuses 501 characters', async () => {
    await openNote();

    await typeText('Comment', 'a'.repeat(501));

    expect(await screen.findByText('Use at most 500 characters (1 too many).')).toBeVisible();
    expect(await findButton('Send comment')).toBeDisabled();
  });

  it('asks before discarding an unsent comment', async () => {
    await openNote();
    await typeText('Comment', 'Half a thou');

    await pressButton('Back');

    expect(await findButton('Discard')).toBeOnTheScreen();
  });

  it('lets the owner delete another member’s comment', async () => {
    const { server } = await openNote({ comments: [otherComment] });

    await pressButtons('Delete comment by Jonas', 'Delete');

    await waitFor(() => expect(server.database.comments).toEqual([]));
  });

  it('lets a member delete only their own comment', async () => {
    await openNote({ trip: { ownerId: OTHER_USER_ID }, comments: [ownComment, otherComment] });

    expect(await findButton('Delete comment by Mia')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete comment by Jonas' })).toBeNull();
  });
});

describe('another member’s photo', () => {
  const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID, text: 'Sunrise' });

  async function renderEmptyAlbum() {
    const app = await renderAlbum();
    await screen.findByText('No memories yet');
    return app;
  }

  it('acceptance check 9: the owner sees it after a refresh and has a notification', async () => {
    const { server } = await renderAlbum({ entries: [buildAlbumEntry({ text: 'First' })] });
    await findButton(/^Note by/);
    server.createRecord('albumEntries', photo);
    server.database.notifications.push(buildPhotoNotification(photo));

    await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

    expect(await findButton('Photo by Jonas, Sunrise')).toBeVisible();
    await pressButtons('Back', /^Notifications/);
    expect(await findButton(/Jonas added a photo/)).toBeVisible();
  });

  it('opens from a push although the stored album lacks it', async () => {
    const { server, services } = await renderEmptyAlbum();
    server.createRecord('albumEntries', photo);
    const deliverResponses = server.holdResponses(ENTRIES_REQUEST);

    await act(async () => services.push.tapNotification(buildPhotoNotification(photo)));
    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await act(async () => deliverResponses());

    expect(await screen.findByText('Sunrise')).toBeVisible();
  });

  it('is reported as deleted if the server no longer has it', async () => {
    const { services } = await renderEmptyAlbum();

    await act(async () => services.push.tapNotification(buildPhotoNotification(photo)));

    expect(await screen.findByText('No longer in the album')).toBeVisible();
  });

  it('is not reported as deleted while offline', async () => {
    const { services, setOffline } = await renderEmptyAlbum();
    await setOffline(true);

    await act(async () => services.push.tapNotification(buildPhotoNotification(photo)));

    expect(await screen.findByText('You’re offline')).toBeVisible();
  });
});
