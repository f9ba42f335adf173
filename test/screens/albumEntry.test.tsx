import { act, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../apiServer/HttpError';
import { buildAlbumEntry, buildComment, OTHER_USER_ID } from '../factories';
import {
  buildPhotoNotification,
  ENTRIES_REQUEST,
  findButton,
  renderAlbum,
  type AlbumSeed,
} from '../renderAlbum';
import { pressButton, pressButtons, typeText } from '../renderApp';

it('returns to the album after deleting the open note', async () => {
  const { server } = await renderAlbum({ entries: [buildAlbumEntry({ text: 'Typo' })] });

  await pressButtons(/^Note by/, 'More actions', 'Delete note', 'Delete');

  expect(await screen.findByText('No memories yet')).toBeVisible();
  await waitFor(() => expect(server.database.albumEntries).toEqual([]));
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

  it('names the limit of a full entry before anything is sent', async () => {
    await openNote({ comments: Array.from({ length: 2_000 }, () => buildComment({ entryId: note.id })) });

    expect(await screen.findByText('A photo, place or note can have up to 2,000 comments.')).toBeVisible();
  });

  it('names the limit when the server refuses a comment on a full entry', async () => {
    const { server } = await openNote();
    server.failNextRequest(
      { method: 'post', path: /comments$/ },
      new HttpError(422, 'too_many_entry_comments'),
    );

    await typeText('Comment', 'Agreed');
    await pressButtons('Send comment', 'Review');

    expect(await screen.findByText('A photo, place or note can have up to 2,000 comments.')).toBeVisible();
  });

  it('asks before discarding an unsent comment', async () => {
    await openNote();
    await typeText('Comment', 'Half a thou');

    await pressButton('Back');

    expect(await findButton('Discard')).toBeOnTheScreen();
  });

  it('lets the owner delete another member’s comment', async () => {
    const { server } = await openNote({ comments: [otherComment] });

    await pressButtons('Actions for the comment by Jonas', 'Delete comment');

    await waitFor(() => expect(server.database.comments).toEqual([]));
  });

  it('lets a member delete only their own comment', async () => {
    await openNote({ trip: { ownerId: OTHER_USER_ID }, comments: [ownComment, otherComment] });

    expect(await findButton('Actions for the comment by Mia')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Actions for the comment by Jonas' })).toBeNull();
  });
});

describe('a photo that a push names and the stored album lacks', () => {
  const photo = buildAlbumEntry({ type: 'photo', authorId: OTHER_USER_ID, text: 'Sunrise' });

  async function renderEmptyAlbum() {
    const app = await renderAlbum();
    await screen.findByText('No memories yet');
    return app;
  }

  it('opens after a refetch', async () => {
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
