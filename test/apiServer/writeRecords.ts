import type { AnyRecord, Resource, StoredRecord } from '@/domain/changes/types';

import { selectTripRows, type Database } from './database';
import { HttpError } from './HttpError';

export interface RecordWrite {
  resource: Resource;
  action: 'create' | 'update' | 'delete';
  id: string;
  /** If absent, the version is not checked. */
  updatedAt?: string;
  fields?: object;
}

interface WriteContext {
  database: Database;
  user: { id: string };
  getNowMs: () => number;
}

function getTable(database: Database, resource: Resource): AnyRecord[] {
  return database[resource];
}

function getRecord(database: Database, { resource, id }: RecordWrite) {
  const record = getTable(database, resource).find((row) => row.id === id);
  if (!record) throw new HttpError(404, 'record_not_found', { resource, id });
  return record;
}

function hasRow(rows: { id: string }[], id: string | null) {
  return rows.some((row) => row.id === id);
}

/** Returns the options and comments of other members that `deletes` would remove without naming them. */
function listUnseenChildren({ database, user }: WriteContext, deletes: RecordWrite[]) {
  const options = database.options.filter(({ branchId }) => hasRow(deletes, branchId));
  const comments = database.comments.filter(({ entryId }) => hasRow(deletes, entryId));
  return [
    ...options.map((record) => ({ resource: 'options', id: record.id, record })),
    ...comments.map((record) => ({ resource: 'comments', id: record.id, record })),
  ].filter(({ id, record }) => !hasRow(deletes, id) && record.updatedBy !== user.id);
}

function assertVersions(context: WriteContext, writes: RecordWrite[]) {
  const { database } = context;
  const versionedWrites = writes.filter((write) => write.updatedAt);
  const deletes = versionedWrites.filter((write) => write.action === 'delete');
  const staleRecords = versionedWrites
    .filter((write) => write.updatedAt !== getRecord(database, write).updatedAt)
    .map((write) => ({ resource: write.resource, id: write.id, record: getRecord(database, write) }));
  const currentRecords = [...staleRecords, ...listUnseenChildren(context, deletes)];
  if (currentRecords[0]) {
    throw new HttpError(409, 'stale_write', { currentRecord: currentRecords[0].record, currentRecords });
  }
}

function buildServerFields({ user, getNowMs }: WriteContext, tripId: string | null, write: RecordWrite) {
  const authorFields = { tripId, authorId: user.id, createdAt: new Date(getNowMs()).toISOString() };
  switch (write.resource) {
    case 'trips':
      return { ownerId: user.id, revision: 0, createdByAi: false };
    case 'phrases':
      return { tripId, userId: user.id };
    case 'albumEntries': {
      const { photoId } = write.fields as { photoId?: string };
      return { ...authorFields, blobUrl: photoId ? `/trips/${tripId}/photos/${photoId}` : null };
    }
    case 'comments':
      return authorFields;
    default:
      return { tripId };
  }
}

function buildNextVersion({ user, getNowMs }: WriteContext, record?: AnyRecord) {
  const updatedAtMs = Math.max(getNowMs(), record ? Date.parse(record.updatedAt) + 1 : 0);
  return { updatedAt: new Date(updatedAtMs).toISOString(), updatedBy: user.id };
}

function applyWrite(context: WriteContext, tripId: string | null, write: RecordWrite): AnyRecord | null {
  const table = getTable(context.database, write.resource);
  if (write.action === 'create') {
    if (table.some(({ id }) => id === write.id)) throw new HttpError(409, 'id_in_use');
    const serverFields = { id: write.id, ...buildServerFields(context, tripId, write) };
    const createdRecord = { ...write.fields, ...serverFields, ...buildNextVersion(context) } as AnyRecord;
    table.push(createdRecord);
    return createdRecord;
  }
  const record = getRecord(context.database, write);
  if (write.action === 'update')
    return Object.assign(record, write.fields, buildNextVersion(context, record));
  table.splice(table.indexOf(record), 1);
  return null;
}

function cascadeDeletes(database: Database, deletes: RecordWrite[]) {
  database.options = database.options.filter((option) => !hasRow(deletes, option.branchId));
  database.comments = database.comments.filter((comment) => !hasRow(deletes, comment.entryId));
  for (const todo of database.todos) if (hasRow(deletes, todo.itemId)) todo.itemId = null;
  for (const branch of database.branches)
    if (hasRow(deletes, branch.chosenOptionId)) branch.chosenOptionId = null;
}

function assertReferences({ items, branches, options }: Database, tripId: string | null) {
  const optionIds = [
    ...selectTripRows(items, tripId).map((item) => item.optionId),
    ...selectTripRows(branches, tripId).map((branch) => branch.chosenOptionId),
  ];
  const hasMissingOption = optionIds.some((optionId) => optionId && !hasRow(options, optionId));
  const hasMissingBranch = options.some((option) => !hasRow(branches, option.branchId));
  if (hasMissingOption || hasMissingBranch) throw new HttpError(422, 'invalid_reference');
}

/** Stores `writes` with the real server's version check, cascades and reference check. */
export function writeRecords(
  context: WriteContext,
  tripId: string | null,
  writes: RecordWrite[],
): StoredRecord[] {
  const { database } = context;
  assertVersions(context, writes);
  const results = writes.map((write) => ({
    resource: write.resource,
    id: write.id,
    record: applyWrite(context, tripId, write),
  }));
  cascadeDeletes(
    database,
    writes.filter((write) => write.action === 'delete'),
  );
  assertReferences(database, tripId);
  return results;
}

export function writeRecord<Row extends AnyRecord>(
  context: WriteContext,
  tripId: string | null,
  write: RecordWrite,
) {
  return writeRecords(context, tripId, [write])[0]?.record as Row;
}
