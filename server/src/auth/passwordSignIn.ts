import { createUser, type NewUser } from '../account/createUser';
import { readUser } from '../account/readAccount';
import { lockUserRow, updateUser } from '../account/updateUser';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { limitFailedAttempts } from '../http/rateLimit';
import { createInvalidCodeError, enqueueCodeMail, redeemCode } from './mailedCodes';
import { hashPassword, verifyPassword } from './passwords';
import { endAllSessions, findUserRowByEmail, signInUser, type SignInResponse } from './signIn';

interface Credentials {
  email: string;
  password: string;
}

export async function registerWithPassword(
  dependencies: Dependencies,
  { password, ...profile }: Credentials & Pick<NewUser, 'displayName' | 'timeZone'>,
): Promise<SignInResponse> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(dependencies, async (transaction) => {
    const user = await createUser(transaction, { ...profile, passwordHash });
    await enqueueCodeMail(transaction, 'verification', user.email);
    return signInUser(transaction, user);
  });
}

export function signInWithPassword(dependencies: Dependencies, { email, password }: Credentials) {
  return limitFailedAttempts(dependencies, 'sign_in_failures', email, async () => {
    const refusal = new ApiError(401, 'invalid_credentials', 'email and password do not match an account');
    const row = await findUserRowByEmail(dependencies, email);
    const isPasswordCorrect = await verifyPassword(row?.passwordHash, password);
    if (!row || !isPasswordCorrect) throw refusal;

    return runInTransaction(dependencies, async (transaction) => {
      // A reset during the slow verification must not leave the old password a new session.
      const { passwordHash } = await lockUserRow(transaction, row.id);
      if (passwordHash !== row.passwordHash) throw refusal;
      return signInUser(transaction, await readUser(transaction, row.id));
    });
  });
}

/** The code proves control of the mailbox, so a reset also verifies the address. */
export function resetPassword(dependencies: Dependencies, { email, code, password }: Credentials & { code: string }) {
  return limitFailedAttempts(dependencies, 'reset_failures', email, async () => {
    const passwordHash = await hashPassword(password);
    return runInTransaction(dependencies, async (transaction) => {
      const row = await findUserRowByEmail(transaction, email);
      if (!row) throw createInvalidCodeError();
      await redeemCode(transaction, 'reset', row.id, code);
      const emailVerifiedAt = row.emailVerifiedAt ?? transaction.now;
      const user = await updateUser(transaction, row.id, { passwordHash, emailVerifiedAt });
      await endAllSessions(transaction, row.id);
      return signInUser(transaction, user);
    });
  });
}
