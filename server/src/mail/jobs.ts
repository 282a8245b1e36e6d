import type { Transaction } from '../database/transaction';
import { defineJob, enqueueJob, type Job } from '../jobs/defineJob';
import { mailContentSchema, renderMail, type MailContent } from './layout';

const sendMailJob = defineJob({
  name: 'send_mail',
  payloadSchema: mailContentSchema,
  run: (content, { mailer }) => mailer.sendMail(renderMail(content)),
});

/** Sends the mail only if `transaction` commits, and retries while the mail server is unavailable. */
export function enqueueMail(transaction: Transaction, content: MailContent): Promise<void> {
  return enqueueJob(transaction, sendMailJob, content);
}

export const mailJobs: Job[] = [sendMailJob];
