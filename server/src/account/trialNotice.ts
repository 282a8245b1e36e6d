import { getPlanNotice, getTrialDaysLeft, PLAN_LIMITS } from '@daymark/domain';
import { z } from 'zod';

import { addMilliseconds, DAY_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import { defineJob, enqueueJob } from '../jobs/defineJob';
import { enqueueMail } from '../mail/jobs';
import { readRecord } from '../sync/readRecords';
import { readUser } from './readAccount';

/** The queue follows the database's clock, which may be slightly ahead of the application's. */
const CLOCK_SKEW_MARGIN_MS = 60_000;

export const trialNoticeJob = defineJob({
  name: 'send_trial_notice',
  payloadSchema: z.object({ accountId: z.string() }),
  run: ({ accountId }, dependencies) =>
    runInTransaction(dependencies, async (transaction) => {
      const account = await readRecord(transaction, 'account', accountId);
      if (!account || getPlanNotice(account, transaction.now) !== 'trial_ending') return;
      const { email } = await readUser(transaction, account.ownerId);
      const daysLeft = getTrialDaysLeft(account, transaction.now);
      const heading = `Your Daymark trial ends in ${daysLeft} ${daysLeft === 1 ? 'day' : 'days'}`;
      await enqueueMail(transaction, {
        to: email,
        subject: heading,
        heading,
        paragraphs: [
          'You then move to the free plan. Nothing is deleted and you won’t be charged.',
          `The free plan has ${PLAN_LIMITS.freeActiveProjectCount} active projects and ${PLAN_LIMITS.freeStorageBytes / 1_000_000} MB of storage. If you have more projects, you choose which stay active, and the rest are archived and stay readable. Projects that you share become read-only for the other members.`,
          'To keep everything as it is, open Settings in Daymark and tap Upgrade.',
        ],
        footnote: 'This is the only e-mail that we send about your trial.',
      });
    }),
});

export function scheduleTrialNotice(transaction: Transaction, accountId: string, trialEndsAt: string): Promise<void> {
  const runAt = addMilliseconds(trialEndsAt, CLOCK_SKEW_MARGIN_MS - PLAN_LIMITS.trialNoticeDays * DAY_MS);
  return enqueueJob(transaction, trialNoticeJob, { accountId }, { runAt });
}
