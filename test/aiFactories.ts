import { randomUUID } from 'node:crypto';

import type { AlternativeType, DraftInput, DraftJob } from '@/api/ai';
import type { AlternativeProposal, DraftResult, Item } from '@/api/types';
import { listDates } from '@/domain/time/calendarDates';

import { buildItem, buildOption, FIRST_DAY, USER_ID } from './factories';

const SOURCE_BY_TYPE = {
  rain: 'ai_rain',
  slower: 'ai_slow',
  cheaper: 'ai_cheap',
  quiet: 'ai_quiet',
} as const;

export function buildJobBase(id: string = randomUUID()) {
  return {
    id,
    userId: USER_ID,
    tripId: null,
    status: 'done',
    progress: null,
    error: null,
    createdAt: '2027-03-01T00:00:00.000Z',
    deadlineAt: '2027-03-01T00:15:00.000Z',
    acceptedAt: null,
  } as const;
}

export function buildDraftInput(overrides: Partial<DraftInput> = {}): DraftInput {
  return {
    destination: 'Lisbon, Portugal',
    destLat: 38.7251,
    destLon: -9.1498,
    startDate: FIRST_DAY,
    endDate: FIRST_DAY,
    timeZone: 'Europe/Lisbon',
    currency: 'EUR',
    partySize: 2,
    interests: [],
    pace: 'normal',
    dailyBudgetMinor: null,
    notes: '',
    ...overrides,
  };
}

/** Each day has one item, "Sight N", that costs 1000 minor units. */
function buildDraftResult(tripId: string, input: DraftInput): DraftResult {
  const dates = listDates(input);
  const overBudgetMinor = Math.max(0, 1000 - (input.dailyBudgetMinor ?? 1000));
  return {
    isSample: false,
    tripId,
    title: 'Drafted trip',
    days: dates.map((date) => ({ date, area: 'Old Town', theme: 'First look', overBudgetMinor })),
    items: dates.map((day, index) =>
      buildItem({ tripId, day, title: `Sight ${index + 1}`, timeZone: input.timeZone, costMinor: 1000 }),
    ),
    branches: [],
    options: [],
  };
}

export function buildDraftJob(overrides: Partial<DraftJob> = {}): DraftJob {
  const job = { ...buildJobBase(), mode: 'quality' as const, input: buildDraftInput(), ...overrides };
  return { result: job.status === 'done' ? buildDraftResult(job.id, job.input) : null, ...job };
}

/** Proposes "Plan B": one museum that costs 500 minor units, at the time of the first of `currentItems`. */
export function buildProposal(
  type: AlternativeType,
  target: AlternativeProposal['target'],
  currentItems: Item[],
): AlternativeProposal {
  const { tripId, day, startAt, endAt } = currentItems[0]!;
  const branchId = target.type === 'branch' ? target.branchId : randomUUID();
  const option = buildOption({
    tripId,
    branchId,
    name: 'Plan B',
    sortIndex: 99_999,
    source: SOURCE_BY_TYPE[type],
    tag: type,
    notes: 'Something else.',
  });
  const item = buildItem({
    tripId,
    day,
    startAt,
    endAt,
    optionId: option.id,
    title: 'Toy museum',
    costMinor: 500,
    notes: 'It suits the day.',
  });
  return {
    target,
    label: 'Daytime',
    option,
    items: [item],
    currentItemIds: currentItems.map(({ id }) => id),
    nextItemId: null,
  };
}
