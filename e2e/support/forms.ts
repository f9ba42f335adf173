import { expect, type FileChooser, type Page } from '@playwright/test';
import { DateTime } from 'luxon';

import { formatDate } from '@/domain/time/formatDates';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the picker of a field whose name is "label" or "label, value". */
export async function openField(page: Page, label: string) {
  await getButton(page, new RegExp(`^${label}(,|$)`)).tap();
}

/** Pages the open calendar to `date` and taps it. */
async function tapCalendarDate(page: Page, date: string) {
  const monthText = await page.getByRole('heading', { name: /^\w+ \d{4}$/ }).innerText();
  const { months } = DateTime.fromISO(date)
    .startOf('month')
    .diff(DateTime.fromFormat(monthText, 'LLLL yyyy', { locale: 'en-US' }), 'months');
  for (let step = 0; step < Math.abs(months); step++) {
    await getButton(page, months > 0 ? 'Next month' : 'Previous month').tap();
  }
  await getButton(page, formatDate(date, 'full')).tap();
}

export async function selectDateRange(page: Page, startDate: string, endDate: string) {
  await openField(page, 'Dates');
  await tapCalendarDate(page, startDate);
  await tapCalendarDate(page, endDate);
  await getButton(page, 'Done').tap();
}

export async function selectTime(page: Page, label: string, time: string) {
  await openField(page, label);
  await page.getByRole('dialog').getByLabel('Time', { exact: true }).fill(time);
  await getButton(page, 'Done').tap();
}

export async function searchField(page: Page, label: string, query: string) {
  await openField(page, label);
  await page.getByRole('searchbox').fill(query);
}

/** Selects the first time zone or currency that matches `query`. */
export async function selectChoice(page: Page, label: string, query: string) {
  await searchField(page, label, query);
  await page.getByRole('radio', { name: query }).first().tap();
}

export async function selectPlace(page: Page, label: string, query: string, resultName: string | RegExp) {
  await searchField(page, label, query);
  await getButton(page, resultName).first().tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function addLibraryPhotos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  await getButton(page, 'Add photo').tap();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').tap();
  await (await fileChooser).setFiles(files);
}
