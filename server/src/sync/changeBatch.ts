import {
  applyAuthorizedChange,
  type AuthorizationContext,
  type Change,
  ChangeRejection,
  type EntityName,
  type EntityRecord,
  type Project,
  type RecordsByEntity,
  type TaskChildEntity,
} from '@daymark/domain';

import type { LockedRecords, RecordRequest } from './lockedRecords';
import type { RecordWrite } from './recordWrite';
import { getZoneConverter } from './zoneConverter';

export interface Actor {
  userId: string;
  accountId: string;
}

/**
 * One attempt at applying changes in memory, on top of the locked records. The reducer is synchronous, so a read of
 * something that is not loaded is noted in `missing`, and the attempt counts only if nothing was.
 */
export class ChangeBatch implements AuthorizationContext {
  readonly userId: string;
  readonly accountId: string;
  readonly getZoneConverter = getZoneConverter;
  readonly missing: RecordRequest = { ids: new Set(), parentTaskIds: new Set(), needsProjectList: false };

  private readonly writtenById = new Map<string, EntityRecord>();
  private readonly createdChildIdsByTask = new Map<string, string[]>();

  constructor(
    private readonly stored: LockedRecords,
    actor: Actor,
    readonly now: string,
  ) {
    this.userId = actor.userId;
    this.accountId = actor.accountId;
  }

  get isComplete(): boolean {
    const { ids, parentTaskIds, needsProjectList } = this.missing;
    return ids.size === 0 && parentTaskIds.size === 0 && !needsProjectList;
  }

  /** Applies all of the change's writes, or none and returns its rejection. */
  apply(change: Change): ChangeRejection | undefined {
    try {
      const cappedChange = change.createdAt > this.now ? { ...change, createdAt: this.now } : change;
      const writes = this.omitHiddenSuccessor(applyAuthorizedChange(cappedChange, this));
      writes.forEach((write) => this.assertIsWritable(write));
      writes.forEach((write) => this.addWrite(write));
      return undefined;
    } catch (error) {
      if (error instanceof ChangeRejection) return error;
      throw error;
    }
  }

  /** One write for each record, however many changes touched it. */
  listWrites(): RecordWrite[] {
    return Array.from(this.writtenById, ([id, { entity, record }]) => {
      return { entity, id, previous: this.stored.recordsById.get(id)?.record, next: record } as RecordWrite;
    });
  }

  getRecord<Entity extends EntityName>(entity: Entity, id: string): RecordsByEntity[Entity] | undefined {
    const found = this.findRecord(id);
    return found?.entity === entity ? (found.record as RecordsByEntity[Entity]) : undefined;
  }

  listTaskChildren<Entity extends TaskChildEntity>(entity: Entity, taskId: string): RecordsByEntity[Entity][] {
    const storedIds = this.stored.childIdsByTask.get(taskId);
    if (!storedIds && this.stored.recordsById.has(taskId)) this.missing.parentTaskIds.add(taskId);
    const childIds = [...(storedIds ?? []), ...(this.createdChildIdsByTask.get(taskId) ?? [])];
    return childIds.flatMap((id) => this.getRecord(entity, id) ?? []);
  }

  listProjects(): Project[] {
    if (!this.stored.projectList) this.missing.needsProjectList = true;
    const projectsById = new Map(this.stored.projectList?.map((project) => [project.id, project]));
    for (const { entity, record } of this.writtenById.values()) {
      if (entity === 'project') projectsById.set(record.id, record);
    }
    return [...projectsById.values()];
  }

  private findRecord(id: string): EntityRecord | undefined {
    if (!this.stored.loadedIds.has(id)) this.missing.ids.add(id);
    return this.writtenById.get(id) ?? this.stored.recordsById.get(id);
  }

  /** The reducer makes a successor again if the first was moved where the user cannot see it. The first one stays. */
  private omitHiddenSuccessor(writes: EntityRecord[]): EntityRecord[] {
    const successorId = writes.find(({ entity }, index) => index > 0 && entity === 'task')?.record.id;
    if (!successorId || this.findRecord(successorId) || !this.stored.takenIds.has(successorId)) return writes;
    return writes.filter(({ record }) => ('taskId' in record ? record.taskId : record.id) !== successorId);
  }

  /** To the reducer, an id that belongs to another entity or to a hidden record looks unused. */
  private assertIsWritable({ entity, record: { id, scopeId } }: EntityRecord): void {
    const existing = this.findRecord(id);
    const isIdAvailable = existing ? existing.entity === entity : !this.stored.takenIds.has(id);
    const isInNewProject = entity === 'project' || this.writtenById.get(scopeId)?.entity === 'project';
    if (!isIdAvailable || !(isInNewProject || this.stored.lockedScopeIds.has(scopeId))) {
      throw new ChangeRejection('not_found', `${entity} ${id} does not exist`);
    }
  }

  private addWrite(write: EntityRecord): void {
    const { record } = write;
    if ('taskId' in record && !this.findRecord(record.id)) {
      const childIds = this.createdChildIdsByTask.get(record.taskId) ?? [];
      childIds.push(record.id);
      this.createdChildIdsByTask.set(record.taskId, childIds);
    }
    this.writtenById.set(record.id, write);
  }
}
