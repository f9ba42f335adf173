import { isEqual } from 'es-toolkit';

import type { AlternativeJob, DraftJob } from '@/api/ai';
import type { AiJob } from '@/api/types';
import { getTargetReference, listAlternativeTargets } from '@/domain/ai/alternativeTargets';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { findDay } from '@/domain/timeline/nodes';

import { buildDraftInput, buildDraftJob, buildJobBase, buildProposal } from '../../aiFactories';
import { buildBranch, buildMember, buildOption, buildSnapshot, buildTrip } from '../../factories';
import { getTrip, insertSnapshot, readSnapshot, type Database } from '../database';
import { defineRoute } from '../defineRoute';
import { HttpError } from '../HttpError';

function getJob({ aiJobs }: Database, jobId: string) {
  const job = aiJobs.find(({ id }) => id === jobId);
  if (!job) throw new HttpError(404, 'ai_job_not_found');
  return job;
}

function insertJob({ aiJobs, aiJobError }: Database, job: AiJob) {
  const storedJob: AiJob = aiJobError ? { ...job, status: 'failed', error: aiJobError, result: null } : job;
  aiJobs.push(storedJob);
  return storedJob;
}

function selectTargets(database: Database, { tripId, day, target }: AlternativeJob['input']) {
  const { nodes } = findDay(buildTimeline(readSnapshot(database, tripId)), day)!;
  const targets = listAlternativeTargets(nodes).filter(
    (candidate) => target?.type === 'wholeDay' || isEqual(getTargetReference(candidate), target),
  );
  if (targets.length === 0) throw new HttpError(409, 'ai_target_changed');
  return targets;
}

function acceptDraft(database: Database, job: DraftJob, title: string) {
  const { interests, pace, notes, dailyBudgetMinor, ...tripFields } = job.input;
  const { tripId, items } = job.result!;
  const trip = buildTrip({ ...tripFields, id: tripId, title, createdByAi: true });
  insertSnapshot(database, buildSnapshot({ trip, items, members: [buildMember({ tripId })] }));
  job.tripId = tripId;
}

function acceptAlternative(database: Database, { input, result }: AlternativeJob) {
  const { tripId, day } = input;
  for (const { target, label, option, items } of result!.proposals) {
    const currentItems = selectTargets(database, { ...input, target })[0]!.items;
    if (target.type === 'itemRange') {
      const optionA = buildOption({ tripId, branchId: option.branchId, name: 'A' });
      const { sortIndex } = currentItems[0]!;
      database.branches.push(
        buildBranch({ tripId, id: option.branchId, label, day, sortIndex, chosenOptionId: optionA.id }),
      );
      database.options.push(optionA);
      for (const item of currentItems) item.optionId = optionA.id;
    }
    database.options.push(option);
    database.items.push(...items);
  }
  getTrip(database, tripId).revision += 1;
}

export const aiRoutes = [
  defineRoute('get', '/ai/status', ({ database }) => database.aiStatus),

  defineRoute('post', '/ai/drafts', ({ database, body: { id, mode, ...input } }) =>
    insertJob(
      database,
      buildDraftJob({ id, mode, input: buildDraftInput(input), status: mode === 'fast' ? 'done' : 'queued' }),
    ),
  ),

  defineRoute('post', '/ai/alternatives', ({ database, body: { id, target = null, ...fields } }) => {
    const input = { ...fields, target };
    const proposals = selectTargets(database, input).map((selected) =>
      buildProposal(input.type, getTargetReference(selected), selected.items),
    );
    const result = { isSample: false, currency: getTrip(database, input.tripId).currency, proposals };
    return insertJob(database, {
      ...buildJobBase(id),
      mode: 'alternative',
      tripId: input.tripId,
      input,
      result,
    });
  }),

  defineRoute('get', '/ai/jobs', ({ database }) => ({
    data: database.aiJobs.filter(({ acceptedAt }) => acceptedAt === null),
    nextCursor: null,
  })),

  defineRoute('get', '/ai/jobs/{jobId}', ({ database, params }) => getJob(database, params.jobId)),

  defineRoute('delete', '/ai/jobs/{jobId}', ({ database, params }) => {
    const job = getJob(database, params.jobId);
    database.aiJobs = database.aiJobs.filter((candidate) => candidate !== job);
  }),

  defineRoute('post', '/ai/jobs/{jobId}/accept', ({ database, params, body, getNowMs }) => {
    const job = getJob(database, params.jobId);
    if (!job.acceptedAt) {
      if (job.mode === 'alternative') acceptAlternative(database, job);
      else acceptDraft(database, job, body?.title ?? job.result!.title);
      job.acceptedAt = new Date(getNowMs()).toISOString();
    }
    return readSnapshot(database, job.tripId!);
  }),
];
