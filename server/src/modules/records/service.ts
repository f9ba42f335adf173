import { ApiError } from '../../errors.js';
import { describeChanges } from '../notifications/activities.js';
import { notifyMembers } from '../notifications/delivery.js';
import { deleteAlbumPhotos } from '../photos/deletion.js';
import type { TripWrite, Write } from '../writes/types.js';
import { isStaleVersion } from '../writes/versions.js';
import type {
  AppliedChange,
  BatchResult,
  CreateChange,
  DeleteChange,
  RecordChange,
  UpdateChange,
} from './changes.js';
import { assertInvariants } from './invariants.js';
import {
  createRecordNotFoundError,
  deleteRecords,
  insertRecords,
  selectChildRecords,
  selectRecords,
  updateRecords,
  type StoredRecord,
} from './repository.js';
import { resources, type AnyRecord, type RecordOf, type ResourceName } from './resources.js';

function indexById(records: AnyRecord[]): Map<string, AnyRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Any member changes any record but a comment. Another author's is deleted by the owner, or with its entry. */
function assertPermission(
  { userId, trip }: Write,
  change: UpdateChange | DeleteChange,
  record: AnyRecord,
  deletedEntryIds: Set<string>,
): void {
  const isForeignComment = 'entryId' in record && record.authorId !== userId;
  if (!isForeignComment) return;
  if (change.action === 'delete' && (trip?.ownerId === userId || deletedEntryIds.has(record.entryId))) return;

  throw new ApiError(
    'forbidden',
    `User ${userId} cannot ${change.action} comment ${change.id} of another author`,
  );
}

function assertNoStaleRecords(staleRecords: StoredRecord[]): void {
  const currentRecords = staleRecords.map(({ resource, id, record }) => ({
    resource,
    id,
    record: resources[resource].recordSchema.parse(record),
  }));
  const currentRecord = currentRecords[0]?.record;
  if (!currentRecord) return;

  throw new ApiError(
    'stale_write',
    `The request changes or deletes ${currentRecord.id} without its updatedAt (${currentRecord.updatedAt})`,
    { details: { currentRecord, currentRecords } },
  );
}

/** Returns the stored records by ID, and throws if one is missing, forbidden or stale. */
async function loadTargetRecords(
  write: Write,
  updates: UpdateChange[],
  deletes: DeleteChange[],
): Promise<Map<string, AnyRecord>> {
  const changes = [...updates, ...deletes];
  const deletedEntryIds = new Set(
    deletes.filter(({ resource }) => resource === 'albumEntries').map(({ id }) => id),
  );
  const recordById = indexById(await selectRecords(write, changes));

  const staleRecords: StoredRecord[] = [];
  for (const change of changes) {
    const { resource, id, updatedAt } = change;
    const record = recordById.get(id);
    if (!record) throw createRecordNotFoundError(change);
    assertPermission(write, change, record, deletedEntryIds);
    if (isStaleVersion(updatedAt, record)) staleRecords.push({ resource, id, record });
  }

  // The user has seen a child only if the request names it or they wrote its current version.
  const unseenChildren = (await selectChildRecords(write, deletes)).filter(
    ({ id, record }) => !recordById.has(id) && record.updatedBy !== write.userId,
  );
  assertNoStaleRecords([...staleRecords, ...unseenChildren]);
  return recordById;
}

async function applySideEffects(write: TripWrite, changes: AppliedChange[]): Promise<void> {
  await deleteAlbumPhotos(write, changes);
  for (const activity of describeChanges(changes)) await notifyMembers(write, activity);
}

/** The one write path for records. `changes` holds at most one change per ID, in any order. */
export async function applyChanges(write: Write, changes: RecordChange[]): Promise<AppliedChange[]> {
  const creates = changes.filter((change) => change.action === 'create');
  const updates = changes.filter((change) => change.action === 'update');
  const deletes = changes.filter((change) => change.action === 'delete');

  const previousById = await loadTargetRecords(write, updates, deletes);
  // Deletes run first, so that their cascades cannot silently undo a create or an update.
  await deleteRecords(write, deletes);
  const recordById = indexById([
    ...(await insertRecords(write, creates)),
    ...(await updateRecords(write, updates)),
  ]);

  const appliedChanges = changes.map(({ resource, action, id }) => ({
    resource,
    action,
    id,
    previous: previousById.get(id) ?? null,
    record: recordById.get(id) ?? null,
  })) as AppliedChange[];

  await assertInvariants(write, appliedChanges);
  if (write.trip) await applySideEffects({ ...write, trip: write.trip }, appliedChanges);
  return appliedChanges;
}

export async function applyBatch(write: Write, changes: RecordChange[]): Promise<BatchResult> {
  const appliedChanges = await applyChanges(write, changes);
  return { results: appliedChanges.map(({ resource, id, record }) => ({ resource, id, record })) };
}

/** Applies one create or update, and returns the stored record. */
export async function saveRecord<Name extends ResourceName>(
  write: Write,
  change: CreateChange<Name> | UpdateChange<Name>,
): Promise<RecordOf<Name>> {
  const [appliedChange] = await applyChanges(write, [change]);
  return appliedChange?.record as RecordOf<Name>;
}
