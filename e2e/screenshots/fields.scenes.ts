import { expect } from '@playwright/test';

import { buildItem } from '../../test/factories';
import { seedTrip } from '../support/account';
import { openTrip, tapButtons } from '../support/app';
import { defineScene } from './defineScene';

defineScene('fields-trip-day-60-days', async ({ page, account }) => {
  await seedTrip(account, { trip: { endDate: '2027-06-03' }, items: [buildItem({ title: 'Museum' })] });
  await openTrip(page, account);
  await tapButtons(page, 'Actions for Museum', 'Move to day');
  await expect(page.getByRole('radio', { checked: true })).toBeInViewport();
});
