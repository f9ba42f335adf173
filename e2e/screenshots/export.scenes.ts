import { seedTrip } from '../support/account';
import { openSampleTrip, openTrip, setDeviceOffline } from '../support/app';
import { openExport, printSharedPdf } from '../support/export';
import { defineScene } from './defineScene';

defineScene('export-preview', async ({ page }) => {
  await openSampleTrip(page);
  await openExport(page);
  await printSharedPdf(page, 'screenshots/export.pdf');
});

defineScene('export-offline', async ({ page }) => {
  await openSampleTrip(page, 'Lisbon weekend');
  await openExport(page);
  await setDeviceOffline(page, true);
  await page.getByRole('button', { name: 'Offline', exact: true }).waitFor();
});

defineScene('export-failed', async ({ page }) => {
  await openSampleTrip(page);
  await openExport(page);
  await page.evaluate(() => (window.open = () => null));
  await page.getByRole('button', { name: 'Share PDF' }).tap();
  await page.getByText('The PDF couldn’t be shared').waitFor();
});

defineScene('export-empty', async ({ page, account }) => {
  await seedTrip(account);
  await openTrip(page, account);
  await openExport(page);
});
