import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema } from '../../schemas/pagination.js';
import { noContentSchema } from '../../schemas/responseFields.js';
import { tripSnapshotSchema } from '../trips/schemas.js';
import { setRevisionHeader } from '../writes/http.js';
import type { AiDependencies } from './dependencies.js';
import { deleteJob } from './jobs/repository.js';
import {
  acceptJobSchema,
  aiJobSchema,
  aiJobSummarySchema,
  aiStatusSchema,
  createAlternativeSchema,
  createDraftSchema,
  jobParamsSchema,
} from './schemas.js';
import { acceptJob, getAiStatus, getJob, listJobs, startAlternative, startDraft } from './service.js';

export const aiRoutes: FastifyPluginAsyncZod<AiDependencies> = async (app, dependencies) => {
  const { database } = dependencies;

  app.get(
    '/ai/status',
    { schema: { operationId: 'getAiStatus', response: { 200: aiStatusSchema } } },
    (request) => getAiStatus(dependencies, request.user.id),
  );

  app.post(
    '/ai/drafts',
    { schema: { operationId: 'createAiDraft', body: createDraftSchema, response: { 201: aiJobSchema } } },
    async (request, reply) =>
      reply.status(201).send(await startDraft(dependencies, request.user.id, request.body)),
  );

  app.post(
    '/ai/alternatives',
    {
      schema: {
        operationId: 'createAiAlternative',
        body: createAlternativeSchema,
        response: { 201: aiJobSchema },
      },
    },
    async (request, reply) =>
      reply.status(201).send(await startAlternative(dependencies, request.user.id, request.body)),
  );

  app.get(
    '/ai/jobs',
    {
      schema: {
        operationId: 'listAiJobs',
        description: "The user's jobs that are not accepted, newest first, without their results.",
        response: { 200: createPageSchema(aiJobSummarySchema) },
      },
    },
    async (request) => ({ data: await listJobs(database, request.user.id), nextCursor: null }),
  );

  app.get(
    '/ai/jobs/:jobId',
    { schema: { operationId: 'getAiJob', params: jobParamsSchema, response: { 200: aiJobSchema } } },
    (request) => getJob(database, request.user.id, request.params.jobId),
  );

  app.delete(
    '/ai/jobs/:jobId',
    { schema: { operationId: 'deleteAiJob', params: jobParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteJob(database, request.user.id, request.params.jobId);
      reply.status(204);
    },
  );

  app.post(
    '/ai/jobs/:jobId/accept',
    {
      schema: {
        operationId: 'acceptAiJob',
        params: jobParamsSchema,
        body: acceptJobSchema,
        response: { 200: tripSnapshotSchema },
      },
    },
    async (request, reply) => {
      const snapshot = await acceptJob(database, request.user.id, request.params.jobId, request.body?.title);
      setRevisionHeader(reply, snapshot.trip);
      return snapshot;
    },
  );
};
