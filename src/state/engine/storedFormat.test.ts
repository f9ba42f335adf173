// The fixture is what an installed app holds. If a test here fails, add a migration and leave the fixture.
import { buildItem } from '../../../test/factories';
import storedRows from '../../../test/fixtures/storageV1.json';
import { startEngine } from '../../../test/startEngine';

const museum = buildItem({ id: '00000000-0000-4000-8000-000000000010', notes: 'Book ahead' });
let phone: Awaited<ReturnType<typeof startEngine>>;

beforeEach(async () => {
  phone = await startEngine({ items: [museum] });
  await phone.setOnline(false);
  const { values } = phone.services.keyValueStore;
  values.clear();
  for (const [key, row] of Object.entries(storedRows)) values.set(key, JSON.stringify(row));
  await phone.restart();
});

it('shows a version 1 trip with its pending edit', () => {
  expect(phone.getView()?.items).toMatchObject([{ title: 'Gallery', notes: 'Book ahead' }]);
});

it('sends a version 1 edit', async () => {
  await phone.setOnline(true);

  expect(phone.getServerItems()).toMatchObject([{ title: 'Gallery' }]);
});

it('lists a version 1 review entry', () => {
  expect(phone.getReviews()).toMatchObject([
    { reason: 'replaced', changes: [{ fields: { notes: 'Closed on Mondays' } }] },
  ]);
});

it('reads version 1 uploads', () => {
  expect(phone.engine.uploads.uploads).toMatchObject([{ tripId: museum.tripId }]);
});

it('reads version 1 preferences', () => {
  expect(phone.engine.preferences.store.getState().appearance).toBe('dark');
});
