import { cloneDeep } from 'es-toolkit';

import { getTrip, hasMember, type Database } from './database';
import type { Route, RouteContext } from './defineRoute';
import { HttpError } from './HttpError';
import { aiRoutes } from './routes/ai';
import { albumRoutes } from './routes/album';
import { authRoutes } from './routes/auth';
import { memberRoutes } from './routes/members';
import { notificationRoutes } from './routes/notifications';
import { photoRoutes } from './routes/photos';
import { phraseRoutes } from './routes/phrases';
import { placeRoutes } from './routes/places';
import { recordRoutes } from './routes/records';
import { tripOperationRoutes } from './routes/tripOperations';
import { tripRoutes } from './routes/trips';
import { voteRoutes } from './routes/votes';

const routes: Route[] = [
  ...aiRoutes,
  ...albumRoutes,
  ...authRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...photoRoutes,
  ...phraseRoutes,
  ...placeRoutes,
  ...recordRoutes,
  ...tripOperationRoutes,
  ...tripRoutes,
  ...voteRoutes,
];

export interface ApiRequest extends Pick<RouteContext, 'query' | 'headers' | 'body'> {
  /** In upper case. */
  method: string;
  path: string;
}

export interface ApiResponse {
  status: number;
  headers: Record<string, string>;
  body: unknown;
}

interface ServerState {
  database: Database;
  responseByIdempotencyKey: Map<string, ApiResponse>;
  getNowMs: () => number;
}

export function buildErrorResponse({ status, code, message, details }: HttpError): ApiResponse {
  return { status, headers: {}, body: { code, message, ...details } };
}

function matchRoute({ method, path }: ApiRequest) {
  const route = routes.find(
    (candidate) => candidate.method === method.toLowerCase() && candidate.pattern.test(path),
  );
  if (!route) throw new HttpError(404, 'route_not_found');
  return { route, params: { ...route.pattern.exec(path)?.groups } };
}

function findUser({ sessions, users }: Database, token: string) {
  const session = sessions.find((candidate) => candidate.token === token);
  return users.find(({ id }) => id === session?.userId);
}

function assertTripAccess({ database, user, params: { tripId }, headers }: RouteContext) {
  if (!tripId) return;
  if (!hasMember(database, tripId, user.id)) throw new HttpError(404, 'trip_not_found');
  const currency = headers['trip-currency'];
  if (currency && currency !== getTrip(database, tripId).currency)
    throw new HttpError(409, 'currency_changed');
}

/** Returns the trip that a write changes, also where its path does not name one. */
function findWrittenTripId({ database, params, body }: RouteContext, path: string) {
  const { id, tripId } = (body ?? {}) as { id?: string; tripId?: string };
  if (path === '/trips') return id;
  if (path === '/phrases') return tripId;
  return params.tripId ?? database.phrases.find((phrase) => phrase.id === params.id)?.tripId;
}

function runRoute(
  { database, responseByIdempotencyKey, getNowMs }: ServerState,
  request: ApiRequest,
): ApiResponse {
  const { route, params } = matchRoute(request);
  const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
  const user = findUser(database, token);
  if (!user && !route.isPublic) throw new HttpError(401, 'unauthorized');

  const idempotencyKey = request.headers['idempotency-key'];
  const storedResponse = idempotencyKey && responseByIdempotencyKey.get(idempotencyKey);
  if (storedResponse) return storedResponse;

  let status: number | undefined;
  const setStatus = (value: number) => void (status = value);
  const context: RouteContext = { ...request, database, user: user!, token, params, getNowMs, setStatus };
  assertTripAccess(context);
  const writtenTripId = request.method === 'GET' ? undefined : findWrittenTripId(context, request.path);
  const body = route.handle(context);

  const writtenTrip = database.trips.find(({ id }) => id === writtenTripId);
  if (writtenTrip) writtenTrip.revision += 1;
  const response: ApiResponse = {
    status: status ?? (body === undefined ? 204 : 200),
    headers: writtenTrip ? { 'trip-revision': String(writtenTrip.revision) } : {},
    body: cloneDeep(body),
  };
  if (idempotencyKey) responseByIdempotencyKey.set(idempotencyKey, response);
  return response;
}

/**
 * Answers `request` as one transaction. It checks the token, the membership and the currency, replays a
 * repeated idempotency key, and increments the revision of a written trip, so that a route does none of that.
 */
export function handleRequest(state: ServerState, request: ApiRequest): ApiResponse {
  const backup = request.method === 'GET' ? {} : cloneDeep(state.database);
  try {
    return runRoute(state, request);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    Object.assign(state.database, backup);
    return buildErrorResponse(error);
  }
}
