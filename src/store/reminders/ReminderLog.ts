import { MILLISECONDS_PER_DAY } from '@daymark/domain';

import { readJson, writeJson } from '../../db/jsonStore';
import type { KeyValueStore } from '../../services/storage';

const ALERTS_KEY = 'reminderAlerts';
const SNOOZES_KEY = 'reminderSnoozes';

/** A push that arrives later than this may repeat its reminder. */
const RETENTION_MS = 7 * MILLISECONDS_PER_DAY;

/** Instants by notification id. */
type Times = Record<string, string>;

/** What this device knows about reminders that no synced record says. */
export class ReminderLog {
  constructor(private readonly store: KeyValueStore) {}

  /** A snooze is not written to the task: that would move an assignee's reminder, and a repeat's next one. */
  getSnoozes(): Times {
    return this.readTimes(SNOOZES_KEY);
  }

  addSnooze(id: string, until: string, now: string): void {
    this.writeTimes(SNOOZES_KEY, { ...this.getSnoozes(), [id]: until }, now);
  }

  /** True when this device has displayed the reminder or has scheduled it. */
  hasAlert(id: string): boolean {
    return id in this.readTimes(ALERTS_KEY);
  }

  addAlert(id: string, now: string): void {
    this.writeTimes(ALERTS_KEY, { ...this.readTimes(ALERTS_KEY), [id]: now }, now);
  }

  /** Keeps the alerts whose time has passed, and replaces the others with `pending`. */
  setPendingAlerts(pending: readonly { id: string; triggerAt: string }[], now: string): void {
    const pastEntries = Object.entries(this.readTimes(ALERTS_KEY)).filter(([, triggerAt]) => triggerAt <= now);
    const pendingEntries = pending.map(({ id, triggerAt }) => [id, triggerAt]);
    this.writeTimes(ALERTS_KEY, Object.fromEntries([...pastEntries, ...pendingEntries]), now);
  }

  private readTimes(key: string): Times {
    return readJson<Times>(this.store, key) ?? {};
  }

  private writeTimes(key: string, times: Times, now: string): void {
    const oldestTime = new Date(Date.parse(now) - RETENTION_MS).toISOString();
    const retainedTimes = Object.fromEntries(Object.entries(times).filter(([, time]) => time >= oldestTime));
    if (JSON.stringify(retainedTimes) !== (this.store.getString(key) ?? '{}'))
      writeJson(this.store, key, retainedTimes);
  }
}
