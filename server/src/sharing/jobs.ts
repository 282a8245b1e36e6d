import type { Job } from '../jobs/defineJob';

export const sharingJobs: Job[] = [];
