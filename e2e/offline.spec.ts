import type { Item } from '@/api/types';

import { buildItem } from '../test/factories';
import { fetchSnapshot, seedTrip, type Account } from './support/account';
import { openTrip, setDeviceOffline, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { createMember } from './support/sharing';
import { editItem, getSyncStatus } from './support/sync';

function seedMuseumTrip(account: Account) {
  return seedTrip(account, { items: [buildItem({ title: 'Museum', costMinor: 1200 })] });
}

async function fetchItem(account: Account, tripId: string): Promise<Item> {
  return (await fetchSnapshot(account, tripId)).items[0]!;
}

async function patchItem(account: Account, tripId: string, fields: Partial<Item>) {
  const { id, updatedAt } = await fetchItem(account, tripId);
  await account.api.patch(`/trips/${tripId}/items/${id}`, { ...fields, updatedAt });
}

test('acceptance check 10: an offline edit syncs on reconnect, and AI shows "Offline" meanwhile', async ({
  page,
  context,
  account,
}) => {
  const tripId = await seedMuseumTrip(account);
  await openTrip(page, account);
  await page.getByText('Museum', { exact: true }).waitFor();
  await context.setOffline(true);

  await editItem(page, 'Museum', { Title: 'Gallery' });
  await expect(getSyncStatus(page, 'Offline · 1 change waiting')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Draft with AI/, disabled: true })).toContainText('Offline');
  await context.setOffline(false);

  await expect.poll(() => fetchItem(account, tripId)).toMatchObject({ title: 'Gallery' });
  await expect(page.getByRole('button', { name: 'Draft with AI', exact: true })).toBeEnabled();
});

test('a cold start with no connection shows the trip with its pending edit', async ({ page, account }) => {
  await seedMuseumTrip(account);
  await openTrip(page, account);
  await page.getByText('Museum', { exact: true }).waitFor();
  await setDeviceOffline(page, true);
  await editItem(page, 'Museum', { Title: 'Gallery' });
  await page.getByText('Waiting to sync').waitFor();

  await page.reload();
  await page.getByText('Berlin in spring', { exact: true }).tap();

  await expect(page.getByText('Gallery', { exact: true })).toBeVisible();
  await expect(getSyncStatus(page, 'Offline · 1 change waiting')).toBeVisible();
});

test("a form that was open during another member's edit keeps both values", async ({ page, account }) => {
  const tripId = await seedMuseumTrip(account);
  const jonas = await createMember(account, tripId, 'Jonas');
  await openTrip(page, account);
  await page.getByText('Museum', { exact: true }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Gallery');

  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith(tripId) && response.status() === 200),
    patchItem(jonas, tripId, { costMinor: 1500 }),
  ]);
  await tapButton(page, 'Save');

  await expect.poll(() => fetchItem(account, tripId)).toMatchObject({ title: 'Gallery', costMinor: 1500 });
});
