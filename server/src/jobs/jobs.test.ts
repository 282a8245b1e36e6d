import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../test/support/testServer';
import { createTestEmail } from '../../test/support/users';
import { runInTransaction } from '../database/transaction';
import { createLogger } from '../logger';
import { enqueueMail } from '../mail/jobs';
import { deleteFailedJobsJob } from './deleteFailedJobs';
import { recordHeartbeat, releaseAbandonedJobs } from './heartbeat';

const logLines: string[] = [];
const server = setUpTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

/** Returns the job's id. */
async function enqueueTestMail(): Promise<string> {
  const content = { to: createTestEmail(), subject: 'Hello', heading: 'Hello', paragraphs: [] };
  await runInTransaction(server.dependencies, (transaction) => enqueueMail(transaction, content));
  return (await server.dependencies.pool.query('SELECT max(id) AS id FROM graphile_worker.jobs')).rows[0].id;
}

async function readJob(id: string) {
  return (await server.dependencies.pool.query('SELECT * FROM graphile_worker.jobs WHERE id = $1', [id])).rows[0];
}

describe('a running job', () => {
  it.each([
    ['stays locked while its runner has a heartbeat', '0 seconds', true],
    ['is released once its runner’s heartbeat has timed out', '21 seconds', false],
  ])('%s', async (_behaviour, heartbeatAge, isLocked) => {
    const { pool, mailer } = server.dependencies;
    const jobId = await enqueueTestMail();
    let lockedBy: unknown;
    vi.spyOn(mailer, 'sendMail').mockImplementationOnce(async () => {
      await recordHeartbeat(pool, (await readJob(jobId)).locked_by);
      await pool.query('UPDATE job_runners SET heartbeat_at = now() - $1::interval', [heartbeatAge]);
      await releaseAbandonedJobs(pool, 'other-runner');
      lockedBy = (await readJob(jobId)).locked_by;
    });

    await server.runDueJobs();

    expect(lockedBy).toEqual(isLocked ? expect.any(String) : null);
  });
});

describe('a failed job', () => {
  it('logs no parameter of a failed query', async () => {
    const queryError = Object.assign(new Error('Failed query, params: Confidential'), { params: ['Confidential'] });
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(queryError);
    await enqueueTestMail();

    await server.runDueJobs();

    expect(logLines.join('')).toContain('Job failed');
    expect(logLines.join('')).not.toContain('Confidential');
  });

  it.each([
    ['is deleted a week after its last attempt', 25, false],
    ['stays while it has attempts left', 24, true],
  ])('%s', async (_behaviour, attemptCount, isKept) => {
    const jobId = await enqueueTestMail();
    await server.dependencies.pool.query(
      `SELECT graphile_worker.reschedule_jobs(ARRAY[$1::bigint], run_at := now() - interval '8 days', attempts := $2)`,
      [jobId, attemptCount],
    );

    await deleteFailedJobsJob.run(undefined, server.dependencies);

    expect((await readJob(jobId)) !== undefined).toBe(isKept);
  });
});
