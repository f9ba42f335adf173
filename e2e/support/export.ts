import type { Page } from '@playwright/test';

export async function openExport(page: Page) {
  await page.getByRole('button', { name: 'Trip menu' }).tap();
  await page.getByRole('button', { name: 'Export' }).tap();
  await page.getByRole('heading', { name: 'Export', exact: true }).waitFor();
}

/** Shares the document of the open Export screen, and prints it on the paper that its HTML specifies. */
export async function printSharedPdf(page: Page, path: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share PDF' }).tap();
  const popup = await popupPromise;
  await popup.getByRole('contentinfo').waitFor();
  const pdf = await popup.pdf({ preferCSSPageSize: true, path });
  await popup.close();
  return pdf;
}
