import type { Database } from '../../../db/database.js';
import { ApiError } from '../../../errors.js';
import type { RecordChange } from '../../records/changes.js';
import type { Item } from '../../records/schemas.js';
import { applyChanges } from '../../records/service.js';
import { loadSnapshot } from '../../trips/snapshot.js';
import { runTripWrite } from '../../writes/service.js';
import { buildCreateChange, buildRecordBase, SORT_INDEX_STEP } from '../generation/records.js';
import { markJobAccepted } from '../jobs/repository.js';
import type { AlternativeJob, AlternativeProposal, AlternativeResult } from '../schemas.js';
import { listDayNodes } from './dayNodes.js';
import { requireTarget, type Target } from './targets.js';

/** Turns `items` into the chosen first option of a new branch, at their position in the day. */
function buildBranchChanges(
  items: Item[],
  { label, option }: AlternativeProposal,
  day: string,
): RecordChange[] {
  const { tripId, branchId } = option;
  const optionBase = buildRecordBase(tripId);
  const sortIndex = Math.min(...items.map((item) => item.sortIndex));

  return [
    buildCreateChange('branches', {
      ...buildRecordBase(tripId),
      id: branchId,
      label,
      day,
      sortIndex,
      chosenOptionId: optionBase.id,
    }),
    buildCreateChange('options', {
      ...optionBase,
      branchId,
      name: 'A',
      sortIndex: SORT_INDEX_STEP,
      source: 'manual',
      tag: null,
      notes: '',
    }),
    ...items.map(({ id, updatedAt }): RecordChange => ({
      resource: 'items',
      action: 'update',
      id,
      updatedAt,
      fields: { optionId: optionBase.id },
    })),
  ];
}

function buildProposalChanges(proposal: AlternativeProposal, target: Target, day: string): RecordChange[] {
  const lastSortIndex =
    target.type === 'branch'
      ? Math.max(0, ...target.options.map(({ sortIndex }) => sortIndex))
      : SORT_INDEX_STEP;
  return [
    ...(target.type === 'itemRange' ? buildBranchChanges(target.items, proposal, day) : []),
    buildCreateChange('options', { ...proposal.option, sortIndex: lastSortIndex + SORT_INDEX_STEP }),
    ...proposal.items.map((item) => buildCreateChange('items', item)),
  ];
}

/** Adds one option to each target in one transaction, unless the job is already accepted. Choices stay. */
export async function acceptAlternative(
  database: Database,
  job: AlternativeJob,
  result: AlternativeResult,
): Promise<void> {
  const { tripId, day } = job.input;

  await runTripWrite(database, tripId, { userId: job.userId }, async (write) => {
    if (!(await markJobAccepted(write.transaction, job.id))) return;
    if (write.trip.currency !== result.currency) {
      throw new ApiError('ai_target_changed', `The trip's currency is no longer ${result.currency}`);
    }

    const nodes = listDayNodes(await loadSnapshot(write.transaction, tripId), day);
    const changes = result.proposals.flatMap((proposal) =>
      buildProposalChanges(proposal, requireTarget(nodes, proposal.target), day),
    );
    await applyChanges(write, changes);
  });
}
