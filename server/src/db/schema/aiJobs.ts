import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AiJob, AiJobError, AiJobProgress, Pace } from '../../modules/ai/schemas.js';
import { currentInstant, instant } from '../columns.js';
import { trips } from './trips.js';
import { users } from './users.js';

export const aiJobModeEnum = pgEnum('ai_job_mode', ['fast', 'quality', 'alternative']);
export const aiJobStatusEnum = pgEnum('ai_job_status', ['queued', 'running', 'done', 'failed']);

export const aiJobs = pgTable(
  'ai_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null for a draft until it is accepted. */
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    mode: aiJobModeEnum().notNull(),
    status: aiJobStatusEnum().notNull().default('queued'),
    input: jsonb().$type<AiJob['input']>().notNull(),
    result: jsonb().$type<AiJob['result']>(),
    error: text().$type<AiJobError>(),
    progress: jsonb().$type<AiJobProgress>(),
    deadlineAt: instant().notNull(),
    acceptedAt: instant(),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.tripId)],
);

/** One row for each job started. Deleting a job keeps its row, so the daily limit still counts it. */
export const aiRequests = pgTable(
  'ai_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);

/** What a trip's draft was asked for, which its alternatives follow too. */
export const draftPreferences = pgTable('draft_preferences', {
  tripId: uuid()
    .primaryKey()
    .references(() => trips.id, { onDelete: 'cascade' }),
  interests: text().array().notNull(),
  pace: text().$type<Pace>().notNull(),
  notes: text().notNull(),
});
