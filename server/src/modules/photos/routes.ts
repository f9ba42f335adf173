import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../../errors.js';
import { limits } from '../../limits.js';
import { tripParamsSchema } from '../trips/schemas.js';
import { setRevisionHeader } from '../writes/http.js';
import type { PhotoDependencies } from './files.js';
import {
  binarySchema,
  photoParamsSchema,
  photoQuerySchema,
  photoSchema,
  uploadPhotoSchema,
} from './schemas.js';
import { downloadPhoto, uploadPhoto } from './service.js';
import { createUploadLimiter } from './uploadLimiter.js';

/** Replaces the plugin's `attachFieldsToBody`, which answers 500 for a malformed form. */
async function parseMultipartBody(request: FastifyRequest): Promise<void> {
  // The parser would wait for ever on a connection that closed during an earlier hook.
  if (request.raw.destroyed) throw new ApiError('bad_request', 'The client closed the connection');

  const body: Record<string, unknown> = {};
  try {
    for await (const part of request.parts()) {
      body[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (cause) {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ApiError('photo_too_large', `file must not exceed ${limits.photoBytes} bytes`);
    }
    throw new ApiError('bad_request', 'The body must be multipart/form-data with id and file', { cause });
  }
  request.body = body;
}

export const photoRoutes: FastifyPluginAsyncZod<PhotoDependencies> = async (app, dependencies) => {
  await app.register(multipart, {
    limits: { fileSize: limits.photoBytes, files: 1, fields: 4, fieldSize: 100 },
  });
  const { reserveMemory, releaseMemory } = createUploadLimiter();

  app.post(
    '/trips/:tripId/photos',
    {
      preValidation: [reserveMemory, parseMultipartBody],
      // Unlike onResponse, this hook also runs if the client has disconnected.
      onSend: releaseMemory,
      schema: {
        operationId: 'uploadPhoto',
        consumes: ['multipart/form-data'],
        params: tripParamsSchema,
        body: uploadPhotoSchema,
        response: { 201: photoSchema },
      },
    },
    async (request, reply) => {
      const upload = { ...request.body, tripId: request.params.tripId, authorId: request.user.id };
      const outcome = await uploadPhoto(dependencies, upload);
      setRevisionHeader(reply, outcome);
      return reply.status(201).send(outcome.result);
    },
  );

  app.get(
    '/trips/:tripId/photos/:photoId',
    {
      // A route's own config gives it its own counter, so that scrolling an album cannot block edits.
      config: { rateLimit: {} },
      schema: {
        operationId: 'downloadPhoto',
        params: photoParamsSchema,
        querystring: photoQuerySchema,
        response: { 200: { content: { 'image/jpeg': { schema: binarySchema } } } },
      },
    },
    async (request, reply) => {
      const { tripId, photoId } = request.params;
      const content = await downloadPhoto(dependencies, { tripId, id: photoId }, request.query.size);
      return reply
        .type('image/jpeg')
        .header('Cache-Control', 'private, max-age=31536000, immutable')
        .send(content);
    },
  );
};
