import type { Page } from '@playwright/test';

import { buildMealOption, buildPlanSnapshot, buildTimes, type OptionSpec } from '../../test/planFactories';
import { seedTrip, type Account } from '../support/account';
import { openSampleTrip, openTrip } from '../support/app';
import { createMember } from '../support/sharing';
import { moveToBali } from './moveToBali';

const LONG_LABEL = 'The long afternoon between the rice terraces and the fire dance at the clifftop';
export const WARUNG_NAMES = [
  'Made',
  'Sari',
  'Pulau',
  'Bambu',
  'Kelapa',
  'Sawah',
  'Melati',
  'Bintang',
  'Laut',
];
const VOTER_NAMES = ['Jonas', 'Sora', 'Ketut', 'Wilhelmina', 'Omar', '美咲'];

const TWELVE_OPTIONS: OptionSpec[] = [
  {
    name: 'Private driver to the water palace, with a stop for lunch on the way back',
    tag: 'rain',
    source: 'ai_rain',
    notes:
      'Covered all the way, and the driver waits while we eat. Ask for the larger car, and bring sarongs for the temple on the way.',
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
  buildMealOption('Warung Ibu Oka', 45_000_000, { tag: 'cheaper' }),
  ...WARUNG_NAMES.map((name, index) => buildMealOption(`Warung ${name}`, (index + 4) * 15_000_000)),
];

function buildTwelveOptions(chosenIndex: number): OptionSpec[] {
  return TWELVE_OPTIONS.map((option, index) => ({ ...option, isChosen: index === chosenIndex }));
}

/** Each of `voterNames` joins the trip and votes for the first option. */
async function openBranchTrip(
  page: Page,
  account: Account,
  options: OptionSpec[],
  voterNames: string[] = [],
) {
  const nodes = [
    { label: LONG_LABEL, options },
    { title: 'Fire dance', ...buildTimes('18:00', '19:00') },
  ];
  const snapshot = moveToBali(buildPlanSnapshot(nodes), 'Bali with friends');
  const tripId = await seedTrip(account, snapshot);
  const { id: optionId, branchId } = snapshot.options[0]!;
  for (const name of voterNames) {
    const member = await createMember(account, tripId, name);
    await member.api.put(`/trips/${tripId}/branches/${branchId}/vote`, { optionId });
  }
  await openTrip(page, account, snapshot.trip.title);
}

/** The functions that open each trip of the branch scenes. */
export const tripOpeners = {
  kyoto: (page) => openSampleTrip(page),
  ongoing: (page) => openSampleTrip(page, 'Lisbon weekend'),
  oneOption: (page, account) => openBranchTrip(page, account, [{ name: 'A' }]),
  unpriced: (page, account) =>
    openBranchTrip(page, account, [
      buildMealOption('Night market', null),
      buildMealOption('Beach grill', null),
    ]),
  twelveOptions: (page, account) => openBranchTrip(page, account, buildTwelveOptions(0), VOTER_NAMES),
  lastOptionChosen: (page, account) => openBranchTrip(page, account, buildTwelveOptions(11)),
  twelveUndecided: (page, account) => openBranchTrip(page, account, TWELVE_OPTIONS, VOTER_NAMES),
  async empty(page, account) {
    await seedTrip(account);
    await openTrip(page, account);
  },
} satisfies Record<string, (page: Page, account: Account) => Promise<void>>;
