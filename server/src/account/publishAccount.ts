import { isDeepStrictEqual } from 'node:util';

import {
  createSyncMetadata,
  getEffectivePlan,
  getStorageLimitBytes,
  type Account,
  type PlanState,
} from '@daymark/domain';
import { eq, or } from 'drizzle-orm';

import { accounts, type AccountRow } from '../auth/tables';
import type { Transaction } from '../database/transaction';
import { readRecords } from '../sync/readRecords';
import { lockScopes } from '../sync/scopes';
import { writeRecords } from '../sync/writeRecords';
import { readUser } from './readAccount';

/** `planEndsAt` of a team whose owner no longer subscribes to the team plan. */
const ALREADY_ENDED = '1970-01-01T00:00:00.000Z';

/** The fields of an account record that follow from the clock. */
export function getPlanFields(planState: PlanState, now: string): Pick<Account, 'plan' | 'storageLimitBytes'> {
  const plan = getEffectivePlan(planState, now);
  return { plan, storageLimitBytes: getStorageLimitBytes(plan) };
}

function getTeamPlanEndsAt({ subscriptionPlan, subscriptionStatus, paidUntil }: AccountRow): string | null {
  if (subscriptionPlan !== 'team') return ALREADY_ENDED;
  return subscriptionStatus === 'canceled' ? paidUntil : null;
}

async function describeTeam(transaction: Transaction, teamId: string): Promise<Account['team']> {
  const [row] = await transaction.db.select().from(accounts).where(eq(accounts.id, teamId));
  if (!row) return null;
  const { displayName } = await readUser(transaction, row.ownerId);
  return { id: teamId, ownerId: row.ownerId, ownerName: displayName, planEndsAt: getTeamPlanEndsAt(row) };
}

/** The account and, if it owns a team, the accounts of its seat holders, read under their owners' scope locks. */
async function lockAccountRows(transaction: Transaction, accountId: string): Promise<AccountRow[]> {
  const query = transaction.db
    .select()
    .from(accounts)
    .where(or(eq(accounts.id, accountId), eq(accounts.teamId, accountId)))
    .orderBy(accounts.ownerId);
  const ownerIds = (await query.execute()).map((row) => row.ownerId);
  await lockScopes(transaction, ownerIds);
  return query.execute();
}

/** Brings the synced record of an account, and those of its seat holders, up to date with the `accounts` table. */
export async function publishAccount(transaction: Transaction, accountId: string): Promise<void> {
  const rows = await lockAccountRows(transaction, accountId);
  const accountIds = rows.map((row) => row.id);
  const storedRecords = await readRecords(transaction, 'account', accountIds);
  const storedRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
  const ownTeamId = rows.find((row) => row.id === accountId)?.teamId;
  const team = ownTeamId ? await describeTeam(transaction, ownTeamId) : null;

  const changedRecords = rows
    .map(({ teamId, ...row }): Account => {
      const storedRecord = storedRecordsById.get(row.id);
      return {
        ...(storedRecord ?? { ...createSyncMetadata(row.id, row.ownerId, transaction.now), storageBytes: 0 }),
        ...row,
        ...getPlanFields({ ...row, team }, transaction.now),
        team,
        memberIds: teamId === row.id ? rows.map(({ ownerId }) => ownerId) : [row.ownerId],
      };
    })
    .filter((record) => !isDeepStrictEqual(record, storedRecordsById.get(record.id)));
  await writeRecords(
    transaction,
    changedRecords.map((record) => ({ entity: 'account', record })),
  );
}
