import type { Page } from '@playwright/test';

import { tapButton, tapButtons } from './app';

export async function openExport(page: Page) {
  await tapButtons(page, 'Trip menu', /^Export/);
  await page.getByRole('heading', { name: 'Export', exact: true }).waitFor();
}

/** Shares the document of the open Export screen, and prints it on the paper that its HTML specifies. */
export async function printSharedPdf(page: Page, path: string) {
  const popupPromise = page.waitForEvent('popup');
  await tapButton(page, 'Share PDF');
  const popup = await popupPromise;
  await popup.getByRole('contentinfo').waitFor();
  const pdf = await popup.pdf({ preferCSSPageSize: true, path });
  await popup.close();
  return pdf;
}
