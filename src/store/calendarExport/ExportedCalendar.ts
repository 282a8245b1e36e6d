import type { Task } from '@daymark/domain';

import { readJson, writeJson } from '../../db/jsonStore';
import type { DeviceCalendar } from '../../services/calendar';
import type { KeyValueStore } from '../../services/storage';
import { createCalendarEvent } from './calendarEvent';

const CALENDAR_ID_KEY = 'calendarId';
/** Present while an event is being created. Found at the start of a run, it means that an event may be untracked. */
const IS_CREATING_KEY = 'isCreating';
const EVENT_KEY_PREFIX = 'event:';

interface ExportedEvent {
  eventId: string;
  /** The event as JSON, to detect a change. */
  content: string;
}

/** The device's Daymark calendar, and which event stands for which task. Event ids are valid on this device only. */
export class ExportedCalendar {
  /** A record keeps its identity until it changes, so an unchanged task costs one comparison. */
  private exportedTasks: Map<string, Task | undefined> | undefined;

  constructor(
    private readonly calendar: DeviceCalendar,
    private readonly store: KeyValueStore,
  ) {}

  hasCalendar(): boolean {
    return this.store.getString(CALENDAR_ID_KEY) !== undefined;
  }

  /** True when another device of the same calendar account has replaced this device's calendar with its own. */
  async isReplaced(): Promise<boolean> {
    const storedId = this.store.getString(CALENDAR_ID_KEY);
    if (storedId === undefined || (await this.calendar.hasCalendar(storedId))) return false;
    return (await this.calendar.listAppCalendarIds()).length > 0;
  }

  /** Leaves another device's calendar alone. */
  async deleteCalendar(): Promise<void> {
    const storedId = this.store.getString(CALENDAR_ID_KEY);
    if (storedId !== undefined) await this.calendar.deleteCalendar(storedId);
    this.store.clearKeys();
    this.exportedTasks = undefined;
  }

  /** Leaves one event for each of `tasks` that has a deadline. It stops early once `shouldContinue` is false. */
  async writeTasks(tasks: readonly Task[], shouldContinue: () => boolean): Promise<void> {
    const calendarId = await this.openCalendar();
    const exportedTasks = (this.exportedTasks ??= await this.loadExportedTasks());
    const obsoleteTaskIds = new Set(exportedTasks.keys());

    for (const task of tasks) {
      if (task.deadline === null) continue;
      obsoleteTaskIds.delete(task.id);
      if (exportedTasks.get(task.id) === task) continue;
      if (!shouldContinue()) return;
      await this.writeEvent(calendarId, task, task.deadline);
      exportedTasks.set(task.id, task);
    }

    for (const taskId of obsoleteTaskIds) {
      const exportedEvent = readJson<ExportedEvent>(this.store, EVENT_KEY_PREFIX + taskId);
      if (exportedEvent) await this.calendar.deleteEvent(exportedEvent.eventId);
      this.store.removeKey(EVENT_KEY_PREFIX + taskId);
      exportedTasks.delete(taskId);
    }
  }

  private async openCalendar(): Promise<string> {
    const storedId = this.store.getString(CALENDAR_ID_KEY);
    const isConsistent = this.store.getString(IS_CREATING_KEY) === undefined;
    if (storedId !== undefined && isConsistent && (await this.calendar.hasCalendar(storedId))) return storedId;

    await this.deleteCalendar();
    // A calendar of an earlier installation or of another device would show every deadline twice.
    for (const otherId of await this.calendar.listAppCalendarIds()) await this.calendar.deleteCalendar(otherId);
    const calendarId = await this.calendar.createCalendar();
    this.store.setString(CALENDAR_ID_KEY, calendarId);
    return calendarId;
  }

  private async loadExportedTasks(): Promise<Map<string, undefined>> {
    const eventKeys = (await this.store.listKeys()).filter((key) => key.startsWith(EVENT_KEY_PREFIX));
    return new Map(eventKeys.map((key) => [key.slice(EVENT_KEY_PREFIX.length), undefined]));
  }

  private async writeEvent(calendarId: string, task: Task, deadline: string): Promise<void> {
    const event = createCalendarEvent(task, deadline);
    const content = JSON.stringify(event);
    const previous = readJson<ExportedEvent>(this.store, EVENT_KEY_PREFIX + task.id);
    if (previous?.content === content) return;

    if (!previous) this.store.setString(IS_CREATING_KEY, 'true');
    const eventId = await this.calendar.saveEvent(calendarId, event, previous?.eventId);
    writeJson(this.store, EVENT_KEY_PREFIX + task.id, { eventId, content } satisfies ExportedEvent);
    this.store.removeKey(IS_CREATING_KEY);
  }
}
