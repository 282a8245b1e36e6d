import { selectAgendaTasks } from '@daymark/domain';
import { createStore } from 'zustand/vanilla';

import type { PermissionStatus } from '../../services/permission';
import type { Services } from '../../services/services';
import { createSerialTask } from '../device/serialTask';
import type { Workspace } from '../workspace';
import { ExportedCalendar } from './ExportedCalendar';

const IS_ENABLED_KEY = 'isCalendarExportEnabled';

interface CalendarExportState {
  /** False while the permission is missing, whatever the user chose. */
  isEnabled: boolean;
  permission: PermissionStatus | undefined;
  /** The latest update failed; the next change or launch tries again. */
  hasFailed: boolean;
  /** Another device has since started exporting to the same calendar account, so this one writes nothing. */
  isReplaced: boolean;
}

/** Exports the deadlines of the workspace that `getWorkspace` returns; `null` removes the events. */
export class CalendarExporter {
  readonly store = createStore<CalendarExportState>(() => ({
    isEnabled: false,
    permission: undefined,
    hasFailed: false,
    isReplaced: false,
  }));
  readonly updateEvents = createSerialTask(() =>
    this.runUpdate().then(
      () => this.store.setState({ hasFailed: false }),
      (error: unknown) => {
        console.warn('Calendar export failed', error);
        this.store.setState({ hasFailed: true });
      },
    ),
  );
  private readonly exportedCalendar: ExportedCalendar;

  constructor(
    private readonly services: Pick<Services, 'calendar' | 'storage'>,
    private readonly getWorkspace: () => Workspace | null,
  ) {
    this.exportedCalendar = new ExportedCalendar(services.calendar, services.storage.openStore('calendar-export'));
  }

  /** Asks for the permission if necessary. Without it, export stays off. */
  async enableExport(): Promise<PermissionStatus> {
    const permission = await this.services.calendar.requestPermission();
    if (permission === 'granted') this.getWorkspace()?.preferences.setString(IS_ENABLED_KEY, 'true');
    this.store.setState({ permission, isEnabled: permission === 'granted' });
    void this.updateEvents();
    return permission;
  }

  disableExport(): void {
    this.getWorkspace()?.preferences.removeKey(IS_ENABLED_KEY);
    this.store.setState({ isEnabled: false });
    void this.updateEvents();
  }

  private getExportedWorkspace(): Workspace | null {
    const workspace = this.getWorkspace();
    return workspace?.preferences.getString(IS_ENABLED_KEY) ? workspace : null;
  }

  private async runUpdate(): Promise<void> {
    const permission = await this.services.calendar.getPermission();
    const workspace = this.getExportedWorkspace();
    this.store.setState({ permission, isEnabled: workspace !== null && permission === 'granted' });
    if (permission !== 'granted') return;

    const isReplaced = workspace !== null && (await this.exportedCalendar.isReplaced());
    this.store.setState({ isReplaced });
    if (isReplaced) return;

    if (workspace) {
      const { userId, reader } = workspace;
      const tasks = selectAgendaTasks(reader.listOpenTasks(), { userId, projects: reader.listRecords('project') });
      await this.exportedCalendar.writeTasks(tasks, () => this.getExportedWorkspace() === workspace);
    } else if (this.exportedCalendar.hasCalendar()) {
      await this.exportedCalendar.deleteCalendar();
    }
  }
}
