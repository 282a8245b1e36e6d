import type { Job } from '../jobs/defineJob';

export const watchJobs: Job[] = [];
