import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import {
  albumEntries,
  branches,
  comments,
  costLines,
  items,
  options,
  phrases,
  todos,
} from '../../db/schema/records.js';
import { limits } from '../../limits.js';
import type { Write } from '../writes/types.js';
import {
  albumEntryFieldsSchema,
  albumEntryUpdateSchema,
  branchFieldsSchema,
  commentFieldsSchema,
  costLineFieldsSchema,
  itemFieldsSchema,
  optionFieldsSchema,
  phraseFieldsSchema,
  todoFieldsSchema,
} from './inputSchemas.js';
import {
  albumEntrySchema,
  branchSchema,
  commentSchema,
  costLineSchema,
  itemSchema,
  optionSchema,
  phraseSchema,
  todoSchema,
} from './schemas.js';

/** Every kind of editable record. The routes, the batch schema and the write path derive from this. */
export const resources = {
  items: {
    table: items,
    recordSchema: itemSchema,
    createSchema: itemFieldsSchema,
    updateSchema: itemFieldsSchema.partial(),
    maxCount: limits.itemsPerTrip,
    limitErrorCode: 'too_many_items',
  },
  branches: {
    table: branches,
    recordSchema: branchSchema,
    createSchema: branchFieldsSchema,
    updateSchema: branchFieldsSchema.partial(),
    maxCount: limits.branchesPerTrip,
    limitErrorCode: 'too_many_branches',
  },
  options: {
    table: options,
    recordSchema: optionSchema,
    createSchema: optionFieldsSchema,
    updateSchema: optionFieldsSchema.omit({ branchId: true }).partial(),
    maxCount: limits.branchesPerTrip * limits.optionsPerBranch,
    limitErrorCode: 'too_many_options',
  },
  costLines: {
    table: costLines,
    recordSchema: costLineSchema,
    createSchema: costLineFieldsSchema,
    updateSchema: costLineFieldsSchema.partial(),
    maxCount: limits.costLinesPerTrip,
    limitErrorCode: 'too_many_cost_lines',
  },
  todos: {
    table: todos,
    recordSchema: todoSchema,
    createSchema: todoFieldsSchema,
    updateSchema: todoFieldsSchema.partial(),
    maxCount: limits.todosPerTrip,
    limitErrorCode: 'too_many_todos',
  },
  phrases: {
    table: phrases,
    recordSchema: phraseSchema,
    createSchema: phraseFieldsSchema,
    updateSchema: phraseFieldsSchema.partial(),
    maxCount: limits.phrasesPerTrip,
    limitErrorCode: 'too_many_phrases',
  },
  albumEntries: {
    table: albumEntries,
    recordSchema: albumEntrySchema,
    createSchema: albumEntryFieldsSchema,
    updateSchema: albumEntryUpdateSchema,
    maxCount: limits.albumEntriesPerTrip,
    limitErrorCode: 'too_many_album_entries',
  },
  comments: {
    table: comments,
    recordSchema: commentSchema,
    createSchema: commentFieldsSchema,
    updateSchema: commentFieldsSchema.omit({ entryId: true }).partial(),
    maxCount: limits.commentsPerTrip,
    limitErrorCode: 'too_many_comments',
  },
} as const;

type Resources = typeof resources;

export type ResourceName = keyof Resources;
export type RecordOf<Name extends ResourceName> = z.infer<Resources[Name]['recordSchema']>;
export type CreateFields<Name extends ResourceName> = z.infer<Resources[Name]['createSchema']>;
export type UpdateFields<Name extends ResourceName> = z.infer<Resources[Name]['updateSchema']>;
export type AnyRecord = RecordOf<ResourceName>;

export const resourceNames = Object.keys(resources) as ResourceName[];

/** Matches the records that `write` can reach: those of its trip, or else the user's private phrases. */
export function isInWriteScope({ trip, userId }: Write, resource: ResourceName): SQL | undefined {
  return trip ? eq(resources[resource].table.tripId, trip.id) : isPrivatePhraseOf(userId);
}

export function isPrivatePhraseOf(userId: string): SQL | undefined {
  return and(isNull(phrases.tripId), eq(phrases.userId, userId));
}
