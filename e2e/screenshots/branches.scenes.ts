import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import { buildTrip } from '../../test/factories';
import { buildPlanSnapshot, buildPricedOption, buildTimes, type OptionSpec } from '../../test/planFactories';
import { seedTrip, type Account } from '../support/account';
import { openSampleTrip, openTrip, setDeviceOffline, tapButtons } from '../support/app';
import { expect } from '../support/fixtures';
import { defineScene } from './defineScene';

const LONG_LABEL = 'The long afternoon between the rice terraces and the fire dance at the clifftop';

const TWELVE_OPTIONS: OptionSpec[] = [
  {
    name: 'Private driver to the water palace, with a stop for lunch on the way back',
    tag: 'rain',
    source: 'ai_rain',
    isChosen: true,
    notes: 'Covered all the way, and the driver waits while we eat.',
    items: [
      {
        title: 'Tirta Gangga water palace and gardens',
        costMinor: 1_250_000_000,
        ...buildTimes('13:00', '16:00'),
      },
      { title: '浅草寺と仲見世通りの散策', reservationCode: 'K7Q2', ...buildTimes('16:30', '18:30') },
    ],
  },
  { name: 'B', tag: 'backup' },
  ...range(3, 13).map((number) => buildPricedOption(`Warung ${number}`, number * 15_000_000)),
];

async function openTripWithOptions(page: Page, account: Account, options: OptionSpec[]) {
  const nodes = [
    { label: LONG_LABEL, options },
    { title: 'Fire dance', ...buildTimes('18:00', '19:00') },
  ];
  await seedTrip(account, buildPlanSnapshot(nodes, { trip: buildTrip({ currency: 'IDR' }) }));
  await openTrip(page, account);
}

const TRIP_OPENERS = {
  kyoto: (page: Page) => openSampleTrip(page),
  ongoing: (page: Page) => openSampleTrip(page, 'Lisbon weekend'),
  oneOption: (page: Page, account: Account) => openTripWithOptions(page, account, [{ name: 'A' }]),
  twelveOptions: (page: Page, account: Account) => openTripWithOptions(page, account, TWELVE_OPTIONS),
  twelveUndecided: (page: Page, account: Account) =>
    openTripWithOptions(
      page,
      account,
      TWELVE_OPTIONS.map((option) => ({ ...option, isChosen: false })),
    ),
  empty: async (page: Page, account: Account) => {
    await seedTrip(account);
    await openTrip(page, account);
  },
};

/** Declares the scene that tapping `buttonNames` leads to, starting from the trip menu. */
function defineMenuScene(
  name: string,
  tripName: keyof typeof TRIP_OPENERS,
  buttonNames: (string | RegExp)[],
  arrangeRest?: (page: Page) => Promise<void>,
) {
  defineScene(`branches-${name}`, async ({ page, account }) => {
    await TRIP_OPENERS[tripName](page, account);
    await tapButtons(page, 'Trip menu', ...buttonNames);
    await arrangeRest?.(page);
    await expect(page.getByRole('dialog', { name: /in spring|weekend/ })).toBeHidden();
  });
}

const MORNING_EDITOR = ['Decisions', /^Morning/, 'Edit branch'];

defineMenuScene('decisions', 'kyoto', ['Decisions']);
defineMenuScene('decisions-empty', 'empty', ['Decisions']);
defineMenuScene('decisions-twelve-options', 'twelveUndecided', ['Decisions']);
defineMenuScene('decisions-offline', 'ongoing', ['Decisions'], (page) => setDeviceOffline(page, true));

defineMenuScene('compare', 'kyoto', ['Decisions', /^Morning/]);
defineMenuScene('compare-undecided', 'kyoto', ['Decisions', /^Dinner/]);
defineMenuScene('compare-one-option', 'oneOption', ['Decisions', /^The long/]);
defineMenuScene('compare-twelve-options', 'twelveOptions', ['Decisions', /^The long/]);

defineMenuScene('editor', 'kyoto', MORNING_EDITOR);
defineMenuScene('editor-one-option', 'oneOption', ['Decisions', /^The long/, 'Edit branch']);
defineMenuScene('editor-twelve-options', 'twelveOptions', ['Decisions', /^The long/, 'Edit branch']);
defineMenuScene('editor-option-menu', 'kyoto', [...MORNING_EDITOR, 'Actions for option If it rains']);
defineMenuScene('editor-edit-option', 'kyoto', [...MORNING_EDITOR, 'Edit If it rains']);
defineMenuScene('editor-add-option', 'kyoto', [...MORNING_EDITOR, 'Add option']);
defineMenuScene('editor-delete', 'kyoto', [...MORNING_EDITOR, 'Delete branch']);

defineMenuScene('switch-plan', 'ongoing', ['Switch plan']);
defineMenuScene('switch-plan-whole-trip', 'kyoto', ['Switch plan']);
defineMenuScene('switch-plan-booked', 'twelveOptions', ['Switch plan']);
defineMenuScene('switch-plan-empty', 'oneOption', ['Switch plan']);

defineMenuScene('add-decision', 'kyoto', ['Decisions', 'Add decision']);
defineMenuScene('add-decision-invalid', 'empty', ['Decisions', 'Add decision'], async (page) => {
  await page.getByLabel('Option A name').fill('Mustafa’s Gemüse Kebap');
  await page.getByLabel('Option A price').fill('1,2,3');
  await page.getByLabel('Option B price').fill('42');
  await tapButtons(page, 'Add decision');
  await expect(page.getByText('Give this option a name.')).toBeVisible();
});
