import {
  applyAuthorizedChange,
  type AuthorizationContext,
  type Change,
  ChangeRejection,
  deviceZoneConverter,
  ENTITIES,
  ENTITY_NAMES,
  idSchema,
  instantSchema,
  LIMITS,
  REJECTION_STATUSES,
  type User,
} from '@daymark/domain';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import {
  createJsonResponse,
  getRecordKey,
  HttpError,
  type RouteHandlers,
  type ServerState,
  type Session,
  type Snapshot,
} from './state';

const pushSchema = z.object({ clientId: idSchema, changes: z.array(z.looseObject({ id: z.int().min(1) })) });

const changeSchema = z.object({
  entity: z.enum(ENTITY_NAMES),
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  payload: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
  isEdit: z.boolean().optional(),
});

const pullSchema = z.object({
  clientId: idSchema,
  since: z.string().default(''),
  timeoutSeconds: z.coerce.number().min(0).max(25).default(0),
});

/** @throws ChangeRejection */
export function applyUserChange(state: ServerState, user: User, change: Change): void {
  const { records } = state;
  const now = state.getNow();
  const existing = records.getRecord(change.entity, change.entityId);
  if (existing && !state.canSeeScope(user, existing.scopeId)) {
    throw new ChangeRejection('not_found', `${change.entity} ${change.entityId} does not exist`);
  }
  const context: AuthorizationContext = {
    now,
    userId: user.id,
    accountId: user.accountId,
    getRecord(entity, id) {
      const record = records.getRecord(entity, id);
      return record && state.canSeeScope(user, record.scopeId) ? record : undefined;
    },
    listTaskChildren: (entity, taskId) => records.listTaskChildren(entity, taskId),
    listProjects: () => Array.from(records.iterateRecords('project')).filter(({ id }) => state.canSeeScope(user, id)),
    getZoneConverter: () => deviceZoneConverter,
  };
  const createdAt = change.createdAt < now ? change.createdAt : now;
  state.writeRecords(applyAuthorizedChange({ ...change, createdAt }, context));
}

/** The next page is the difference between the visible records and those that the cursor's holder has. */
function readPage(state: ServerState, session: Session, { clientId, since }: z.infer<typeof pullSchema>) {
  const user = state.getUser(session.userId);
  const previous = session.snapshotsByCursor.get(since);
  const snapshot: Snapshot = new Map(previous);
  const removals = [];
  for (const [key, { entity, record }] of snapshot) {
    const current = state.records.getRecord(entity, record.id);
    if (current && state.canSeeScope(user, current.scopeId)) continue;
    removals.push({ entity, entityId: record.id, scopeId: record.scopeId });
    snapshot.delete(key);
  }
  const changedEntries = Array.from(state.records.iterateEntries()).filter(
    ({ entity, record }) =>
      state.canSeeScope(user, record.scopeId) && snapshot.get(getRecordKey(entity, record.id))?.record !== record,
  );
  const entries = changedEntries.slice(0, LIMITS.pullPageRecordCount);
  for (const entry of entries) snapshot.set(getRecordKey(entry.entity, entry.record.id), entry);

  const cursor = previous && entries.length + removals.length === 0 ? since : createUuid();
  session.snapshotsByCursor = new Map(previous && [[since, previous]]).set(cursor, snapshot);
  const collections = ENTITY_NAMES.map((entity) => [
    ENTITIES[entity].collection,
    entries.filter((entry) => entry.entity === entity).map((entry) => entry.record),
  ]);
  return {
    cursor,
    hasMore: changedEntries.length > entries.length,
    isReset: previous === undefined,
    lastChangeId: state.getClient(user.id, clientId).lastChangeId,
    serverTime: state.getNow(),
    records: Object.fromEntries(collections),
    removals,
  };
}

function waitForWrite(state: ServerState, timeoutSeconds: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, signal.aborted ? 0 : timeoutSeconds * 1000);
    function stopWaiting() {
      clearTimeout(timer);
      state.waitingPulls.delete(stopWaiting);
      resolve();
    }
    state.waitingPulls.add(stopWaiting);
    signal.addEventListener('abort', stopWaiting);
  });
}

export const syncRoutes: RouteHandlers = {
  async 'POST /sync/push'({ request, state, requireSession }) {
    const user = state.getUser(requireSession().userId);
    const { clientId, changes } = pushSchema.parse(await request.json());
    if (changes.length > LIMITS.pushChangeCount) throw new HttpError(413, 'payload_too_large');
    const client = state.getClient(user.id, clientId);
    for (const { id, ...fields } of changes) {
      if (id <= client.lastChangeId) continue;
      client.lastChangeId = id;
      try {
        const change = changeSchema.safeParse(fields).data;
        if (!change) throw new ChangeRejection('invalid', `change ${id} is malformed`);
        applyUserChange(state, user, change);
      } catch (error) {
        if (!(error instanceof ChangeRejection)) throw error;
        const { code, message } = error;
        client.rejections.push({ changeId: id, status: REJECTION_STATUSES[code], code, message });
      }
    }
    const rejections = client.rejections.filter(({ changeId }) => changes.some(({ id }) => id === changeId));
    return createJsonResponse({ lastChangeId: client.lastChangeId, rejections });
  },

  async 'GET /sync/pull'({ request, state, requireSession }) {
    const query = pullSchema.parse(Object.fromEntries(new URL(request.url).searchParams));
    const page = readPage(state, requireSession(), query);
    if (page.cursor !== query.since || query.timeoutSeconds === 0) return createJsonResponse(page);
    await waitForWrite(state, query.timeoutSeconds, request.signal);
    if (request.signal.aborted) throw new Error('the pull was aborted');
    return createJsonResponse(readPage(state, requireSession(), query));
  },
};
