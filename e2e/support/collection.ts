import type { Page } from '@playwright/test';

import { openTab } from './app';

/** Opens the trip's Collection at the tab whose label is `tabName` followed by a count. */
export async function openCollection(page: Page, tabName = 'To-dos') {
  await openTab(page, 'Collection');
  await page.getByRole('tab', { name: tabName }).tap();
}
