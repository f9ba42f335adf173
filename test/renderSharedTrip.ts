import { screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildMember, buildSnapshot, buildTrip, OTHER_USER_ID, TRIP_ID } from './factories';
import { pressButton, renderTrip, typeText } from './renderApp';

type TestApp = Awaited<ReturnType<typeof renderTrip>>;

export const museum = buildItem({ title: 'Museum', costMinor: 1200 });

/** Opens an AI-created trip of Mia and Jonas whose only item is `museum`. */
export async function renderSharedTrip() {
  const snapshot = buildSnapshot({
    trip: buildTrip({ createdByAi: true }),
    members: [buildMember(), buildMember({ userId: OTHER_USER_ID, role: 'member', displayName: 'Jonas' })],
    items: [museum],
  });

  const app = await renderTrip(snapshot);
  await screen.findByText('Museum');
  return app;
}

/** Changes the title of `museum` to "Gallery", and leaves the app offline. */
export async function renameMuseumOffline(app: TestApp) {
  await app.setOffline(true);
  await pressButton(/^Museum/);
  await typeText('Title', 'Gallery');
  await pressButton('Save');
}

/** Overwrites the title "Palace", which Jonas saved meanwhile, with "Gallery". */
export async function createTitleConflict(app: TestApp) {
  await renameMuseumOffline(app);
  app.server.updateRecord('items', museum.id, { title: 'Palace' });
  await app.setOffline(false);
}

export function expectServerTitle(app: TestApp, title: string) {
  return waitFor(() => expect(app.server.getSnapshot(TRIP_ID).items).toMatchObject([{ title }]));
}
