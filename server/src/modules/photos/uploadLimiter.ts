import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';

/** A small file can still encode to two JPEGs of about this size. */
const MIN_RESERVED_BYTES = 1024 * 1024;

interface UploadLimiter {
  /** Throws `too_many_uploads`, before the body is read, if `request` would exceed the limit. */
  reserveMemory: (request: FastifyRequest) => Promise<void>;
  releaseMemory: (request: FastifyRequest) => Promise<void>;
}

function getReservedBytes({ headers }: FastifyRequest): number {
  const declaredBytes = Number(headers['content-length'] ?? limits.photoBytes);
  return Math.min(Math.max(declaredBytes, MIN_RESERVED_BYTES), limits.photoBytes);
}

/** Returns the route hooks that keep the running uploads within `limits.concurrentUploadBytes`. */
export function createUploadLimiter(): UploadLimiter {
  const runningRequests = new Set<FastifyRequest>();

  return {
    async reserveMemory(request) {
      const totalBytes = [...runningRequests, request]
        .map(getReservedBytes)
        .reduce((sum, bytes) => sum + bytes);
      if (totalBytes > limits.concurrentUploadBytes) {
        throw new ApiError(
          'too_many_uploads',
          `Concurrent uploads must not exceed ${limits.concurrentUploadBytes} bytes; retry the request`,
        );
      }
      runningRequests.add(request);
    },
    async releaseMemory(request) {
      runningRequests.delete(request);
    },
  };
}
