import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    tripId: uuid().references(() => trips.id, { onDelete: 'cascade' }),
    mode: aiJobModeEnum().notNull(),
    status: aiJobStatusEnum().notNull().default('queued'),
    input: jsonb().notNull(),
    result: jsonb(),
    error: text(),
    progress: jsonb(),
    deadlineAt: instant().notNull(),
    createdAt: instant().notNull().default(currentInstant),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.tripId)],
);
