import type { Job } from '../jobs/defineJob';

export const reminderJobs: Job[] = [];
