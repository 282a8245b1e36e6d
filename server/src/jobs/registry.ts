import { accountJobs } from '../account/jobs';
import { authJobs } from '../auth/jobs';
import { fileJobs } from '../files/jobs';
import { mailJobs } from '../mail/jobs';
import { reminderJobs } from '../reminders/jobs';
import { sharingJobs } from '../sharing/jobs';
import { syncJobs } from '../sync/jobs';
import { teamJobs } from '../team/jobs';
import { watchJobs } from '../watch/jobs';
import type { Job } from './defineJob';
import { deleteFailedJobsJob } from './deleteFailedJobs';

export const jobs: Job[] = [
  ...accountJobs,
  ...authJobs,
  ...fileJobs,
  ...mailJobs,
  ...reminderJobs,
  ...sharingJobs,
  ...syncJobs,
  ...teamJobs,
  ...watchJobs,
  deleteFailedJobsJob,
];
