import type { AxiosRequestConfig } from 'axios';
import { compact, kebabCase } from 'es-toolkit';

import { hasAmount, isVersionedChange } from '@/domain/changes/inspectChanges';
import {
  UNSYNCED_UPDATED_AT,
  type AnyRecord,
  type AnyResourceChange,
  type ChangeSet,
  type RecordChange,
  type StoredRecord,
  type VoteChange,
} from '@/domain/changes/types';

import type { ApiError } from './ApiError';
import type { ApiClient } from './client';

/** A version that no record has. Sending it makes the server answer with the current record. */
const UNKNOWN_VERSION = '1970-01-01T00:00:00.000Z';

export interface Acknowledgement {
  /** The trip revision that the write produced; 0 for a write outside a trip. */
  revision: number;
  results: StoredRecord[];
}

function getVersion({ updatedAt }: { updatedAt: string }): string {
  return updatedAt === UNSYNCED_UPDATED_AT ? UNKNOWN_VERSION : updatedAt;
}

export function getCollectionPath(resource: AnyResourceChange['resource'], tripId: string | null): string {
  const isTopLevel = resource === 'trips' || resource === 'phrases';
  return isTopLevel ? `/${resource}` : `/trips/${tripId}/${kebabCase(resource)}`;
}

function buildVoteRequest({ branchId, optionId }: VoteChange, tripId: string | null): AxiosRequestConfig {
  const url = `/trips/${tripId}/branches/${branchId}/vote`;
  return optionId === null ? { method: 'DELETE', url } : { method: 'PUT', url, data: { optionId } };
}

function buildSingleRequest(change: RecordChange, tripId: string | null): AxiosRequestConfig {
  if (change.action === 'vote') return buildVoteRequest(change, tripId);
  const path = getCollectionPath(change.resource, tripId);
  const url = `${path}/${change.id}`;
  switch (change.action) {
    case 'create': {
      const scopeFields = change.resource === 'phrases' && tripId ? { tripId } : {};
      return { method: 'POST', url: path, data: { ...change.fields, ...scopeFields, id: change.id } };
    }
    case 'update':
      return { method: 'PATCH', url, data: { ...change.fields, updatedAt: getVersion(change) } };
    case 'delete':
      return { method: 'DELETE', url, params: { updatedAt: getVersion(change) } };
  }
}

function buildBatchEntry(change: AnyResourceChange): object {
  const { resource, action, id } = change;
  return {
    resource,
    action,
    id,
    updatedAt: isVersionedChange(change) ? getVersion(change) : undefined,
    fields: change.action === 'delete' ? undefined : change.fields,
  };
}

/** Sends `changeSet` as one request. Its ID is the idempotency key, so a repeat is stored only once. */
export async function sendChangeSet(
  api: ApiClient,
  { id, changes }: ChangeSet,
  trip: { id: string; currency: string } | null,
  signal: AbortSignal,
): Promise<Acknowledgement> {
  const resourceChanges = changes.filter((change) => change.action !== 'vote');
  const singleChange = changes.length === 1 ? changes[0] : undefined;
  const request = singleChange
    ? buildSingleRequest(singleChange, trip?.id ?? null)
    : {
        method: 'POST',
        url: `/trips/${trip?.id}/batch`,
        data: { changes: resourceChanges.map(buildBatchEntry) },
      };
  const currencyHeader = trip && changes.some(hasAmount) ? { 'Trip-Currency': trip.currency } : {};

  const { data, headers } = await api.request({
    ...request,
    headers: { 'Idempotency-Key': id, ...currencyHeader },
    signal,
  });

  const results = singleChange
    ? resourceChanges.map(({ resource, id: recordId }) => ({ resource, id: recordId, record: data || null }))
    : data.results;
  return { revision: Number(headers['trip-revision'] ?? 0), results };
}

/** Returns the server's current version of each record that made the write fail with `stale_write`. */
export function getCurrentRecords({ details }: ApiError): AnyRecord[] {
  const { currentRecord, currentRecords } = details as {
    currentRecord?: AnyRecord;
    currentRecords?: StoredRecord[];
  };
  return compact(currentRecords?.map(({ record }) => record) ?? [currentRecord]);
}
