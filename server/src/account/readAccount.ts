import type { Account, User } from '@daymark/domain';

import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { readRecord } from '../sync/readRecords';

/** A request can be authenticated just before its account is deleted. */
export function requireExisting<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new ApiError(401, 'unauthorized', 'The account was deleted');
  return value;
}

export async function readUser(holder: { db: Database }, userId: string): Promise<User> {
  return requireExisting(await readRecord(holder, 'user', userId));
}

export async function readAccount(holder: { db: Database }, accountId: string): Promise<Account> {
  return requireExisting(await readRecord(holder, 'account', accountId));
}
