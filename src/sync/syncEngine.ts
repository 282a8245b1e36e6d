import { ConnectionError } from '../api/request';
import { StorageError } from '../db/jsonStore';
import type { Puller } from './pull';
import type { Pusher } from './push';
import type { Replica } from './replica';
import { RetryingTask } from './retryingTask';

const LONG_POLL_SECONDS = 25;

/** `retrying`: the last attempt failed and the server is tried again. `storage_full`: the phone could not save. */
export type SyncPhase = 'idle' | 'syncing' | 'retrying' | 'storage_full';

interface SyncEngineOptions {
  replica: Replica;
  pusher: Pusher;
  puller: Puller;
  /** Resolves when every stored record is in memory. */
  loadRecords: () => Promise<void>;
  signal: AbortSignal;
  onStateChange: () => void;
  onPushed: () => void;
  onPulled: () => void;
}

/** Decides when to push and pull. While it is live, it pushes each change at once and long-polls. */
export class SyncEngine {
  private isLive = false;
  /** While a `requestSync` call waits for its pull, no pull is a long poll. */
  private waitingRequestCount = 0;
  private pullRequest: { controller: AbortController; isLongPoll: boolean } | undefined;
  private readonly pushTask: RetryingTask;
  private readonly pullTask: RetryingTask;

  constructor(private readonly options: SyncEngineOptions) {
    const taskOptions = { canRetry: () => this.isLive, onStateChange: options.onStateChange };
    this.pushTask = new RetryingTask({ ...taskOptions, execute: () => this.pushChanges() });
    this.pullTask = new RetryingTask({ ...taskOptions, execute: () => this.pullChanges() });
    options.signal.addEventListener('abort', () => {
      this.setLive(false);
      this.pullRequest?.controller.abort();
    });
  }

  getPhase(): SyncPhase {
    const errors = [this.pushTask.error, this.pullTask.error].filter((error) => error !== undefined);
    if (errors.some((error) => error instanceof StorageError)) return 'storage_full';
    if (errors.length > 0) return 'retrying';
    return this.pushTask.isRunning() || this.pullRequest?.isLongPoll === false ? 'syncing' : 'idle';
  }

  /** Sync is live while the app is in the foreground and online. */
  setLive(isLive: boolean): void {
    if (isLive === this.isLive) return;
    this.isLive = isLive;
    if (isLive) {
      void this.requestSync();
    } else {
      this.pushTask.cancelRetry();
      this.pullTask.cancelRetry();
      this.abortLongPoll();
    }
  }

  schedulePush(): void {
    if (this.isLive) this.pushTask.scheduleRun();
  }

  /** Pushes and pulls now, without waiting for a back-off. Resolves to whether both succeeded. */
  async requestSync(): Promise<boolean> {
    const isPushed = await this.pushTask.runNow();
    this.waitingRequestCount += 1;
    this.abortLongPoll();
    const isPulled = await this.pullTask.runNow();
    this.waitingRequestCount -= 1;
    return isPushed && isPulled;
  }

  private abortLongPoll(): void {
    if (this.pullRequest?.isLongPoll) this.pullRequest.controller.abort();
  }

  private async pushChanges(): Promise<void> {
    await this.options.pusher.pushChanges();
    this.options.onPushed();
    await this.options.puller.removeConfirmedChanges();
  }

  private async pullChanges(): Promise<void> {
    const { puller, replica, loadRecords, signal, onStateChange, onPulled } = this.options;
    await loadRecords();
    // Each pull replays the queue, so a long queue is pushed first and not replayed after every batch.
    await this.pushTask.waitForCurrentRun();
    if (signal.aborted) throw new ConnectionError('aborted');

    const isLongPoll = this.isLive && this.waitingRequestCount === 0 && this.pullTask.error === undefined;
    const controller = new AbortController();
    this.pullRequest = { controller, isLongPoll };
    onStateChange();
    try {
      await puller.pullChanges(isLongPoll ? LONG_POLL_SECONDS : 0, controller.signal);
      await replica.runJob(replica.moveAgedRecords());
      onPulled();
    } catch (error) {
      const wasInterrupted = error instanceof ConnectionError && error.reason === 'aborted' && isLongPoll;
      if (!wasInterrupted) throw error;
    } finally {
      this.pullRequest = undefined;
    }
    if (replica.queue.countUnacknowledged() > 0) this.schedulePush();
    if (this.isLive) void this.pullTask.runNow();
  }
}
