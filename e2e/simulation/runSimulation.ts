import { expect } from '@playwright/test';
import { noop } from 'es-toolkit';
import fc from 'fast-check';

import type { TripSnapshot } from '@/api/types';
import type { ChangeSet } from '@/domain/changes/types';

import { planOperationArbitrary, type PlanOperation } from '../../test/planOperations';
import type { Account } from '../support/account';
import { createFaultyAdapter, FAULTS, type Fault } from './faultyAdapter';
import { startPhone } from './simulatedPhone';
import { parseWrite, type LoggedWrite } from './writeLog';

const MAX_ITEM_COUNT = 40;
const MAX_BRANCH_COUNT = 10;
const CATCH_UP_TIMEOUT_MS = 60_000;

function chooseByWeight<Value extends string>(weights: Record<Value, number>) {
  const entries = Object.entries<number>(weights);
  return fc.oneof(...entries.map(([value, weight]) => ({ weight, arbitrary: fc.constant(value as Value) })));
}

export function sampleValues<Value>(arbitrary: fc.Arbitrary<Value>, seed: number, count: number) {
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: count });
}

export const operationArbitrary = fc.oneof(
  { weight: 9, arbitrary: planOperationArbitrary },
  { weight: 1, arbitrary: fc.constant('undo' as const) },
);

/** One request in five meets a fault. */
const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.constantFrom(...FAULTS) },
);

/** An operation on the first item or branch, so that members often change the same field. */
const collidingOperationArbitrary = fc
  .tuple(fc.constantFrom('updateItem', 'chooseOption'), planOperationArbitrary)
  .map(([name, { randomNumbers }]): PlanOperation => ({
    name,
    randomNumbers: [0, 0, ...randomNumbers.slice(2)],
  }));

const stepArbitrary = fc.record({
  memberNumber: fc.nat(),
  operation: fc.oneof(
    { weight: 4, arbitrary: operationArbitrary },
    { weight: 1, arbitrary: collidingOperationArbitrary },
  ),
  nextEvent: chooseByWeight({ none: 45, sync: 45, restart: 5, disconnect: 5 }),
});

/** Turns `operation` into a delete if the plan is large, because members rarely collide in a large plan. */
function limitPlanSize(
  { items, branches }: TripSnapshot,
  operation: PlanOperation | 'undo',
): PlanOperation | 'undo' {
  if (operation === 'undo') return operation;
  if (branches.length > MAX_BRANCH_COUNT) return { ...operation, name: 'deleteBranch' };
  return items.length > MAX_ITEM_COUNT ? { ...operation, name: 'deleteItem' } : operation;
}

/** Lets `accounts` edit one trip at the same time over a faulty network, and then lets every phone catch up. */
export async function runSimulation(accounts: Account[], tripId: string, seed: number, editCount: number) {
  const faults = sampleValues(faultArbitrary, seed, 10_000);
  const edits: ChangeSet[] = [];
  const writes: LoggedWrite[] = [];
  const injectedEvents: string[] = [];
  const offlineAccounts = new Set<Account>();
  let requestCount = 0;
  let hasFaults = false;

  async function startMember(account: Account) {
    function selectFault(): Fault {
      if (!hasFaults) return null;
      if (offlineAccounts.has(account)) return 'lostRequest';
      const fault = faults[requestCount++ % faults.length]!;
      if (fault) injectedEvents.push(fault);
      return fault;
    }
    const { adapter, waitForDeliveries } = createFaultyAdapter(selectFault, (response) => {
      const write = parseWrite(response);
      if (write) writes.push(write);
    });
    return { account, waitForDeliveries, phone: await startPhone(account, tripId, adapter) };
  }

  const members = await Promise.all(accounts.map(startMember));
  hasFaults = true;
  // Some operations do not apply to the plan that they meet, so there are more steps than edits.
  for (const { memberNumber, operation, nextEvent } of sampleValues(stepArbitrary, seed, editCount * 3)) {
    if (edits.length === editCount) break;
    const { account, phone } = members[memberNumber % members.length]!;
    const edit = await phone.performOperation(limitPlanSize(phone.getView(), operation));
    if (edit) edits.push(edit);

    if (nextEvent === 'restart' || nextEvent === 'disconnect') injectedEvents.push(nextEvent);
    if (nextEvent === 'restart') await phone.restart();
    if (nextEvent === 'disconnect') offlineAccounts.add(account);
    if (nextEvent === 'sync') {
      offlineAccounts.delete(account);
      await phone.engine.sender.flushEdits(tripId).catch(noop);
    }
  }

  hasFaults = false;
  // A request that is still in flight can carry one last fault.
  for (const { phone } of members) await expect(phone.syncTrip).toPass({ timeout: CATCH_UP_TIMEOUT_MS });
  for (const { waitForDeliveries } of members) await waitForDeliveries();
  for (const { phone } of members) await phone.syncTrip();

  const views = members.map(({ phone }) => phone.getView());
  const reviews = members.flatMap(({ phone }) => phone.getQueue().reviews);
  await Promise.all(members.map(({ phone }) => phone.engine.stop()));
  return { edits, writes, views, reviews, injectedEvents };
}
