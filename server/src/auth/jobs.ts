import type { Job } from '../jobs/defineJob';

export const authJobs: Job[] = [];
