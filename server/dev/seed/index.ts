import { inArray } from 'drizzle-orm';

import { hashPassword } from '../../src/auth/passwords';
import { users } from '../../src/auth/tables';
import { setTrialEnd } from '../../src/billing/subscription';
import { addMilliseconds, DAY_MS } from '../../src/clock';
import { runInTransaction } from '../../src/database/transaction';
import type { Dependencies } from '../../src/dependencies';
import { SEED_USER_KEYS } from './definitions';
import { createSeedUsers, getSeedEmail } from './seedUsers';
import { seedWorkspace } from './seedWorkspace';
import { FINN_WORKSPACE } from './workspaces/finn';
import { MAYA_WORKSPACE } from './workspaces/maya';
import { ROSA_WORKSPACE } from './workspaces/rosa';

export interface TestLogin {
  email: string;
  password: string;
  description: string;
}

const PASSWORD = 'daymark-dev';

const TEST_LOGINS: TestLogin[] = [
  { email: getSeedEmail('maya'), password: PASSWORD, description: 'team owner' },
  { email: getSeedEmail('rosa'), password: PASSWORD, description: 'team member' },
  { email: getSeedEmail('finn'), password: PASSWORD, description: 'free plan' },
];

/** Creates the test users and their data unless they exist, and returns the logins worth trying. */
export async function seedDevelopmentData(dependencies: Dependencies): Promise<TestLogin[]> {
  // Deleting one test account must not make the next start seed the others again.
  const seededUserCount = await dependencies.db.$count(users, inArray(users.email, SEED_USER_KEYS.map(getSeedEmail)));
  if (seededUserCount > 0) return TEST_LOGINS;

  const passwordHash = await hashPassword(PASSWORD);
  await runInTransaction(dependencies, async (transaction) => {
    const seedUsers = await createSeedUsers(transaction, passwordHash);
    for (const workspace of [MAYA_WORKSPACE, ROSA_WORKSPACE, FINN_WORKSPACE]) {
      await seedWorkspace(transaction, workspace, seedUsers);
    }
    // Last, because the free plan refuses tasks for Finn's archived project.
    await setTrialEnd(transaction, seedUsers.finn.accountId, addMilliseconds(transaction.now, -20 * DAY_MS));
  });
  return TEST_LOGINS;
}
