import type { AlbumEntry, Branch, Comment, CostLine, Item, Option, Phrase, Todo, Trip } from '@/api/types';

export interface RecordByResource {
  trips: Trip;
  items: Item;
  branches: Branch;
  options: Option;
  costLines: CostLine;
  todos: Todo;
  phrases: Phrase;
  albumEntries: AlbumEntry;
  comments: Comment;
}

export type Resource = keyof RecordByResource;

/** Fields that the server sets and a change never carries. */
export const SERVER_FIELD_NAMES = [
  'id',
  'tripId',
  'updatedAt',
  'updatedBy',
  'createdAt',
  'ownerId',
  'authorId',
  'userId',
  'revision',
  'createdByAi',
  'blobUrl',
  'memberCount',
] as const;

export type RecordFields<R extends Resource> = Omit<RecordByResource[R], (typeof SERVER_FIELD_NAMES)[number]>;

/** The `updatedAt` of a record with values that the server has never held, such as a pending create. */
export const UNSYNCED_UPDATED_AT = '';

export interface CreateChange<R extends Resource> {
  action: 'create';
  resource: R;
  id: string;
  fields: RecordFields<R>;
}

export interface UpdateChange<R extends Resource> {
  action: 'update';
  resource: R;
  id: string;
  /** The version that the user saw. */
  updatedAt: string;
  fields: Partial<RecordFields<R>>;
  /** The values that the user saw, for the same keys as `fields`. */
  previousFields: Partial<RecordFields<R>>;
  /** The whole record as the user saw it, which is the common ancestor in a merge. */
  baseFields: RecordFields<R>;
}

export interface DeleteChange<R extends Resource> {
  action: 'delete';
  resource: R;
  id: string;
  updatedAt: string;
  previousFields: RecordFields<R>;
}

export type ResourceChange<R extends Resource> = CreateChange<R> | UpdateChange<R> | DeleteChange<R>;

/** Sets the current user's vote, or withdraws it if `optionId` is null. A vote has no version. */
export interface VoteChange {
  action: 'vote';
  resource: 'votes';
  branchId: string;
  optionId: string | null;
  previousOptionId: string | null;
}

export type AnyResourceChange = { [R in Resource]: ResourceChange<R> }[Resource];

/** An update or delete, which names the version that it replaces. */
export type VersionedChange = Exclude<AnyResourceChange, { action: 'create' }>;

export type RecordChange = AnyResourceChange | VoteChange;

export type AnyRecord = RecordByResource[Resource];

/** The fields of a record of any resource, for code that handles them by name. */
export type FieldValues = Record<string, unknown>;

/** A record as the server holds it; `record` is null if it was deleted. */
export interface StoredRecord {
  resource: Resource;
  id: string;
  record: AnyRecord | null;
}

/** One user edit. It holds at most one change per record and applies whole or not at all. */
export interface ChangeSet {
  id: string;
  changes: RecordChange[];
}
