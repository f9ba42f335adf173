import { selectTripRows } from '../database';
import { defineRoute } from '../defineRoute';
import { selectPage } from '../selectPage';

export const albumRoutes = [
  defineRoute('get', '/trips/{tripId}/album-entries', ({ database, params, query }) =>
    selectPage(selectTripRows(database.albumEntries, params.tripId), query),
  ),

  defineRoute('get', '/trips/{tripId}/comments', ({ database, params, query }) =>
    selectPage(selectTripRows(database.comments, params.tripId), query),
  ),
];
