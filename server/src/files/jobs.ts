import type { Job } from '../jobs/defineJob';

export const fileJobs: Job[] = [];
