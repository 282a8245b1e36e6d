import DataLoader from 'dataloader';
import type { Logger } from 'pino';

import { createUnauthorizedError } from '../auth/sessions';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { DatabaseDependencies } from '../dependencies';
import { applyPushes } from './applyPushes';
import type { Push } from './parsePush';
import { IdConflictError } from './recordWrite';
import type { PushResponse } from './schemas';

const MAX_GROUP_SIZE = 50;
/** A larger push gains little from a group, and would delay its other members. */
const MAX_GROUPED_CHANGE_COUNT = 10;
/** One change can write any number of records, as when it moves a task with its children. */
const MAX_GROUPED_WRITE_COUNT = 100;
/** While this many transactions are running, a new group collects pushes for `GROUP_DELAY_MS` before it starts. */
const BUSY_TRANSACTION_COUNT = 2;
const GROUP_DELAY_MS = 5;
/** A group gives up on a lock early, so that a busy scope delays only the pushes that need it. */
const GROUP_LOCK_TIMEOUT_MS = 50;

/**
 * Small pushes that arrive together share a transaction, so the busier the server is, the fewer statements each costs.
 * A push that its group did not apply, for whatever reason, runs again in a transaction of its own, where an error
 * affects no other.
 */
export class PushQueue {
  private readonly groupLoader = new DataLoader((pushes: readonly Push[]) => this.applyGroup(pushes), {
    cache: false,
    maxBatchSize: MAX_GROUP_SIZE,
    batchScheduleFn: (startGroup) =>
      this.transactionCount < BUSY_TRANSACTION_COUNT
        ? setImmediate(startGroup)
        : setTimeout(startGroup, GROUP_DELAY_MS),
  });
  private transactionCount = 0;

  constructor(private readonly dependencies: DatabaseDependencies & { logger: Logger }) {}

  /** Resolves once the push has committed. */
  async submit(push: Push): Promise<PushResponse> {
    const isSmall = push.changeIds.length <= MAX_GROUPED_CHANGE_COUNT;
    const groupResponse = isSmall ? await this.groupLoader.load(push) : undefined;
    if (groupResponse) return groupResponse;
    return this.applyAlone(push).catch((error: unknown) => {
      if (error instanceof IdConflictError) return this.applyAlone(push);
      throw error;
    });
  }

  private async applyGroup(pushes: readonly Push[]): Promise<(PushResponse | undefined)[]> {
    if (pushes.length === 1) return [undefined];
    try {
      const responses = await this.runTransaction(async (transaction) => {
        await transaction.client.query(`SET LOCAL lock_timeout = ${GROUP_LOCK_TIMEOUT_MS}`);
        return applyPushes(transaction, pushes, MAX_GROUPED_WRITE_COUNT);
      });
      return pushes.map((push) => responses.get(push));
    } catch (error) {
      this.dependencies.logger.debug({ err: error, pushCount: pushes.length }, 'Push group failed');
      return pushes.map(() => undefined);
    }
  }

  private async applyAlone(push: Push): Promise<PushResponse> {
    const responses = await this.runTransaction((transaction) => applyPushes(transaction, [push]));
    const response = responses.get(push);
    // Only an ended session leaves a single push unapplied.
    if (!response) throw createUnauthorizedError();
    return response;
  }

  private runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    this.transactionCount++;
    return runInTransaction(this.dependencies, work).finally(() => this.transactionCount--);
  }
}
