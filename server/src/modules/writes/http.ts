import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { currencySchema } from '../../schemas/fields.js';
import { runTripWrite } from './service.js';
import type { TripWrite, WriteOrigin } from './types.js';

export const writeHeadersSchema = z.object({
  'idempotency-key': z.string().min(1).max(100).optional(),
  'trip-currency': currencySchema.optional(),
});

interface WriteRequest {
  method: string;
  url: string;
  headers: z.infer<typeof writeHeadersSchema>;
  user: { id: string };
}

export function getWriteOrigin({ method, url, headers, user }: WriteRequest): WriteOrigin {
  const key = headers['idempotency-key'];
  const [path] = url.split('?');
  return {
    userId: user.id,
    idempotency: key ? { key, operation: `${method} ${path}` } : undefined,
    expectedCurrency: headers['trip-currency'],
  };
}

export function setRevisionHeader(reply: FastifyReply, { revision }: { revision: number | null }): void {
  if (revision !== null) reply.header('Trip-Revision', revision);
}

/** Calls `runTripWrite` with the request's trip and headers, and sets the Trip-Revision response header. */
export async function handleTripWrite<Result>(
  database: Database,
  request: WriteRequest & { params: { tripId: string } },
  reply: FastifyReply,
  performWrite: (write: TripWrite) => Promise<Result>,
): Promise<Result> {
  const outcome = await runTripWrite(database, request.params.tripId, getWriteOrigin(request), performWrite);
  setRevisionHeader(reply, outcome);
  return outcome.result;
}
