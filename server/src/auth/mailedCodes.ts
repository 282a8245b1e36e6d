import { MAILED_CODE_LENGTH } from '@daymark/domain';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import { addMilliseconds, DAY_MS, MINUTE_MS } from '../clock';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { consumeRateLimit } from '../http/rateLimit';
import { defineJob, enqueueJob } from '../jobs/defineJob';
import { renderMail } from '../mail/layout';
import { createCode, hashSecret } from './secrets';
import { findUserRowByEmail } from './signIn';
import { mailedCodes } from './tables';

const purposeSchema = z.enum(mailedCodes.purpose.enumValues);
type CodePurpose = z.infer<typeof purposeSchema>;

const CODE_MAILS = {
  reset: {
    lifetimeMs: 30 * MINUTE_MS,
    subject: 'Reset your Daymark password',
    heading: 'Reset your password',
    paragraphs: ['Enter this code in Daymark to choose a new password. It works once, for 30 minutes.'],
    footnote: 'If you didn’t ask for it, ignore this e-mail. Your password stays as it is.',
  },
  verification: {
    lifetimeMs: 7 * DAY_MS,
    subject: 'Verify your Daymark e-mail address',
    heading: 'Verify your e-mail address',
    paragraphs: ['In Daymark, open Settings, tap “Verify e-mail address” and enter this code. It works for 7 days.'],
    footnote: 'If you didn’t create a Daymark account, ignore this e-mail.',
  },
};

const CODE_MAIL_RATE_LIMIT = { name: 'code_mails', maxCount: 10, windowSeconds: 15 * 60 };

/**
 * The job looks up the address and makes the code, so a request takes as long for an unknown address as for a known
 * one, and the queue never holds a code.
 */
export const sendCodeJob = defineJob({
  name: 'send_code',
  payloadSchema: z.object({ purpose: purposeSchema, email: z.string() }),
  async run({ purpose, email }, dependencies) {
    const { db, clock, mailer } = dependencies;
    const user = await findUserRowByEmail(dependencies, email);
    if (!user || (purpose === 'verification' && user.emailVerifiedAt !== null)) return;

    const { lifetimeMs, ...content } = CODE_MAILS[purpose];
    const code = createCode(MAILED_CODE_LENGTH);
    const values = { codeHash: hashSecret(code), expiresAt: addMilliseconds(clock.now(), lifetimeMs) };
    await db
      .insert(mailedCodes)
      .values({ userId: user.id, purpose, ...values })
      .onConflictDoUpdate({ target: [mailedCodes.userId, mailedCodes.purpose], set: values });
    await mailer.sendMail(renderMail({ ...content, to: email, code }));
  },
});

export function enqueueCodeMail(transaction: Transaction, purpose: CodePurpose, email: string): Promise<void> {
  return enqueueJob(transaction, sendCodeJob, { purpose, email });
}

export async function requestCodeMail(dependencies: Dependencies, purpose: CodePurpose, email: string): Promise<void> {
  await consumeRateLimit(dependencies, CODE_MAIL_RATE_LIMIT, email);
  await runInTransaction(dependencies, (transaction) => enqueueCodeMail(transaction, purpose, email));
}

export function createInvalidCodeError(): ApiError {
  return new ApiError(400, 'invalid_code', 'code is incorrect, expired or already used');
}

export async function redeemCode({ db, now }: Transaction, purpose: CodePurpose, userId: string, code: string) {
  const { rowCount } = await db
    .delete(mailedCodes)
    .where(
      and(
        eq(mailedCodes.userId, userId),
        eq(mailedCodes.purpose, purpose),
        eq(mailedCodes.codeHash, hashSecret(code)),
        gt(mailedCodes.expiresAt, now),
      ),
    );
  if (rowCount === 0) throw createInvalidCodeError();
}
