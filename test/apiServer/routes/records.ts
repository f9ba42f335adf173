import type { operations } from '@/api/schema';
import type { RecordByResource } from '@/domain/changes/types';

import { defineRoute } from '../defineRoute';
import { writeRecord, writeRecords } from '../writeRecords';

const RECORD_COLLECTIONS = [
  { resource: 'items', path: '/trips/{tripId}/items' },
  { resource: 'branches', path: '/trips/{tripId}/branches' },
  { resource: 'options', path: '/trips/{tripId}/options' },
  { resource: 'costLines', path: '/trips/{tripId}/cost-lines' },
  { resource: 'todos', path: '/trips/{tripId}/todos' },
  { resource: 'albumEntries', path: '/trips/{tripId}/album-entries' },
  { resource: 'comments', path: '/trips/{tripId}/comments' },
] as const;

type TripRecord = RecordByResource[(typeof RECORD_COLLECTIONS)[number]['resource']];
type BatchResults = operations['applyBatch']['responses'][200]['content']['application/json']['results'];

export const recordRoutes = [
  ...RECORD_COLLECTIONS.flatMap(({ resource, path }) => [
    defineRoute('post', path, (context) => {
      const { id, ...fields } = context.body;
      context.setStatus(201);
      return writeRecord<TripRecord>(context, context.params.tripId, {
        resource,
        action: 'create',
        id,
        fields,
      });
    }),

    defineRoute('patch', `${path}/{recordId}`, (context) => {
      const { tripId, recordId: id } = context.params;
      const { updatedAt, ...fields } = context.body;
      return writeRecord<TripRecord>(context, tripId, { resource, action: 'update', id, updatedAt, fields });
    }),

    defineRoute('delete', `${path}/{recordId}`, (context) => {
      const { tripId, recordId: id } = context.params;
      writeRecord(context, tripId, { resource, action: 'delete', id, updatedAt: context.query.updatedAt });
    }),
  ]),

  defineRoute('post', '/trips/{tripId}/batch', (context) => ({
    results: writeRecords(context, context.params.tripId, context.body.changes) as BatchResults,
  })),
];
