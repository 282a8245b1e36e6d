import { addDaysToDate, type EntityName, type RecordsByEntity, type Task } from '@daymark/domain';

import { GroupIndex } from './groupIndex';
import { type AnyRecord, RecordTable } from './recordTable';

export type ListedEntity = 'project' | 'category' | 'label' | 'template';

/** `previous` is `undefined` for a record that appeared, and `record` for one that left this phone. */
export type RecordUpdate = {
  [Entity in EntityName]: {
    entity: Entity;
    id: string;
    previous: RecordsByEntity[Entity] | undefined;
    record: RecordsByEntity[Entity] | undefined;
  };
}[EntityName];

/** The read-only part of the view. Lists are unsorted, and keep their identity until their contents change. */
export type WorkspaceReader = Omit<RecordView, 'setRecord' | 'setEntries' | 'takeUpdates'>;

const INBOX_KEY = 'inbox';
/** Sorts before every date. */
const STARRED_KEY = '';
/** Sorts after every date. */
const MAX_DATE_KEY = '~';

/** Omits completed tasks, which are most of a workspace: their index by date has small groups to hash and copy. */
function getStateKey(task: Task): 'open' | 'deleted' | undefined {
  if (task.deleted) return 'deleted';
  return task.completedAt === null ? 'open' : undefined;
}

function getProjectKey(task: Task): string | undefined {
  return task.deleted ? undefined : (task.projectId ?? INBOX_KEY);
}

/** A timed deadline is indexed by its UTC date, so that the index survives a change of time zone. */
function getDueKey(task: Task): string | undefined {
  if (task.deleted || task.completedAt !== null) return undefined;
  return task.starred ? STARRED_KEY : task.deadline?.slice(0, 10);
}

/** What the screens display: the server's records with the pending changes applied, and its indexes. */
export class RecordView extends RecordTable {
  private updates: RecordUpdate[] = [];
  private readonly undeletedRecords = new Map<EntityName, readonly AnyRecord[]>();
  private deletedProjectIds: ReadonlySet<string | null> = new Set();
  private visibleTasksByList = new WeakMap<readonly Task[], readonly Task[]>();

  private readonly tasksByState = new GroupIndex<Task>(getStateKey);
  private readonly tasksByProject = new GroupIndex<Task>(getProjectKey);
  private readonly openTasksByProject = new GroupIndex<Task>((task) =>
    task.completedAt === null ? getProjectKey(task) : undefined,
  );
  private readonly openTasksByDueKey = new GroupIndex<Task>(getDueKey);
  private readonly tasksByCompletionDate = new GroupIndex<Task>((task) =>
    task.deleted ? undefined : task.completedAt?.slice(0, 10),
  );

  /** Omits deleted records. */
  listRecords<Entity extends ListedEntity>(entity: Entity): readonly RecordsByEntity[Entity][] {
    const records =
      this.undeletedRecords.get(entity) ?? Array.from(this.iterateRecords(entity)).filter((record) => !record.deleted);
    this.undeletedRecords.set(entity, records);
    return records as readonly RecordsByEntity[Entity][];
  }

  listOpenTasks(): readonly Task[] {
    return this.omitDeletedProjects(this.tasksByState.listItems('open'));
  }

  /** A superset of Today's tasks in any time zone: the open tasks that are starred or due by the day after `today`. */
  listTodayCandidates(today: string): readonly Task[] {
    return this.omitDeletedProjects(this.openTasksByDueKey.listItemsUpTo(addDaysToDate(today, 1)));
  }

  listCompletedTasks(): readonly Task[] {
    return this.omitDeletedProjects(this.tasksByCompletionDate.listItemsUpTo(MAX_DATE_KEY));
  }

  /** The tasks that were deleted themselves, not through their project. */
  listDeletedTasks(): readonly Task[] {
    return this.tasksByState.listItems('deleted');
  }

  /** Open and completed tasks. `null` is the Inbox. */
  listProjectTasks(projectId: string | null): readonly Task[] {
    return this.tasksByProject.listItems(projectId ?? INBOX_KEY);
  }

  /** `null` is the Inbox. */
  listOpenProjectTasks(projectId: string | null): readonly Task[] {
    return this.openTasksByProject.listItems(projectId ?? INBOX_KEY);
  }

  countCompletedProjectTasks(projectId: string): number {
    return this.tasksByProject.countItems(projectId) - this.openTasksByProject.countItems(projectId);
  }

  /** Indexed in UTC, so that the index survives a change of time zone. */
  listTasksCompletedOnUtcDate(date: string): readonly Task[] {
    return this.omitDeletedProjects(this.tasksByCompletionDate.listItems(date));
  }

  override setRecord<Entity extends EntityName>(entity: Entity, id: string, record?: RecordsByEntity[Entity]): void {
    const previous = this.getRecord(entity, id);
    if (previous === record) return;
    super.setRecord(entity, id, record);
    const update = { entity, id, previous, record } as RecordUpdate;
    this.updates.push(update);
    this.updateIndexes(update);
  }

  /** Returns the updates since the previous call. */
  takeUpdates(): RecordUpdate[] {
    const { updates } = this;
    this.updates = [];
    return updates;
  }

  private updateIndexes({ entity, id, previous, record }: RecordUpdate): void {
    if (entity === 'task') {
      this.tasksByState.replaceItem(previous, record);
      this.tasksByProject.replaceItem(previous, record);
      this.openTasksByProject.replaceItem(previous, record);
      this.openTasksByDueKey.replaceItem(previous, record);
      this.tasksByCompletionDate.replaceItem(previous, record);
      return;
    }
    this.undeletedRecords.delete(entity);
    if (entity === 'project' && (record?.deleted ?? false) !== this.deletedProjectIds.has(id)) {
      const deletedProjects = Array.from(this.iterateRecords('project')).filter((project) => project.deleted);
      this.deletedProjectIds = new Set(deletedProjects.map((project) => project.id));
      this.visibleTasksByList = new WeakMap();
    }
  }

  private omitDeletedProjects(tasks: readonly Task[]): readonly Task[] {
    if (this.deletedProjectIds.size === 0) return tasks;
    const visibleTasks =
      this.visibleTasksByList.get(tasks) ?? tasks.filter((task) => !this.deletedProjectIds.has(task.projectId));
    this.visibleTasksByList.set(tasks, visibleTasks);
    return visibleTasks;
  }
}
