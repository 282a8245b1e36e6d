import type { ZoneConverter } from '../dates/zoneConverter';
import type { EntityName, PatchesByEntity, RecordsByEntity, TaskChildEntity } from '../records/entities';

/** What a user action produces. `payload` holds only the fields that the action changed. */
export interface ChangeDraft {
  entity: EntityName;
  entityId: string;
  op: 'upsert' | 'delete';
  payload: Record<string, unknown>;
  /** Makes an unknown `entityId` a `not_found` rejection instead of a new record. */
  isEdit?: boolean;
}

export interface Change extends ChangeDraft {
  /** Becomes the `fieldUpdatedAt` time of each field in `payload`. */
  createdAt: string;
}

export function draftCreation<Entity extends EntityName>(
  entity: Entity,
  entityId: string,
  payload: PatchesByEntity[Entity],
): ChangeDraft {
  return { entity, entityId, op: 'upsert', payload };
}

export function draftEdit<Entity extends EntityName>(
  entity: Entity,
  entityId: string,
  payload: PatchesByEntity[Entity],
): ChangeDraft {
  return { entity, entityId, op: 'upsert', payload, isEdit: true };
}

export function draftDeletion(entity: EntityName, entityId: string): ChangeDraft {
  return { entity, entityId, op: 'delete', payload: {} };
}

export const REJECTION_STATUSES = {
  invalid: 400,
  plan_required: 402,
  project_limit: 402,
  read_only: 403,
  not_found: 404,
} as const;
export type RejectionCode = keyof typeof REJECTION_STATUSES;

/** Rejects one change. `message` is for programmers; the app words each `code` for users. */
export class ChangeRejection extends Error {
  constructor(
    readonly code: RejectionCode,
    message: string,
  ) {
    super(message);
    this.name = 'ChangeRejection';
  }
}

/** The records that the acting user may see, soft-deleted ones included. */
export interface RecordReader {
  getRecord<Entity extends EntityName>(entity: Entity, id: string): RecordsByEntity[Entity] | undefined;
  listTaskChildren<Entity extends TaskChildEntity>(entity: Entity, taskId: string): readonly RecordsByEntity[Entity][];
}

export interface ChangeContext extends RecordReader {
  userId: string;
  accountId: string;
  /** True when every payload came from `parseChangeDraft`. Validation is half of a change's cost, so it is not repeated. */
  hasParsedPayloads?: boolean;
  /** `undefined` for an unknown IANA name. */
  getZoneConverter(timeZone: string): ZoneConverter | undefined;
}
