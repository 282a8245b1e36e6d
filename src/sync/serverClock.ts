import type { UserDatabase } from '../db/userDatabase';

/** The phone's clock, corrected by the server's. */
export class ServerClock {
  private offsetMs: number;

  constructor(
    private readonly database: UserDatabase,
    readonly getDeviceTimeMs: () => number,
  ) {
    this.offsetMs = database.getState('clockOffsetMs') ?? 0;
  }

  getNow(): string {
    return new Date(this.getDeviceTimeMs() + this.offsetMs).toISOString();
  }

  /**
   * The server read `serverTime` between `requestedAtMs` and now, which bounds the offset. The offset moves only as
   * far as those bounds require, so a slow response never makes a correct clock wrong.
   */
  correctOffset(serverTime: string, requestedAtMs: number): void {
    const serverTimeMs = Date.parse(serverTime);
    const minOffsetMs = serverTimeMs - this.getDeviceTimeMs();
    const maxOffsetMs = serverTimeMs - requestedAtMs;
    this.offsetMs = Math.max(minOffsetMs, Math.min(maxOffsetMs, this.offsetMs));
  }

  saveOffset(): void {
    if (this.offsetMs !== (this.database.getState('clockOffsetMs') ?? 0)) {
      this.database.setState('clockOffsetMs', this.offsetMs);
    }
  }
}
