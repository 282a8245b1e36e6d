import type { Job } from '../jobs/defineJob';

export const accountJobs: Job[] = [];
