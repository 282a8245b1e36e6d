import { defineJob, type Job } from '../jobs/defineJob';
import { purgeDeletedRecords } from './purge';

export const purgeJob = defineJob({
  name: 'purge_deleted_records',
  schedule: '17 * * * *',
  run: (_payload, dependencies) => purgeDeletedRecords(dependencies),
});

export const syncJobs: Job[] = [purgeJob];
