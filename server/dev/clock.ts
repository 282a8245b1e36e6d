import type { Pool } from 'pg';

import type { Clock } from '../src/clock';

export interface SettableClock extends Clock {
  setTime(instant: string): void;
}

/** Keeps running from the time that it was last set to. */
export function createRunningClock(): SettableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    setTime(instant) {
      offsetMs = Date.parse(instant) - Date.now();
    },
  };
}

/** Stays at the time that it was last set to. */
export function createFixedClock(initialTime: string): SettableClock {
  let time = initialTime;
  return {
    now: () => time,
    setTime(instant) {
      time = new Date(instant).toISOString();
    },
  };
}

/** Sets `clock`, and moves the waiting jobs with it, because the queue follows the database's clock. */
export async function setServerTime(clock: SettableClock, pool: Pool, instant: string): Promise<void> {
  const shiftMs = Date.parse(instant) - Date.parse(clock.now());
  clock.setTime(instant);
  if (shiftMs === 0) return;
  await pool.query(
    `SELECT count(*) FROM graphile_worker.jobs,
       graphile_worker.reschedule_jobs(ARRAY[jobs.id], run_at := jobs.run_at - $1 * interval '1 millisecond')`,
    [shiftMs],
  );
}
