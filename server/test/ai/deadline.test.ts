import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createFakeItineraryModel, waitForAbort } from '../fakes/fakeItineraryModel.js';
import { buildChoice, buildDayPlan, buildSlot } from './factories.js';
import { generateFastDraft } from './generateFastDraft.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('stops repairing a usable reply before the deadline', async () => {
  const model = createFakeItineraryModel();
  model.setReplies(
    'day_plan',
    buildDayPlan(buildSlot('09:00-11:00', buildChoice('Temple', { cost: 5500 }))),
    waitForAbort,
  );

  const result = generateFastDraft(model, 30_000, { dailyBudgetMinor: 5000 });
  await vi.advanceTimersByTimeAsync(29_000);

  expect((await result).days).toMatchObject([{ overBudgetMinor: 500 }]);
});

it("aborts the other days' requests when one day fails", async () => {
  const model = createFakeItineraryModel();
  model.setReplies('day_plan', waitForAbort, new Error('Connection lost'));

  await expect(generateFastDraft(model, 30_000, { endDate: '2027-04-06' })).rejects.toThrow(
    'Connection lost',
  );

  expect(model.getRequests('day_plan')[0]!.signal.aborted).toBe(true);
});
