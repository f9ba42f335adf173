import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildAlbumEntry, buildPhrase, buildSnapshot, buildTodo, TRIP_ID } from '../factories';
import { buildPlanSnapshot } from '../planFactories';
import { createTestApp, openTrip, pressButton, pressByRole, typeText } from '../renderApp';

const MUSEUM = {
  title: 'Museum',
  placeName: 'Museumsinsel',
  notes: 'Closed on Mondays',
  photoIds: ['ticket'],
};
const STEAK = { title: 'Café Grün', links: ['https://example.com/menu'] };
const PLAN = [
  MUSEUM,
  {
    label: 'Dinner',
    options: [
      { name: 'Ramen', isChosen: true },
      { name: 'Steak', items: [STEAK] },
    ],
  },
];

async function openCollection({ startApp }: Awaited<ReturnType<typeof createTestApp>>) {
  await startApp();
  await openTrip('Berlin in spring');
  await pressByRole('tab', 'Collection');
}

async function renderCollection(snapshot = buildPlanSnapshot(PLAN)) {
  const app = await createTestApp({ trips: [snapshot] });
  await openCollection(app);
  return { ...app, getStoredTodos: () => app.server.getSnapshot(TRIP_ID).todos };
}

function listTabLabels() {
  return screen.getAllByRole('tab', { name: /^[\w-]+ [\d,]+$/ }).map((tab) => tab.props.accessibilityLabel);
}

describe('the tabs', () => {
  it('count the entries of items, the album, to-dos and phrases', async () => {
    const snapshot = buildPlanSnapshot(PLAN, { todos: [buildTodo()], phrases: [buildPhrase()] });
    const app = await createTestApp({ trips: [snapshot] });
    app.server.seedRecords('albumEntries', [
      buildAlbumEntry({ type: 'photo' }),
      buildAlbumEntry({ text: 'Wow' }),
    ]);
    app.server.seedRecords('phrases', [buildPhrase({ tripId: null })]);

    await openCollection(app);

    await waitFor(() =>
      expect(listTabLabels()).toEqual([
        'To-dos 1',
        'Links 1',
        'Places 1',
        'Notes 2',
        'Images 2',
        'Phrases 2',
      ]),
    );
  });

  it('count only the matches of a search', async () => {
    await renderCollection();

    await typeText('Search this trip', 'CAFE grun');

    expect(listTabLabels()).toEqual(['To-dos 0', 'Links 1', 'Places 0', 'Notes 0', 'Images 0', 'Phrases 0']);
  });

  it('lead from a tab without matches to one that has some', async () => {
    await renderCollection();

    await typeText('Search this trip', 'monday');
    await pressButton('Notes');

    expect(await screen.findByText('Closed on Mondays')).toBeVisible();
  });

  it('mount a bounded number of 2,000 images', async () => {
    const app = await createTestApp({ trips: [buildSnapshot()] });
    const photoEntries = range(2000).map(() => buildAlbumEntry({ type: 'photo', text: 'Sunset' }));
    app.server.seedRecords('albumEntries', photoEntries);
    await openCollection(app);

    await pressByRole('tab', 'Images 2,000');

    expect((await screen.findAllByText('Sunset')).length).toBeLessThan(50);
  });

  it('do not claim to be empty if the album fails to load', async () => {
    const app = await createTestApp({ trips: [buildSnapshot()] });
    app.server.failRequests({ path: /album-entries/ }, 'rate_limited');
    await openCollection(app);

    await pressByRole('tab', /^Notes/);

    expect(await screen.findByText(/The album didn’t load/)).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).not.toBeOnTheScreen();
  });

  it('offer Retry if the album fails to load', async () => {
    const app = await createTestApp({ trips: [buildPlanSnapshot(PLAN)] });
    app.server.seedRecords('albumEntries', [buildAlbumEntry({ text: 'Worth the queue' })]);
    const endFault = app.server.failRequests({ path: /album-entries/ }, 'rate_limited');
    await openCollection(app);
    await pressByRole('tab', 'Notes 1');

    endFault();
    await pressButton('Retry');

    expect(await screen.findByText('Worth the queue')).toBeVisible();
  });
});

