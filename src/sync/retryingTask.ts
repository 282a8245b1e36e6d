import { ResponseError } from '../api/request';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential back-off with jitter, and never shorter than the server's `Retry-After`. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const maxDelayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  const retryAfterMs = error instanceof ResponseError ? error.retryAfterMs : 0;
  return Math.max(retryAfterMs, maxDelayMs * (0.5 + Math.random() / 2));
}

interface RetryingTaskOptions {
  execute: () => Promise<void>;
  canRetry: () => boolean;
  /** Called when a run starts and when it ends. */
  onStateChange: () => void;
}

/** Runs `execute` one at a time, and again with back-off after a failure. */
export class RetryingTask {
  /** The failure of the last run. */
  error: unknown;
  private failureCount = 0;
  private isRerunNeeded = false;
  private currentRun: Promise<boolean> | undefined;
  private nextRun: Promise<boolean> | undefined;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: RetryingTaskOptions) {}

  isRunning(): boolean {
    return this.currentRun !== undefined;
  }

  /** Resolves to whether a run that started after this call succeeded. Never rejects. */
  runNow(): Promise<boolean> {
    if (this.currentRun) {
      this.nextRun ??= this.currentRun.then(() => {
        this.nextRun = undefined;
        return this.runNow();
      });
      return this.nextRun;
    }
    this.cancelRetry();
    this.isRerunNeeded = false;
    this.currentRun = this.executeOnce();
    this.options.onStateChange();
    return this.currentRun;
  }

  /** Like `runNow`, but never shortens a back-off: after a failure, the retry does the work. */
  scheduleRun(): void {
    if (this.currentRun) this.isRerunNeeded = true;
    else if (this.retryTimer === undefined) void this.runNow();
  }

  async waitForCurrentRun(): Promise<void> {
    await this.currentRun;
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private async executeOnce(): Promise<boolean> {
    try {
      // Starts after the caller's synchronous work, so that a tap only pays for storing its change.
      await Promise.resolve().then(this.options.execute);
      this.error = undefined;
      this.failureCount = 0;
    } catch (error) {
      this.error = error;
      this.failureCount += 1;
      if (this.options.canRetry()) {
        this.retryTimer = setTimeout(() => void this.runNow(), getRetryDelayMs(this.failureCount, error));
      }
    }
    const isSuccess = this.failureCount === 0;
    this.currentRun = undefined;
    this.options.onStateChange();
    if (isSuccess && this.isRerunNeeded) this.scheduleRun();
    return isSuccess;
  }
}
