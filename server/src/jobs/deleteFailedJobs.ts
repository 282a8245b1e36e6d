import { defineJob } from './defineJob';

/** The queue keeps a job after its last attempt, and a mail job's payload holds an address and a user's text. */
export const deleteFailedJobsJob = defineJob({
  name: 'delete_failed_jobs',
  schedule: '40 3 * * *',
  async run(_payload, { pool }) {
    await pool.query(
      `SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
        WHERE attempts >= max_attempts AND run_at < now() - interval '7 days'`,
    );
  },
});
