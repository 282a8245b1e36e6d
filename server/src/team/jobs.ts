import type { Job } from '../jobs/defineJob';

export const teamJobs: Job[] = [];
