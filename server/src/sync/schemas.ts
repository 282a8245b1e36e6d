import {
  ENTITIES,
  ENTITY_NAMES,
  type EntityName,
  idSchema,
  instantSchema,
  LIMITS,
  REJECTION_STATUSES,
  type RejectionCode,
} from '@daymark/domain';
import { z } from 'zod';

import { ApiError } from '../http/errors';

const MAX_PULL_TIMEOUT_SECONDS = 25;

/** Checked for each change separately, so that one bad change rejects only itself. */
export const changeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z
    .custom<Record<string, unknown>>((payload) => typeof payload === 'object', 'must be an object')
    .nullish()
    .transform((payload) => payload ?? {}),
  createdAt: instantSchema,
  isEdit: z.boolean().optional(),
});

const pushedChangeSchema = z.object({
  id: z.int().min(1).describe('Rises with each change of one `clientId`.'),
  entity: z.string().describe(`One of ${ENTITY_NAMES.join(', ')}.`),
  entityId: z.string().describe('A UUID made by the client.'),
  op: z.string().describe('`upsert` or `delete`.'),
  payload: z.unknown().optional().describe('The fields that the change writes.'),
  createdAt: z.string().describe('An ISO 8601 instant.'),
  isEdit: z.boolean().optional().describe('Makes an unknown `entityId` a `not_found` instead of a new record.'),
});

/** Runs before the items are validated, so that a million malformed ones cost nothing. */
function assertChangeCount(changes: unknown): unknown {
  if (!Array.isArray(changes) || changes.length <= LIMITS.pushChangeCount) return changes;
  const message = `changes must hold at most ${LIMITS.pushChangeCount} items, received ${changes.length}`;
  throw new ApiError(413, 'payload_too_large', message);
}

export const pushRequestSchema = z.object({
  clientId: idSchema,
  changes: z.preprocess(assertChangeCount, z.array(pushedChangeSchema).max(LIMITS.pushChangeCount)),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const rejectionSchema = z.object({
  changeId: z.int(),
  status: z.int(),
  code: z.enum(Object.keys(REJECTION_STATUSES) as RejectionCode[]),
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

export const pushResponseSchema = z.object({ lastChangeId: z.int(), rejections: z.array(rejectionSchema) });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  clientId: idSchema,
  since: z.string().max(100).optional().describe('The previous `cursor`. An unknown or absent one starts a reset.'),
  timeoutSeconds: z.coerce.number().min(0).max(MAX_PULL_TIMEOUT_SECONDS).default(0),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

type CollectionShape = {
  [Entity in EntityName as (typeof ENTITIES)[Entity]['collection']]: z.ZodArray<
    (typeof ENTITIES)[Entity]['recordSchema']
  >;
};
const collectionShape = Object.fromEntries(
  Object.values(ENTITIES).map(({ collection, recordSchema }) => [collection, z.array(recordSchema)]),
) as CollectionShape;

const removalSchema = z.object({
  entity: z.enum([...ENTITY_NAMES, 'scope']).describe('`scope` removes everything in `scopeId`.'),
  entityId: idSchema,
  scopeId: idSchema,
});

export const pullResponseSchema = z.object({
  cursor: z.string(),
  hasMore: z.boolean(),
  isReset: z.boolean().describe('True on the first page of a full download.'),
  lastChangeId: z.int(),
  serverTime: instantSchema,
  records: z.object(collectionShape),
  removals: z.array(removalSchema),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
