import type { PaidPlan } from '@daymark/domain';

import { setPlan } from '../../src/billing/subscription';
import { runInTransaction } from '../../src/database/transaction';
import type { TestServer } from './testServer';

export function setUserPlan(
  { dependencies }: Pick<TestServer, 'dependencies'>,
  { accountId }: { accountId: string },
  plan: PaidPlan | 'free',
  seats?: number,
): Promise<void> {
  return runInTransaction(dependencies, (transaction) => setPlan(transaction, accountId, plan, seats));
}
