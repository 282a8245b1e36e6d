import { eq } from 'drizzle-orm';

import { createUser } from '../../src/account/createUser';
import { hashPassword } from '../../src/auth/passwords';
import { users } from '../../src/auth/tables';
import { runInTransaction } from '../../src/database/transaction';
import type { Dependencies } from '../../src/dependencies';

export interface TestLogin {
  email: string;
  password: string;
  description: string;
}

const TRIAL_LOGIN: TestLogin = { email: 'maya@daymark.test', password: 'daymark-dev', description: 'trial' };

/** Creates the test logins unless they exist, and returns them. */
export async function seedDevelopmentData(dependencies: Dependencies): Promise<TestLogin[]> {
  const { email, password } = TRIAL_LOGIN;
  if ((await dependencies.db.$count(users, eq(users.email, email))) === 0) {
    const passwordHash = await hashPassword(password);
    await runInTransaction(dependencies, (transaction) =>
      createUser(transaction, { email, passwordHash, displayName: 'Maya Okafor', timeZone: 'UTC' }),
    );
  }
  return [TRIAL_LOGIN];
}
