import type { Job } from '../jobs/defineJob';

export const syncJobs: Job[] = [];
