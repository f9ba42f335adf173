import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton } from './support/forms';

test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

test('a test login signs the framed phone in', async ({ page }) => {
  await openApp(page);

  await getButton(page, /^Empty account/).click();

  await expect(page.getByTitle('Phone 1').contentFrame().getByText('No trips yet')).toBeVisible();
});

test('the Offline switch disconnects the framed phone', async ({ page, account }) => {
  await openApp(page, account);

  await page.getByRole('switch', { name: 'Offline' }).check();

  await expect(page.getByTitle('Phone 1').contentFrame().getByLabel('Draft with AI, Offline')).toBeVisible();
});
