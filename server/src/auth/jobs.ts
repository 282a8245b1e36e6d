import { lt } from 'drizzle-orm';

import { rateLimits } from '../http/tables';
import { defineJob, type Job } from '../jobs/defineJob';
import { sendCodeJob } from './mailedCodes';

const deleteExpiredRateLimitsJob = defineJob({
  name: 'delete_expired_rate_limits',
  schedule: '17 * * * *',
  async run(_payload, { db }) {
    // The rate limiter writes the system's time, not the injected clock's.
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
});

export const authJobs: Job[] = [sendCodeJob, deleteExpiredRateLimitsJob];
