import { createStore } from 'zustand/vanilla';

import { setFormatLocale } from '../../format';
import type { NotificationResponse } from '../../services/notifications';
import type { Services } from '../../services/services';
import { CalendarExporter } from '../calendarExport/CalendarExporter';
import { type Capture, captureTask } from '../capture/captureTask';
import { type AppLink, parseAppLink } from '../capture/links';
import { memoizeByInstance } from '../memoizeByInstance';
import { completeFromNotification } from '../reminders/completeFromNotification';
import { createPushRegistration } from '../reminders/pushRegistration';
import { ReminderScheduler } from '../reminders/ReminderScheduler';
import { runHeadless } from '../session/runHeadless';
import { getSessionStore } from '../session/sessionStore';
import type { Workspace } from '../workspace';

interface Connection {
  workspace: Workspace;
  registerPushToken: () => Promise<void>;
  unsubscribeFunctions: (() => void)[];
}

/** For work that no screen waits for, and that the next change, launch or background task repeats. */
function logFailure(error: unknown): void {
  console.warn('Updating the device failed', error);
}

/** Connects the signed-in workspace to notifications, the calendar and the assistant, with or without a screen. */
export class DeviceRuntime {
  readonly reminders: ReminderScheduler;
  readonly calendarExport: CalendarExporter;
  /** The link that the app opens as soon as a signed-in user can see it. */
  readonly pendingLinkStore = createStore<{ link: AppLink | undefined }>(() => ({ link: undefined }));
  private connection: Connection | undefined;

  constructor(private readonly services: Services) {
    const getWorkspace = () => this.connection?.workspace ?? null;
    this.reminders = new ReminderScheduler(services.notifications, () => services.getLocale(), getWorkspace);
    this.calendarExport = new CalendarExporter(services, getWorkspace);

    setFormatLocale(services.getLocale());
    services.notifications.setResponseHandler((response) => this.handleResponse(response).catch(logFailure));
    services.backgroundTask.setHandler(() => this.runInBackground((workspace) => this.saveQueuedCaptures(workspace)));

    const sessionStore = getSessionStore(services);
    sessionStore.addSignOutListener(() => this.disconnectWorkspace());
    sessionStore.store.subscribe(({ workspace }) => this.connectWorkspace(workspace));
    this.connectWorkspace(sessionStore.store.getState().workspace);
  }

  /** Ignored while nobody is signed in: the link source keeps such a link until sign-in. */
  openLink(url: string): void {
    const link = parseAppLink(url);
    if (!link || !this.connection) return;
    if (link.kind === 'quickAdd') this.receiveCapture(link, this.connection.workspace);
    else this.pendingLinkStore.setState({ link });
  }

  /** Picks up what changed outside the app: formats, permissions, the assistant's queue, reminders. Never rejects. */
  async refreshDevice(): Promise<void> {
    setFormatLocale(this.services.getLocale());
    if (!this.connection) return;
    const { workspace, registerPushToken } = this.connection;
    await Promise.all([
      registerPushToken().catch(logFailure),
      this.saveQueuedCaptures(workspace).catch(logFailure),
      this.updateOutputs(),
    ]);
  }

  private receiveCapture(capture: Capture, workspace: Workspace): void {
    const { timeZone } = this.services.getLocale();
    captureTask(capture, { workspace, timeZone, openQuickAdd: (link) => this.pendingLinkStore.setState({ link }) });
  }

  /** An entry leaves the queue only after its task is stored. */
  private async saveQueuedCaptures(workspace: Workspace): Promise<void> {
    if (!workspace.store.getState().hasLoaded) return;
    const { captureSources } = this.services;
    for (const capture of await captureSources.listQueuedCaptures()) {
      await workspace.loadHistory();
      this.receiveCapture({ ...capture, kind: 'queued' }, workspace);
      await captureSources.removeQueuedCapture(capture.id);
    }
  }

  private async updateOutputs(): Promise<void> {
    await Promise.all([this.reminders.updateSchedule().catch(logFailure), this.calendarExport.updateEvents()]);
  }

  private async runInBackground(action: (workspace: Workspace) => Promise<void>): Promise<void> {
    await runHeadless(this.services, action);
    await this.updateOutputs();
  }

  private async handleResponse(response: NotificationResponse): Promise<void> {
    const { action, notificationId, taskId } = response;
    if (action === 'open') return this.pendingLinkStore.setState({ link: { kind: 'task', taskId } });

    await this.services.notifications.cancelNotification(notificationId);
    await this.runInBackground((workspace) =>
      action === 'snooze'
        ? this.reminders.snoozeReminder(workspace, notificationId)
        : completeFromNotification(workspace, this.services.notifications, response),
    );
  }

  private connectWorkspace(workspace: Workspace | null): void {
    if (!workspace || workspace === this.connection?.workspace) return;
    this.removeSubscriptions();
    this.connection = {
      workspace,
      registerPushToken: createPushRegistration(this.services.push, workspace),
      unsubscribeFunctions: [
        workspace.subscribe((updates) => {
          if (updates.some(({ entity }) => entity === 'task' || entity === 'project')) void this.updateOutputs();
        }),
        workspace.store.subscribe(({ isOnline, hasLoaded }, previous) => {
          if ((isOnline && !previous.isOnline) || (hasLoaded && !previous.hasLoaded)) void this.refreshDevice();
        }),
        this.services.push.onReceive((message) => this.reminders.receivePush(workspace, message).catch(logFailure)),
      ],
    };
    void this.refreshDevice();
  }

  private async disconnectWorkspace(): Promise<void> {
    this.removeSubscriptions();
    this.connection = undefined;
    await this.updateOutputs();
  }

  private removeSubscriptions(): void {
    for (const unsubscribe of this.connection?.unsubscribeFunctions ?? []) unsubscribe();
  }
}

/** The first call registers the background handlers, so an entry point makes it before the system can deliver an event. */
export const getDeviceRuntime = memoizeByInstance((services: Services) => new DeviceRuntime(services));
