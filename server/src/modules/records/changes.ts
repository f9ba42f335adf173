import { z } from 'zod';
import { limits } from '../../limits.js';
import { createListSchema, idSchema, instantSchema } from '../../schemas/fields.js';
import {
  resourceNames,
  resources,
  type CreateFields,
  type RecordOf,
  type ResourceName,
  type UpdateFields,
} from './resources.js';

export interface CreateChange<Name extends ResourceName = ResourceName> {
  resource: Name;
  action: 'create';
  id: string;
  fields: CreateFields<Name>;
}

export interface UpdateChange<Name extends ResourceName = ResourceName> {
  resource: Name;
  action: 'update';
  id: string;
  updatedAt: string;
  fields: UpdateFields<Name>;
}

export interface DeleteChange<Name extends ResourceName = ResourceName> {
  resource: Name;
  action: 'delete';
  id: string;
  updatedAt: string;
}

export type RecordChange<Name extends ResourceName = ResourceName> =
  CreateChange<Name> | UpdateChange<Name> | DeleteChange<Name>;

/** A change with its record before and after. Checking `resource` and `action` narrows both. */
export type AppliedChange = {
  [Name in ResourceName]: { resource: Name; id: string } & (
    | { action: 'create'; previous: null; record: RecordOf<Name> }
    | { action: 'update'; previous: RecordOf<Name>; record: RecordOf<Name> }
    | { action: 'delete'; previous: RecordOf<Name>; record: null }
  );
}[ResourceName];

type ChangeSchema = z.ZodType<RecordChange> & z.core.$ZodTypeDiscriminable;

function createChangeSchema(name: ResourceName): ChangeSchema {
  const { createSchema, updateSchema } = resources[name];
  const targetSchema = z.object({ resource: z.literal(name), id: idSchema });

  return z.discriminatedUnion('action', [
    targetSchema.extend({ action: z.literal('create'), fields: createSchema }),
    targetSchema.extend({ action: z.literal('update'), updatedAt: instantSchema, fields: updateSchema }),
    targetSchema.extend({ action: z.literal('delete'), updatedAt: instantSchema }),
  ]);
}

const changeSchema = z.discriminatedUnion(
  'resource',
  resourceNames.map(createChangeSchema) as [ChangeSchema, ...ChangeSchema[]],
);

export const batchSchema = z.object({
  changes: createListSchema(changeSchema, limits.changesPerBatch).refine(
    (changes) => new Set(changes.map(({ id }) => id)).size === changes.length,
    'must hold at most one change per id',
  ),
});

export const anyRecordSchema = z.union(resourceNames.map((name) => resources[name].recordSchema));

export const changeResultSchema = z.object({
  resource: z.enum(resourceNames),
  id: z.string(),
  record: anyRecordSchema.nullable(),
});

export const batchResultSchema = z.object({ results: z.array(changeResultSchema) });

export type BatchResult = z.infer<typeof batchResultSchema>;
