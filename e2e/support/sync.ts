import type { Page } from '@playwright/test';

/** Opens the item titled `title` from the timeline, fills the fields with these labels and saves. */
export async function editItem(page: Page, title: string, textByLabel: Record<string, string>) {
  await page.getByText(title, { exact: true }).tap();
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
}

export function findSyncStatus(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}
