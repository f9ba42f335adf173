import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { fetchSnapshot, type Account } from '../support/account';
import { setDeviceOffline, tapButton, tapButtons } from '../support/app';
import { expect } from '../support/fixtures';
import { getButton, getTextbox } from '../support/forms';
import { getSyncStatus } from '../support/sync';
import { tripOpeners } from './branchTrips';
import { defineScene } from './defineScene';

const COMPARE_MORNING = ['Decisions', /^Morning/];
const COMPARE_AFTERNOON = ['Decisions', /^The long afternoon/];
const EDIT_MORNING = [...COMPARE_MORNING, 'Edit branch'];
const EDIT_AFTERNOON = [...COMPARE_AFTERNOON, 'Edit branch'];
const ADD_DECISION = ['Decisions', 'Add decision'];

/** Declares the scene that tapping `buttonNames` leads to, starting from the trip menu. */
function defineMenuScene(
  name: string,
  tripName: keyof typeof tripOpeners,
  buttonNames: (string | RegExp)[],
  arrangeRest?: (page: Page, account: Account) => Promise<void>,
) {
  defineScene(`branches-${name}`, async ({ page, account }) => {
    await tripOpeners[tripName](page, account);
    await tapButtons(page, 'Trip menu', ...buttonNames);
    await arrangeRest?.(page, account);
    await expect(page.getByRole('dialog', { name: /in spring|weekend/ })).toBeHidden();
  });
}

async function disconnectDevice(page: Page) {
  await setDeviceOffline(page, true);
  await expect(getSyncStatus(page, 'Offline')).toBeVisible();
}

/** Deletes the only branch of the account's only trip. Its options must be empty. */
async function deleteBranchOnServer(page: Page, account: Account) {
  const { data: tripPage } = await account.api.get('/trips');
  const { trip, branches } = await fetchSnapshot(account, tripPage.data[0].id);
  const { id, updatedAt } = branches[0]!;
  await account.api.delete(`/trips/${trip.id}/branches/${id}`, { params: { updatedAt } });
  await expect(getButton(page, 'Go back')).toBeVisible();
}

defineMenuScene('decisions', 'kyoto', ['Decisions']);
defineMenuScene('decisions-empty', 'empty', ['Decisions']);
defineMenuScene('decisions-twelve-options', 'twelveUndecided', ['Decisions']);
defineMenuScene('decisions-offline', 'ongoing', ['Decisions'], disconnectDevice);

defineMenuScene('compare', 'kyoto', COMPARE_MORNING);
defineMenuScene('compare-undecided', 'kyoto', ['Decisions', /^Dinner/]);
defineMenuScene('compare-offline', 'kyoto', COMPARE_MORNING, disconnectDevice);
defineMenuScene('compare-one-option', 'oneOption', COMPARE_AFTERNOON);
defineMenuScene('compare-unpriced', 'unpriced', COMPARE_AFTERNOON);
defineMenuScene('compare-deleted', 'oneOption', COMPARE_AFTERNOON, deleteBranchOnServer);
defineMenuScene('compare-twelve-options', 'twelveOptions', COMPARE_AFTERNOON);
defineMenuScene('compare-scrolled', 'twelveOptions', COMPARE_AFTERNOON, (page) =>
  page
    .getByRole('table')
    .getByText(/^Covered all the way/)
    .scrollIntoViewIfNeeded(),
);
defineMenuScene('compare-last-chosen', 'lastOptionChosen', COMPARE_AFTERNOON, (page) =>
  expect(getButton(page, 'Decide later')).toBeInViewport({ ratio: 1 }),
);
defineMenuScene('compare-booked-reminder', 'twelveOptions', [...COMPARE_AFTERNOON, 'Choose Option B']);

