import type { Phrase } from '@/api/types';

import { selectTripRows } from '../database';
import { defineRoute } from '../defineRoute';
import { writeRecord } from '../writeRecords';

const resource = 'phrases';

export const phraseRoutes = [
  defineRoute('get', '/phrases', ({ database, user }) => ({
    data: selectTripRows(database.phrases, null).filter(({ userId }) => userId === user.id),
    nextCursor: null,
  })),

  defineRoute('post', '/phrases', (context) => {
    const { id, tripId = null, ...fields } = context.body;
    context.setStatus(201);
    return writeRecord<Phrase>(context, tripId, { resource, action: 'create', id, fields });
  }),

  defineRoute('patch', '/phrases/{id}', (context) => {
    const { updatedAt, ...fields } = context.body;
    return writeRecord<Phrase>(context, null, {
      resource,
      action: 'update',
      ...context.params,
      updatedAt,
      fields,
    });
  }),

  defineRoute('delete', '/phrases/{id}', (context) => {
    writeRecord(context, null, {
      resource,
      action: 'delete',
      ...context.params,
      updatedAt: context.query.updatedAt,
    });
  }),
];
