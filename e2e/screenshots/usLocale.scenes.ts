import type { Page } from '@playwright/test';

import { openSampleTrip } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getButton, openField } from '../support/forms';
import { defineScene } from './defineScene';

// An American phone has a 12-hour clock and starts the week on Sunday.
test.use({ locale: 'en-US' });

async function openFlight(page: Page) {
  await openSampleTrip(page);
  await page.getByText('Flight to Osaka').tap();
}

defineScene('us-locale-timeline', async ({ page }) => {
  await openSampleTrip(page);
  await expect(page.getByText('4:45 – 6:05 PM JST')).toBeVisible();
});

defineScene('us-locale-time', async ({ page }) => {
  await openFlight(page);
  await openField(page, 'Start time');
  await expect(getButton(page, 'Done')).toBeInViewport();
});

defineScene('us-locale-item-editor', async ({ page }) => {
  await openFlight(page);
  await expect(getButton(page, 'End time, 3:35 PM')).toBeVisible();
});

defineScene('us-locale-calendar', async ({ page }) => {
  await openFlight(page);
  await openField(page, 'Start date');
  await expect(getButton(page, 'Next month')).toBeInViewport();
});
