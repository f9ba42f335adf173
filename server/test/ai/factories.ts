import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { trips } from '../../src/db/schema/trips.js';
import { buildCreateChange, createTrip, getSnapshot } from '../support/factories.js';
import type { TestClient } from '../support/testClient.js';

export const DAY = '2027-04-05';

const KYOTO = {
  destination: 'Kyoto, Japan',
  destLat: 35.0211,
  destLon: 135.7538,
  timeZone: 'Asia/Tokyo',
  currency: 'JPY',
};

export function buildDraftRequest(fields: object = {}) {
  return {
    ...KYOTO,
    mode: 'fast',
    startDate: DAY,
    endDate: DAY,
    partySize: 2,
    interests: [],
    pace: 'relaxed',
    dailyBudgetMinor: null,
    ...fields,
  };
}

export function buildChoice(title: string, fields: object = {}) {
  return {
    kind: 'sight',
    title,
    shortName: title,
    placeName: null,
    lat: null,
    lon: null,
    cost: 0,
    tip: null,
    sourceUrl: null,
    ...fields,
  };
}

/** `times` is "HH:MM-HH:MM". */
export function buildSlot(times: string, ...choices: object[]) {
  const [start, end] = times.split('-');
  return { start, end, label: 'Slot', choices };
}

/** A valid relaxed day: `morningSlot`, lunch and a choice of dinners. */
export function buildDayPlan(morningSlot: object = buildSlot('09:00-11:00', buildChoice('Temple'))) {
  return {
    slots: [
      morningSlot,
      buildSlot('12:00-13:00', buildChoice('Lunch', { kind: 'meal' })),
      buildSlot(
        '19:00-20:00',
        buildChoice('Ramen', { kind: 'meal' }),
        buildChoice('Sushi', { kind: 'meal' }),
      ),
    ],
  };
}

export function buildAlternativeItem(title: string, times: string, fields: object = {}) {
  const [start, end] = times.split('-');
  return {
    kind: 'sight',
    title,
    start,
    end,
    placeName: null,
    lat: null,
    lon: null,
    cost: 0,
    isIndoor: true,
    reason: 'It suits the goal.',
    ...fields,
  };
}

export function buildAlternative(...items: object[]) {
  return { label: 'Morning', name: 'Plan B', summary: 'Something else.', items };
}

/** An item on `DAY` in Tokyo time. `times` is "HH:MM-HH:MM", or null for an item without times. */
export function buildItem(title: string, times: string | null, fields: object = {}) {
  const [startAt, endAt] = (times?.split('-') ?? []).map((time) =>
    new Date(`${DAY}T${time}+09:00`).toISOString(),
  );
  return {
    id: randomUUID(),
    day: DAY,
    kind: 'sight',
    title,
    startAt,
    endAt,
    timeZone: 'Asia/Tokyo',
    costMinor: 1000,
    ...fields,
  };
}

type TestItem = ReturnType<typeof buildItem>;

/** A branch with one option for each list of items. The first is chosen unless `isDecided` is false. */
export function buildBranch(label: string, itemLists: TestItem[][], { isDecided = true } = {}) {
  const options = itemLists.map((items) => ({ id: randomUUID(), items }));
  return { id: randomUUID(), label, day: DAY, chosenOptionId: isDecided ? options[0]!.id : null, options };
}

function buildNodeChanges(node: TestItem | ReturnType<typeof buildBranch>, sortIndex: number) {
  if (!('options' in node)) return [buildCreateChange('items', { ...node, sortIndex })];

  const { options, ...branch } = node;
  return [
    buildCreateChange('branches', { ...branch, sortIndex }),
    ...options.flatMap(({ id, items }, optionIndex) => [
      buildCreateChange('options', {
        id,
        branchId: branch.id,
        name: `Option ${optionIndex}`,
        sortIndex: optionIndex,
      }),
      ...items.map((item, index) => buildCreateChange('items', { ...item, optionId: id, sortIndex: index })),
    ]),
  ];
}

/** Creates a trip to Kyoto with `createdByAi` set and `nodes` in order, and returns its snapshot. */
export async function createAiTrip(
  database: Database,
  user: TestClient,
  nodes: Parameters<typeof buildNodeChanges>[0][],
) {
  const { id } = await createTrip(user, { ...KYOTO, startDate: DAY, endDate: '2027-04-07' });
  await database.update(trips).set({ createdByAi: true }).where(eq(trips.id, id));
  const response = await user.post(`/trips/${id}/batch`, { changes: nodes.flatMap(buildNodeChanges) });
  expect(response.status, JSON.stringify(response.body)).toBe(200);
  return getSnapshot(user, id);
}

export function listTitles(items: { title: string }[]) {
  return items.map(({ title }) => title);
}
