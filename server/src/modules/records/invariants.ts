// The rules that constraints cannot express. They are checked after all changes of a batch are applied.
import { and, count, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../db/database.js';
import { branches, comments, items, options } from '../../db/schema/records.js';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { assertNoForeignPhotos } from '../photos/references.js';
import type { Write } from '../writes/types.js';
import type { AppliedChange } from './changes.js';
import { groupByResource } from './repository.js';
import { isInWriteScope, resources, type AnyRecord } from './resources.js';

async function assertRecordCounts(write: Write, changes: AppliedChange[]): Promise<void> {
  for (const [resource] of groupByResource(changes.filter(({ action }) => action === 'create'))) {
    const { table, maxCount, limitErrorCode } = resources[resource];
    const recordCount = await write.transaction.$count(table, isInWriteScope(write, resource));
    if (recordCount > maxCount) {
      throw new ApiError(
        limitErrorCode,
        `The number of ${resource} (${recordCount}) must not exceed ${maxCount}`,
      );
    }
  }
}

async function assertOptionCounts({ transaction }: Write, changes: AppliedChange[]): Promise<void> {
  const branchIds = changes.flatMap((change) => {
    if (change.resource !== 'options' || change.action === 'update') return [];
    return change.action === 'create' ? change.record.branchId : change.previous.branchId;
  });
  if (branchIds.length === 0) return;

  const optionCounts = await transaction
    .select({ branchId: branches.id, optionCount: count(options.id) })
    .from(branches)
    .leftJoin(options, eq(options.branchId, branches.id))
    .where(inArray(branches.id, branchIds))
    .groupBy(branches.id);

  for (const { branchId, optionCount } of optionCounts) {
    if (optionCount === 0) {
      throw new ApiError('last_option', `Branch ${branchId} must keep at least 1 option`);
    }
    if (optionCount > limits.optionsPerBranch) {
      throw new ApiError(
        'too_many_options',
        `Branch ${branchId} must not exceed ${limits.optionsPerBranch} options`,
      );
    }
  }
}

async function assertCommentCounts(write: Write, changes: AppliedChange[]): Promise<void> {
  const entryIds = changes.flatMap((change) =>
    change.resource === 'comments' && change.action === 'create' ? change.record.entryId : [],
  );
  if (entryIds.length === 0) return;

  const commentCounts = await write.transaction
    .select({ entryId: comments.entryId, commentCount: count() })
    .from(comments)
    .where(and(isInWriteScope(write, 'comments'), inArray(comments.entryId, entryIds)))
    .groupBy(comments.entryId);

  for (const { entryId, commentCount } of commentCounts) {
    if (commentCount > limits.commentsPerEntry) {
      throw new ApiError(
        'too_many_entry_comments',
        `Album entry ${entryId} must not exceed ${limits.commentsPerEntry} comments`,
      );
    }
  }
}

/** The foreign key refuses the same state at commit, but cannot tell that a deletion caused it. */
async function assertDeletedOptionsAreEmpty(write: Write, changes: AppliedChange[]): Promise<void> {
  const deletesOptions = changes.some(
    ({ action, resource }) => action === 'delete' && (resource === 'options' || resource === 'branches'),
  );
  if (!deletesOptions) return;

  const [item] = await write.transaction
    .select({ id: items.id, optionId: items.optionId })
    .from(items)
    .leftJoin(options, eq(options.id, items.optionId))
    .where(and(isInWriteScope(write, 'items'), isNotNull(items.optionId), isNull(options.id)))
    .limit(1);
  if (item) throw new ApiError('option_not_empty', `Option ${item.optionId} still holds item ${item.id}`);
}

function getTextBytes(record: AnyRecord | null): number {
  if (!record || !('notes' in record)) return 0;
  return Buffer.byteLength(record.notes + ('links' in record ? record.links.join('') : ''));
}

async function assertTextSize(write: Write, changes: AppliedChange[]): Promise<void> {
  if (changes.every(({ previous, record }) => getTextBytes(record) <= getTextBytes(previous))) return;

  const { rows } = await write.transaction.execute<{ bytes: number }>(sql`
    select sum(octet_length(text))::integer as bytes from (
      select notes || array_to_string(links, '') as text from ${items} where ${isInWriteScope(write, 'items')}
      union all
      select notes from ${options} where ${isInWriteScope(write, 'options')}
    ) texts`);
  const { bytes } = getOnlyRow(rows);
  if (bytes > limits.textBytesPerTrip) {
    throw new ApiError(
      'trip_too_large',
      `The trip's notes and links (${bytes} bytes) must not exceed ${limits.textBytesPerTrip} bytes`,
    );
  }
}

function getPhotoIds(change: AppliedChange): string[] {
  if (change.resource === 'items') return change.record?.photoIds ?? [];
  if (change.resource === 'albumEntries' && change.record?.photoId) return [change.record.photoId];
  return [];
}

export async function assertInvariants(write: Write, changes: AppliedChange[]): Promise<void> {
  await assertRecordCounts(write, changes);
  await assertOptionCounts(write, changes);
  await assertCommentCounts(write, changes);
  await assertTextSize(write, changes);
  await assertDeletedOptionsAreEmpty(write, changes);
  if (write.trip) await assertNoForeignPhotos(write.transaction, write.trip.id, changes.flatMap(getPhotoIds));
}
