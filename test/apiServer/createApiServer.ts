import { randomUUID } from 'node:crypto';

import { cloneDeep, pull } from 'es-toolkit';

import type { TripSnapshot, User } from '@/api/types';
import { getRecordFields } from '@/domain/changes/buildChanges';
import type { AnyRecord, RecordByResource, RecordFields, Resource } from '@/domain/changes/types';

import { buildUser, OTHER_USER_ID } from '../factories';
import { createAdapter } from './axiosTransport';
import { createDatabase, deleteMember, getTrip, insertSnapshot, readSnapshot } from './database';
import { buildErrorResponse, handleRequest, type ApiRequest, type ApiResponse } from './handleRequest';
import { HttpError } from './HttpError';
import { writeRecords, type RecordWrite } from './writeRecords';

const STATUS_BY_FAULT_CODE = {
  validation_failed: 400,
  unauthorized: 401,
  forbidden: 403,
  payload_too_large: 413,
  photo_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const;

/** What a proxy's filter or a captive portal sends in place of the API server. */
const HTML_403_RESPONSE = {
  status: 403,
  headers: { 'content-type': 'text/html' },
  body: '<h1>Forbidden</h1>',
};

type Fault = keyof typeof STATUS_BY_FAULT_CODE | 'html_403' | HttpError;

/** An absent property matches every request. A string `path` must match whole. */
interface RequestMatcher {
  method?: string;
  path?: string | RegExp;
  query?: Record<string, string>;
}

interface Interceptor {
  matcher: RequestMatcher;
  isOnce: boolean;
  respond: (request: ApiRequest) => Promise<ApiResponse | null>;
}

function isMatch({ method, path, query = {} }: RequestMatcher, request: ApiRequest) {
  const isSamePath = typeof path === 'string' ? path === request.path : (path?.test(request.path) ?? true);
  const hasQuery = Object.entries(query).every(([name, value]) => request.query[name] === value);
  return isSamePath && hasQuery && (!method || method.toUpperCase() === request.method);
}

function buildFaultResponse(fault: Fault): ApiResponse {
  if (fault === 'html_403') return HTML_403_RESPONSE;
  return buildErrorResponse(
    typeof fault === 'string' ? new HttpError(STATUS_BY_FAULT_CODE[fault], fault) : fault,
  );
}

/** Creates an in-memory stand-in for the API server. The app reaches it through `adapter`. */
export function createApiServer({ getNowMs = Date.now } = {}) {
  const database = createDatabase();
  const state = { database, responseByIdempotencyKey: new Map(), getNowMs };
  const interceptors: Interceptor[] = [];

  function addInterceptor(interceptor: Interceptor) {
    interceptors.push(interceptor);
    return () => void pull(interceptors, [interceptor]);
  }

  async function respond(request: ApiRequest): Promise<ApiResponse | null> {
    if (server.isOffline) return null;
    server.requests.push(request);
    const interceptor = interceptors.find(({ matcher }) => isMatch(matcher, request));
    if (interceptor?.isOnce) pull(interceptors, [interceptor]);
    return interceptor ? interceptor.respond(request) : handleRequest(state, request);
  }

  function writeAsUser(userId: string, record: AnyRecord | undefined, write: RecordWrite) {
    if (!record) throw new Error(`id (${write.id}) names no record of ${write.resource}`);
    const tripId = 'tripId' in record ? record.tripId : record.id;
    if (tripId) getTrip(database, tripId).revision += 1;
    writeRecords({ database, user: { id: userId }, getNowMs }, tripId, [write]);
  }

  function findRecord(resource: Resource, id: string) {
    return database[resource].find((record) => record.id === id);
  }

  const server = {
    adapter: createAdapter(respond),
    database,
    /** Every request that arrived, in order. */
    requests: [] as ApiRequest[],
    /** While true, no request arrives. */
    isOffline: false,

    seedUser(user: User) {
      database.users = [...database.users.filter(({ id }) => id !== user.id), { ...user }];
    },

    /** Stores the trip, and an account for each member who has none. */
    seedTrip(snapshot: TripSnapshot) {
      insertSnapshot(database, cloneDeep(snapshot));
      for (const { userId: id, displayName } of snapshot.members) {
        if (database.users.some((user) => user.id === id)) continue;
        database.users.push(
          buildUser({ id, displayName, email: `${displayName.toLowerCase()}@example.com` }),
        );
      }
    },

    /** Stores records that no snapshot holds: album entries, comments and private phrases. */
    seedRecords<R extends Resource>(resource: R, records: RecordByResource[R][]) {
      (database[resource] as AnyRecord[]).push(...cloneDeep(records));
    },

    createToken(userId: string, platform: 'ios' | 'android' = 'ios') {
      const token = randomUUID();
      database.sessions.push({ token, userId, platform });
      return token;
    },

    getSnapshot: (tripId: string) => cloneDeep(readSnapshot(database, tripId)),

    /** This and the next two write as another member's phone would. */
    createRecord<R extends Resource>(resource: R, record: RecordByResource[R], userId = OTHER_USER_ID) {
      writeAsUser(userId, record, {
        resource,
        action: 'create',
        id: record.id,
        fields: getRecordFields<R>(record),
      });
    },

    updateRecord<R extends Resource>(
      resource: R,
      id: string,
      fields: Partial<RecordFields<R>>,
      userId = OTHER_USER_ID,
    ) {
      writeAsUser(userId, findRecord(resource, id), { resource, action: 'update', id, fields });
    },

    deleteRecord(resource: Resource, id: string, userId = OTHER_USER_ID) {
      writeAsUser(userId, findRecord(resource, id), { resource, action: 'delete', id });
    },

    removeMember(tripId: string, userId: string) {
      deleteMember(database, tripId, userId);
      getTrip(database, tripId).revision += 1;
    },

    failNextRequest(matcher: RequestMatcher, fault: Fault) {
      addInterceptor({ matcher, isOnce: true, respond: async () => buildFaultResponse(fault) });
    },

    /** Returns the function that ends the fault. */
    failRequests(matcher: RequestMatcher, fault: Fault) {
      return addInterceptor({ matcher, isOnce: false, respond: async () => buildFaultResponse(fault) });
    },

    /** Handles the next matching request, and loses its response. */
    dropNextResponse(matcher: RequestMatcher) {
      async function dropResponse(request: ApiRequest) {
        handleRequest(state, request);
        return null;
      }
      addInterceptor({ matcher, isOnce: true, respond: dropResponse });
    },

    /** Handles matching requests at once, and delivers their responses when the returned function is called. */
    holdResponses(matcher: RequestMatcher) {
      const deliveries: (() => void)[] = [];
      function holdResponse(request: ApiRequest) {
        const response = handleRequest(state, request);
        return new Promise<ApiResponse>((resolve) => deliveries.push(() => resolve(response)));
      }
      const removeInterceptor = addInterceptor({ matcher, isOnce: false, respond: holdResponse });
      return () => {
        removeInterceptor();
        for (const deliverResponse of deliveries) deliverResponse();
      };
    },
  };
  return server;
}

export type ApiServer = ReturnType<typeof createApiServer>;
