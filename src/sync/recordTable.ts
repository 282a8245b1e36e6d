import {
  ENTITY_NAMES,
  type EntityName,
  type EntityRecord,
  type RecordReader,
  type RecordsByEntity,
  type TaskChildEntity,
} from '@daymark/domain';

import { GroupIndex } from './groupIndex';

export type AnyRecord = RecordsByEntity[EntityName];
type TaskChild = RecordsByEntity[TaskChildEntity];

function asTaskChild(record: AnyRecord | undefined): TaskChild | undefined {
  return record && 'taskId' in record ? record : undefined;
}

/** Mutable records in memory, by entity and id, with each task's children indexed. */
export class RecordTable implements RecordReader {
  private readonly recordsByEntity = Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, new Map()])) as {
    [Entity in EntityName]: Map<string, RecordsByEntity[Entity]>;
  };

  private readonly childIndexes = {
    checklistItem: new GroupIndex<TaskChild>((child) => child.taskId),
    comment: new GroupIndex<TaskChild>((child) => child.taskId),
    attachment: new GroupIndex<TaskChild>((child) => child.taskId),
  };

  getRecord<Entity extends EntityName>(entity: Entity, id: string): RecordsByEntity[Entity] | undefined {
    return this.recordsByEntity[entity].get(id);
  }

  listTaskChildren<Entity extends TaskChildEntity>(entity: Entity, taskId: string): readonly RecordsByEntity[Entity][] {
    return this.childIndexes[entity].listItems(taskId) as readonly RecordsByEntity[Entity][];
  }

  iterateRecords<Entity extends EntityName>(entity: Entity): Iterable<RecordsByEntity[Entity]> {
    return this.recordsByEntity[entity].values();
  }

  *iterateEntries(): Generator<EntityRecord> {
    for (const entity of ENTITY_NAMES) {
      for (const record of this.iterateRecords(entity)) yield { entity, record } as EntityRecord;
    }
  }

  /** Stores `next`, or removes the record when `next` is `undefined`. */
  setRecord<Entity extends EntityName>(entity: Entity, id: string, next: RecordsByEntity[Entity] | undefined): void {
    const records = this.recordsByEntity[entity];
    if (entity in this.childIndexes) {
      this.childIndexes[entity as TaskChildEntity].replaceItem(asTaskChild(records.get(id)), asTaskChild(next));
    }
    if (next) records.set(id, next);
    else records.delete(id);
  }

  setEntries(entries: readonly EntityRecord[]): void {
    for (const { entity, record } of entries) this.setRecord(entity, record.id, record);
  }
}

/** Reads `top` first and `base` for the records that `top` lacks. */
export function createLayeredReader(top: RecordReader, base: RecordReader): RecordReader {
  return {
    getRecord: (entity, id) => top.getRecord(entity, id) ?? base.getRecord(entity, id),
    listTaskChildren: (entity, taskId) => [
      ...base.listTaskChildren(entity, taskId).filter((child) => !top.getRecord(entity, child.id)),
      ...top.listTaskChildren(entity, taskId),
    ],
  };
}
