import { lte } from 'drizzle-orm';

import { defineJob, type Job } from '../jobs/defineJob';
import { watchPairings } from './tables';

const deleteExpiredPairingsJob = defineJob({
  name: 'delete_expired_watch_pairings',
  schedule: '17 * * * *',
  async run(_payload, { db, clock }) {
    await db.delete(watchPairings).where(lte(watchPairings.expiresAt, clock.now()));
  },
});

export const watchJobs: Job[] = [deleteExpiredPairingsJob];
