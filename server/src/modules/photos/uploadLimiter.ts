import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';

/** A small file can still encode to two JPEGs of about this size. */
const MIN_RESERVED_BYTES = 1024 * 1024;

interface UploadLimiter {
  /** Throws, before the body is read, if `request` would exceed its user's limit or the process's. */
  reserveMemory: (request: FastifyRequest) => Promise<void>;
  releaseMemory: (request: FastifyRequest) => Promise<void>;
}

function getReservedBytes({ headers }: FastifyRequest): number {
  const declaredBytes = Number(headers['content-length'] ?? limits.photoBytes);
  return Math.min(Math.max(declaredBytes, MIN_RESERVED_BYTES), limits.photoBytes);
}

function sumReservedBytes(requests: FastifyRequest[]): number {
  return requests.reduce((sum, request) => sum + getReservedBytes(request), 0);
}

/** Returns the route hooks that limit the memory of the running uploads, per user and per process. */
export function createUploadLimiter(): UploadLimiter {
  const runningRequests = new Set<FastifyRequest>();

  return {
    async reserveMemory(request) {
      const requests = [...runningRequests, request];
      const userRequests = requests.filter(({ user }) => user.id === request.user.id);
      if (sumReservedBytes(userRequests) > limits.concurrentUploadBytesPerUser) {
        throw new ApiError(
          'rate_limited',
          `Concurrent uploads per user must not exceed ${limits.concurrentUploadBytesPerUser} bytes; retry the request`,
        );
      }
      if (sumReservedBytes(requests) > limits.concurrentUploadBytes) {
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
