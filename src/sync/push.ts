import { LIMITS } from '@daymark/domain';

import type { ApiClient } from '../api/client';
import { ConnectionError, ResponseError, sendRequest } from '../api/request';
import type { PushResponse } from '../api/types';
import type { PendingChange } from './changeQueue';
import type { ClientIdentity } from './clientIdentity';
import type { Replica } from './replica';
import type { SlicedJob } from './slices';

type Rejections = PushResponse['rejections'];

/** UTF-8 needs at most this many bytes per UTF-16 code unit. */
const MAX_BYTES_PER_CODE_UNIT = 3;
const ENVELOPE_BYTES = 1000;

function omitSubject({ subject, ...change }: PendingChange) {
  return change;
}

/** The server cannot read the request, however often it is repeated. */
function isUnreadableBatch(error: unknown): boolean {
  return error instanceof ResponseError && (error.status === 413 || (error.status === 400 && error.code !== undefined));
}

/** Sends the unacknowledged changes, oldest first. */
export class Pusher {
  private maxBatchSize: number = LIMITS.pushChangeCount;

  constructor(
    private readonly api: ApiClient,
    private readonly replica: Replica,
    private readonly identity: ClientIdentity,
    private readonly signal: AbortSignal,
  ) {}

  async pushChanges(): Promise<void> {
    const { queue } = this.replica;
    let hasRejections = false;
    try {
      while (queue.countUnacknowledged() > 0) {
        const clientId = await this.identity.getClientId();
        if (!this.identity.isVerified(clientId)) {
          // An empty push reads the server's `lastChangeId`, which a real one would overwrite.
          await this.postChanges(clientId, []);
          continue;
        }
        const batch = this.selectBatch();
        const rejections = await this.sendBatch(clientId, batch);
        if (!rejections) continue;
        hasRejections ||= rejections.length > 0;
        await this.replica.runJob(this.acknowledgeBatch(batch, rejections));
      }
      this.maxBatchSize = LIMITS.pushChangeCount;
    } finally {
      if (hasRejections) await this.replica.runJob(this.replica.replayPendingChanges());
    }
  }

  private selectBatch(): PendingChange[] {
    const batch: PendingChange[] = [];
    let byteCount = ENVELOPE_BYTES;
    for (const change of this.replica.queue.iterateUnacknowledged()) {
      byteCount += JSON.stringify(change).length * MAX_BYTES_PER_CODE_UNIT;
      if (batch.length === this.maxBatchSize || (batch.length > 0 && byteCount > LIMITS.pushBytes)) break;
      batch.push(change);
    }
    return batch;
  }

  /** Resolves to `undefined` when `clientId` is no longer this queue's. */
  private async postChanges(clientId: string, batch: PendingChange[]): Promise<Rejections | undefined> {
    const body = { clientId, changes: batch.map(omitSubject) };
    this.identity.markSent(batch.at(-1)?.id ?? 0);
    const response = await sendRequest((signal) => this.api.POST('/sync/push', { body, signal }), {
      signal: this.signal,
    });
    const isIdSequenceValid = await this.identity.verifyIdSequence(clientId, response.lastChangeId);
    return isIdSequenceValid ? response.rejections : undefined;
  }

  /** Resolves to `undefined` when the changes must be sent again in a new batch. */
  private async sendBatch(clientId: string, batch: PendingChange[]): Promise<Rejections | undefined> {
    try {
      return await this.postChanges(clientId, batch);
    } catch (error) {
      const isTimeout = error instanceof ConnectionError && error.reason === 'timeout';
      if (isTimeout || isUnreadableBatch(error)) this.maxBatchSize = Math.ceil(batch.length / 2);
      if (!isUnreadableBatch(error)) throw error;
      if (batch.length > 1) return undefined;
      // A single unreadable change would block the queue forever.
      return batch.map(({ id }) => ({ changeId: id, status: 400, code: 'invalid', message: String(error) }));
    }
  }

  private *acknowledgeBatch(batch: PendingChange[], rejections: Rejections): SlicedJob {
    const codesByChangeId = new Map(rejections.map(({ changeId, code }) => [changeId, code]));
    for (const change of batch) {
      const code = codesByChangeId.get(change.id);
      if (code) this.replica.queue.markRejected(change, code);
      else this.replica.queue.markAccepted(change);
      yield;
    }
  }
}