describe('an entry', () => {
  it('is marked if its option is not chosen', async () => {
    await renderCollection();

    await pressByRole('tab', 'Links 1');

    expect(await screen.findByRole('button', { name: 'example.com/menu' })).toHaveTextContent(/Not chosen/);
  });

  it('brings its option into view on the timeline', async () => {
    await renderCollection();

    await pressByRole('tab', 'Links 1');
    await pressButton('example.com/menu');

    expect(await screen.findByRole('adjustable', { value: { now: 2 } })).toBeVisible();
  });

  it('opens its album entry', async () => {
    const app = await createTestApp({ trips: [buildSnapshot()] });
    app.server.seedRecords('albumEntries', [buildAlbumEntry({ text: 'Worth the queue' })]);
    await openCollection(app);

    await pressByRole('tab', 'Notes 1');
    await pressButton('Worth the queue');

    expect(await screen.findByText('Worth the queue')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Notes 1' })).toBeNull();
  });

  it('opens its link in the browser', async () => {
    const { services } = await renderCollection();

    await pressByRole('tab', 'Links 1');
    await pressByRole('link', 'Open example.com/menu');

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/menu');
  });

  it.each([
    ['its coordinates', { lat: 52.5169, lon: 13.4019 }, '52.51690,13.40190'],
    ['its name if it has no coordinates', {}, 'Museumsinsel'],
  ])('opens its place in the maps app by %s', async (_description, coordinates, expectedQuery) => {
    const { services } = await renderCollection(buildPlanSnapshot([{ ...MUSEUM, ...coordinates }]));

    await pressByRole('tab', 'Places 1');
    await pressByRole('link', 'Open Museumsinsel in Maps');

    expect(services.links.openExternalUrl).toHaveBeenCalledWith(expect.stringContaining(expectedQuery));
  });
});

describe('a to-do', () => {
  it('is added with a link to an item', async () => {
    const snapshot = buildPlanSnapshot([MUSEUM]);
    const { getStoredTodos } = await renderCollection(snapshot);

    await pressButton('Add a to-do');
    await typeText('What needs doing?', ' Buy tickets ');
    await pressButton('For a plan');
    await pressByRole('radio', 'Museum');
    await pressButton('Add');

    await waitFor(() =>
      expect(getStoredTodos()).toMatchObject([{ text: 'Buy tickets', itemId: snapshot.items[0].id }]),
    );
  });

  it('is refused without text', async () => {
    await renderCollection(buildSnapshot());

    await pressButton('Add a to-do');
    await pressButton('Add');

    expect(await screen.findByText('Write what needs doing.')).toBeVisible();
  });

  it('is renamed and unlinked', async () => {
    const snapshot = buildPlanSnapshot([MUSEUM]);
    snapshot.todos = [buildTodo({ itemId: snapshot.items[0].id })];
    const { getStoredTodos } = await renderCollection(snapshot);

    await pressButton('Edit Get cash');
    await typeText('What needs doing?', 'Get coins');
    await pressButton('For a plan, Day 1 · Museum');
    await pressByRole('radio', 'No plan');
    await pressButton('Save');

    await waitFor(() => expect(getStoredTodos()).toMatchObject([{ text: 'Get coins', itemId: null }]));
  });

  it('advances the progress when it is ticked', async () => {
    await renderCollection(buildSnapshot({ todos: [buildTodo(), buildTodo({ text: 'Pack' })] }));

    await pressByRole('checkbox', 'Get cash');

    expect(await screen.findByText('1 of 2 done')).toBeVisible();
  });

  it('is restored by Undo after a delete', async () => {
    const { getStoredTodos } = await renderCollection(buildSnapshot({ todos: [buildTodo()] }));
    await pressButton('Edit Get cash');
    await pressButton('Delete to-do');
    await waitFor(() => expect(getStoredTodos()).toEqual([]));

    await pressButton('Undo');

    await waitFor(() => expect(getStoredTodos()).toMatchObject([{ text: 'Get cash' }]));
  });

  it('is ticked offline and synced on reconnect', async () => {
    const { getStoredTodos, setOffline } = await renderCollection(buildSnapshot({ todos: [buildTodo()] }));
    await setOffline(true);
    await pressByRole('checkbox', 'Get cash');
    await screen.findByText('Waiting to sync');

    await setOffline(false);

    await waitFor(() => expect(getStoredTodos()).toMatchObject([{ done: true }]));
  });
});
