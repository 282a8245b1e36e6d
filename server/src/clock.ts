export interface Clock {
  /** The current instant in `toISOString` form. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export function addMilliseconds(instant: string, durationMs: number): string {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}
