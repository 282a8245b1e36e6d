import type { CalendarEvent } from '../../src/services/calendar';
import type { ScheduledNotification, TaskNotification } from '../../src/services/notifications';
import type { DevSettings, DevSettingsStore } from '../settings';
import type { BrowserServices } from './services';

/** What end-to-end tests use in place of the phone's system UI. */
export interface DevControls {
  getSettings(): DevSettings;
  updateSettings(patch: Partial<DevSettings>): void;
  listScheduledNotifications(): ScheduledNotification[];
  listDeliveredNotifications(): TaskNotification[];
  listCalendarEvents(): CalendarEvent[];
  openLink(url: string): void;
  /** Queues `text` as the voice assistant does; the app reads the queue on launch, foreground and in the background. */
  enqueueCapture(text: string): void;
  runBackgroundTask(): Promise<void>;
}

declare global {
  interface Window {
    daymarkDev: DevControls;
  }
}

export function createDevControls(settings: DevSettingsStore, services: BrowserServices): DevControls {
  return {
    getSettings: settings.getState,
    updateSettings: (patch) => settings.setState(patch),
    listScheduledNotifications: () => services.notifications.center.getState().scheduled,
    listDeliveredNotifications: () => services.notifications.center.getState().delivered,
    listCalendarEvents: services.calendar.listEvents,
    openLink: services.captureSources.openLink,
    enqueueCapture: (text) =>
      services.captureSources.enqueueCapture({ id: services.createUuid(), text, createdAt: new Date().toISOString() }),
    runBackgroundTask: services.backgroundTask.runTask,
  };
}
