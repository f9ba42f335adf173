import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Item } from '@/api/types';
import type { DeviceServices } from '@/services/types';

import { buildItem, buildSnapshot, buildTrip } from './factories';
import { createTestApp, openTrip } from './renderApp';

/** Opens the editor of an item titled "Museum", which is on the only day of its trip. */
export async function renderItemEditor(
  overrides: Partial<Item> = {},
  locale: Partial<DeviceServices['locale']> = {},
) {
  const item = buildItem(overrides);
  const trip = buildTrip({ startDate: item.day, endDate: item.day });
  const app = await createTestApp({ trips: [buildSnapshot({ trip, items: [item] })] });
  Object.assign(app.services.locale, locale);
  await app.startApp();
  await openTrip(trip.title);
  const row = await screen.findByText('Museum');
  await act(async () => void fireEvent.press(row));

  const expectStoredItems = (expectedItems: Partial<Item>[]) =>
    waitFor(() => expect(app.server.database.items).toMatchObject(expectedItems));
  return { ...app, item, expectStoredItems };
}