defineMenuScene('editor', 'kyoto', EDIT_MORNING);
defineMenuScene('editor-scrolled-offline', 'kyoto', EDIT_MORNING, async (page) => {
  await disconnectDevice(page);
  await getButton(page, 'Choose Slow start').scrollIntoViewIfNeeded();
});
defineMenuScene('editor-blank-label', 'oneOption', EDIT_AFTERNOON, async (page) => {
  await getTextbox(page, 'Label').clear();
  await tapButton(page, 'Done');
  await expect(page.getByRole('alert')).toBeVisible();
});
defineMenuScene('editor-twelve-options', 'twelveOptions', EDIT_AFTERNOON);
defineMenuScene('editor-deleted', 'oneOption', EDIT_AFTERNOON, deleteBranchOnServer);
defineMenuScene('editor-day', 'kyoto', [...EDIT_MORNING, /^Day,/]);
defineMenuScene('editor-option-menu', 'kyoto', [...EDIT_MORNING, 'Actions for option If it rains']);
defineMenuScene('editor-only-option-menu', 'oneOption', [...EDIT_AFTERNOON, 'Actions for option Option A']);
defineMenuScene('editor-move-item', 'kyoto', [
  ...EDIT_MORNING,
  'Actions for option Gardens',
  'Move a plan here',
]);
defineMenuScene('editor-edit-option', 'kyoto', [...EDIT_MORNING, 'Edit If it rains']);
defineMenuScene('editor-add-option', 'kyoto', [...EDIT_MORNING, 'Add option']);
defineMenuScene('editor-add-option-invalid', 'kyoto', [...EDIT_MORNING, 'Add option'], async (page) => {
  await getTextbox(page, 'Price').fill('1,2,3');
  await tapButton(page, 'Add');
  await expect(page.getByRole('alert')).toHaveCount(2);
});
defineMenuScene('editor-delete', 'kyoto', [...EDIT_MORNING, 'Delete branch']);
defineMenuScene('editor-delete-empty', 'oneOption', [...EDIT_AFTERNOON, 'Delete branch']);
defineMenuScene('editor-delete-twelve-options', 'twelveOptions', [...EDIT_AFTERNOON, 'Delete branch']);

defineMenuScene('switch-plan', 'ongoing', ['Switch plan']);
defineMenuScene('switch-plan-whole-trip', 'kyoto', ['Switch plan']);
defineMenuScene('switch-plan-cheapest', 'kyoto', ['Switch plan'], (page) =>
  page.getByRole('radio', { name: /^Cheapest/ }).tap(),
);
defineMenuScene('switch-plan-booked', 'twelveOptions', ['Switch plan'], (page) =>
  page.getByRole('radio', { name: /^Cheaper/ }).tap(),
);
defineMenuScene('switch-plan-most-votes', 'twelveUndecided', ['Switch plan'], (page) =>
  page.getByRole('radio', { name: /^Most votes/ }).tap(),
);
defineMenuScene('switch-plan-no-tags', 'oneOption', ['Switch plan']);
defineMenuScene('switch-plan-no-branches', 'kyoto', ['Switch plan'], (page) =>
  page.getByRole('radio', { name: 'One day' }).tap(),
);

defineMenuScene('add-decision', 'kyoto', ADD_DECISION);
defineMenuScene('add-decision-time', 'kyoto', [...ADD_DECISION, 'Start time']);
defineMenuScene('add-decision-too-few', 'empty', ADD_DECISION, async (page) => {
  await getTextbox(page, 'Option A name').fill('Curry 36');
  await tapButton(page, 'Add decision');
  await expect(page.getByRole('alert')).toBeVisible();
});
defineMenuScene('add-decision-invalid', 'empty', ADD_DECISION, async (page) => {
  await getTextbox(page, 'Option A name').fill('Markthalle Neun');
  await getTextbox(page, 'Option A price').fill('1,2,3');
  await getTextbox(page, 'Option B price').fill('42');
  await tapButton(page, 'Add decision');
  await expect(page.getByRole('alert')).toHaveCount(2);
});
defineMenuScene('add-decision-twelve-options', 'oneOption', ADD_DECISION, async (page) => {
  await tapButtons(page, ...range(9).map(() => 'Add option'));
  await getTextbox(page, 'Option L price').fill('1,250,000');
  await getTextbox(page, 'Option L name').fill('祇園の懐石');
  await page.getByText('A branch holds up to 12 options.').scrollIntoViewIfNeeded();
});
