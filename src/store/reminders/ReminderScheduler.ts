import type { PushMessage } from '@daymark/domain';
import { createStore } from 'zustand/vanilla';

import type { Notifications } from '../../services/notifications';
import type { PermissionStatus } from '../../services/permission';
import type { Services } from '../../services/services';
import { createSerialTask } from '../device/serialTask';
import type { Workspace } from '../workspace';
import { reconcileReminders } from './reconcileReminders';
import { ReminderLog } from './ReminderLog';
import { type Reminder, selectReminders } from './selectReminders';

export const SNOOZE_MIN = 15;

interface ReminderState {
  /** Both are `undefined` until the system has been asked. */
  permission: PermissionStatus | undefined;
  canScheduleExactly: boolean | undefined;
  hasUpcomingReminder: boolean;
}

function listReminders({ userId, reader, preferences }: Workspace): Reminder[] {
  return selectReminders({
    userId,
    openTasks: reader.listOpenTasks(),
    projects: reader.listRecords('project'),
    snoozes: new ReminderLog(preferences).getSnoozes(),
  });
}

/** Keeps the device's notifications in step with the workspace that `getWorkspace` returns; `null` has none. */
export class ReminderScheduler {
  readonly store = createStore<ReminderState>(() => ({
    permission: undefined,
    canScheduleExactly: undefined,
    hasUpcomingReminder: false,
  }));
  readonly updateSchedule = createSerialTask(() => this.runUpdate());
  private scheduledTimeZone: string | undefined;

  constructor(
    private readonly notifications: Notifications,
    private readonly getLocale: Services['getLocale'],
    private readonly getWorkspace: () => Workspace | null,
  ) {}

  async requestPermission(): Promise<void> {
    await this.notifications.requestPermission();
    await this.updateSchedule();
  }

  async snoozeReminder(workspace: Workspace, notificationId: string): Promise<void> {
    const until = new Date(Date.now() + SNOOZE_MIN * 60_000).toISOString();
    new ReminderLog(workspace.preferences).addSnooze(notificationId, until, new Date().toISOString());
    await this.updateSchedule();
  }

  /** Displays a push, unless it is a reminder that this device alerts for itself or that no longer applies. */
  async receivePush(
    workspace: Workspace,
    { kind, notificationId: id, taskId, title, body }: PushMessage,
  ): Promise<void> {
    const isSynced = await workspace.requestSync();
    await this.updateSchedule();
    if (this.getWorkspace() !== workspace) return;
    if (kind !== 'reminder') return this.notifications.displayNotification({ id, kind: 'update', taskId, title, body });

    const log = new ReminderLog(workspace.preferences);
    const isTaskKnown = isSynced || workspace.reader.getRecord('task', taskId) !== undefined;
    const isObsolete = isTaskKnown && !listReminders(workspace).some((reminder) => reminder.id === id);
    if (isObsolete || log.hasAlert(id)) return;
    log.addAlert(id, new Date().toISOString());
    await this.notifications.displayNotification({ id, kind, taskId, title, body });
  }

  private async runUpdate(): Promise<void> {
    const [permission, canScheduleExactly] = await Promise.all([
      this.notifications.getPermission(),
      this.notifications.canScheduleExactly(),
    ]);
    const workspace = this.getWorkspace();
    const now = new Date().toISOString();
    const reminders = workspace ? listReminders(workspace) : [];
    // Android keeps listing the alarms that a forced stop or a change of the exact-alarm permission has invalidated.
    // On iOS, Notifee stores a trigger as a wall-clock time, which is another instant in another time zone.
    const { timeZone } = this.getLocale();
    const shouldRescheduleAll =
      canScheduleExactly !== this.store.getState().canScheduleExactly || timeZone !== this.scheduledTimeZone;
    const hasUpcomingReminder = reminders.some(({ triggerAt }) => triggerAt > now);
    this.store.setState({ permission, canScheduleExactly, hasUpcomingReminder });

    const allowedReminders = permission === 'granted' ? reminders : [];
    const pending = await reconcileReminders(this.notifications, allowedReminders, { now, shouldRescheduleAll });
    this.scheduledTimeZone = timeZone;
    if (workspace) {
      new ReminderLog(workspace.preferences).setPendingAlerts(pending, now);
      return;
    }
    for (const { id } of await this.notifications.listDisplayedNotifications()) {
      await this.notifications.cancelNotification(id);
    }
  }
}
