import type { Job } from '../jobs/defineJob';
import { refreshUsageJob } from './storageUsage';
import { trialNoticeJob } from './trialNotice';

export const accountJobs: Job[] = [refreshUsageJob, trialNoticeJob];
