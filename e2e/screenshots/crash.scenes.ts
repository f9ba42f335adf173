import { buildItem } from '../../test/factories';
import { fetchSnapshot, seedTrip } from '../support/account';
import { openTrip } from '../support/app';
import { defineScene } from './defineScene';

defineScene('crash', async ({ page, account }) => {
  const tripId = await seedTrip(account);
  // React cannot render an object as text.
  const json = { ...(await fetchSnapshot(account, tripId)), items: [buildItem({ title: {} as string })] };
  await page.route(`**/trips/${tripId}`, (route) => route.fulfill({ json }));
  // The crash reporter's stand-in calls this, which would fail the scene.
  await page.addInitScript(() => (window.reportError = () => {}));
  await openTrip(page, account);
  await page.getByText('We hit a bump').waitFor();
});
