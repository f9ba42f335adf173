import type { Page } from '@playwright/test';

import { tapButton } from './app';
import { getTextbox } from './forms';

/** Opens the item titled `title` from the timeline, fills the fields with these labels and saves. */
export async function editItem(page: Page, title: string, textByLabel: Record<string, string>) {
  await page.getByText(title, { exact: true }).tap();
  for (const [name, text] of Object.entries(textByLabel)) {
    await getTextbox(page, name).fill(text);
  }
  await tapButton(page, 'Save');
}

export function getSyncStatus(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}
