import type { z } from 'zod';

import type { ZoneConverter } from '../dates/zoneConverter';
import { ENTITIES, type EntityName, type RecordsByEntity } from '../records/entities';
import { type Change, type ChangeContext, type ChangeDraft, ChangeRejection, type RecordReader } from './change';

// Each function returns a value that a reducer needs, or throws the ChangeRejection for its absence.

/** A message quotes unknown field names, whose length the sender chooses. */
const MAX_MESSAGE_LENGTH = 500;

/** An explicit `undefined` would overwrite a new record's default, and JSON would not send it to the server. */
function omitUndefinedFields(payload: Change['payload']): Change['payload'] {
  if (!Object.values(payload).includes(undefined)) return payload;
  return Object.fromEntries(Object.entries(payload).filter(([, value]) => value !== undefined));
}

function parsePayload<Patch>(patchSchema: z.ZodType<Patch>, payload: Change['payload']): Patch {
  const result = patchSchema.safeParse(omitUndefinedFields(payload));
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, 3)
    .map((issue) => `${['payload', ...issue.path].join('.')}: ${issue.message}`);
  throw new ChangeRejection('invalid', problems.join('; ').slice(0, MAX_MESSAGE_LENGTH));
}

export function parsePatch<Patch>(patchSchema: z.ZodType<Patch>, change: Change, context: ChangeContext): Patch {
  if (change.op === 'delete') return parsePayload(patchSchema, { deleted: true });
  return context.hasParsedPayloads ? (change.payload as Patch) : parsePayload(patchSchema, change.payload);
}

/** `draft` with its payload validated and normalised. */
export function parseChangeDraft(draft: ChangeDraft): ChangeDraft {
  if (draft.op === 'delete') return draft;
  return { ...draft, payload: parsePayload<Change['payload']>(ENTITIES[draft.entity].patchSchema, draft.payload) };
}

export function requireField<Value>(value: Value | undefined, field: string): Value {
  if (value === undefined) throw new ChangeRejection('invalid', `payload.${field} is required for a new record`);
  return value;
}

export function requireRecord<Entity extends EntityName>(
  reader: RecordReader,
  entity: Entity,
  id: string,
): RecordsByEntity[Entity] {
  const record = reader.getRecord(entity, id);
  if (!record) throw new ChangeRejection('not_found', `${entity} ${id} does not exist`);
  return record;
}

export function requireUndeletedRecord<Entity extends EntityName>(
  reader: RecordReader,
  entity: Entity,
  id: string,
): RecordsByEntity[Entity] {
  const record = requireRecord(reader, entity, id);
  if (record.deleted) throw new ChangeRejection('not_found', `${entity} ${id} is deleted`);
  return record;
}

/** The record that `change` modifies, or `undefined` when `change` creates one. */
export function findTargetRecord<Entity extends EntityName>(
  reader: RecordReader,
  entity: Entity,
  change: Change,
): RecordsByEntity[Entity] | undefined {
  const mustExist = change.isEdit === true || change.op === 'delete';
  return mustExist ? requireRecord(reader, entity, change.entityId) : reader.getRecord(entity, change.entityId);
}

export function requireZoneConverter(context: ChangeContext, timeZone: string): ZoneConverter {
  const zone = context.getZoneConverter(timeZone);
  if (!zone) throw new ChangeRejection('invalid', `timeZone must be an IANA time zone, received ${timeZone}`);
  return zone;
}
