import { lt } from 'drizzle-orm';

import { addMilliseconds, DAY_MS } from '../clock';
import { defineJob, type Job } from '../jobs/defineJob';
import { assignmentMailJob } from './assignmentMail';
import { invitations } from './tables';

const EXPIRED_INVITATION_RETENTION_MS = 90 * DAY_MS;

const deleteOldInvitationsJob = defineJob({
  name: 'delete_old_invitations',
  schedule: '20 3 * * *',
  async run(_payload, { db, clock }) {
    const cutoff = addMilliseconds(clock.now(), -EXPIRED_INVITATION_RETENTION_MS);
    await db.delete(invitations).where(lt(invitations.expiresAt, cutoff));
  },
});

export const sharingJobs: Job[] = [assignmentMailJob, deleteOldInvitationsJob];
