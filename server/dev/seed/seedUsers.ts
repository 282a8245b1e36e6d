import type { User } from '@daymark/domain';

import { createUser } from '../../src/account/createUser';
import { setPlan } from '../../src/billing/subscription';
import type { Transaction } from '../../src/database/transaction';
import type { Dependencies } from '../../src/dependencies';
import { joinTeam } from '../../src/team/membership';
import { SEED_USER_KEYS, SEED_USER_NAMES, type SeedUserKey } from './definitions';

export type SeedUsers = Record<SeedUserKey, User>;

const TEAM_MEMBER_KEYS = SEED_USER_KEYS.filter((userKey) => userKey !== 'maya' && userKey !== 'finn');

/** Two more than the team has members, which leaves room to try an invitation. */
const TEAM_SEAT_COUNT = 12;

export function getSeedEmail(userKey: SeedUserKey): string {
  return `${userKey}@daymark.test`;
}

export async function createSeedUsers(
  transaction: Transaction<Dependencies>,
  passwordHash: string,
): Promise<SeedUsers> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const seedUsers = {} as SeedUsers;
  for (const userKey of SEED_USER_KEYS) {
    seedUsers[userKey] = await createUser(transaction, {
      email: getSeedEmail(userKey),
      displayName: SEED_USER_NAMES[userKey],
      timeZone,
      passwordHash,
      emailVerifiedAt: transaction.now,
    });
  }
  await setPlan(transaction, seedUsers.maya.accountId, 'team', TEAM_SEAT_COUNT);
  for (const userKey of TEAM_MEMBER_KEYS) {
    const { id: userId, accountId } = seedUsers[userKey];
    await joinTeam(transaction, seedUsers.maya.accountId, { userId, accountId });
  }
  return seedUsers;
}
