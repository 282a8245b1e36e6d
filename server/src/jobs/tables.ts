import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../database/columns';

/** The last heartbeat of each job runner, by the database's clock, which the queue follows. */
export const jobRunners = pgTable('job_runners', {
  /** The value of `locked_by` in the jobs that the runner has taken. */
  id: text().primaryKey(),
  heartbeatAt: instant().notNull(),
});
