import { randomUUID } from 'node:crypto';

import { type ChangeDraft, draftCreation, type PatchesByEntity, type ProjectRole } from '@daymark/domain';

import { runInTransaction } from '../../src/database/transaction';
import { grantScopeAccess, revokeScopeAccess } from '../../src/sync/membership';
import type { PullResponse, PushResponse } from '../../src/sync/schemas';
import type { TestServer } from './testServer';
import type { TestUser } from './users';

export type TestChange = ChangeDraft & { createdAt?: string };
type ApiHolder = Pick<TestUser, 'api'>;

/** Later than any test clock, so the server caps it to its own time. */
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

/** One device: it numbers its changes and keeps its cursor. Two devices that pull need a session each. */
export function createSyncClient({ api }: ApiHolder) {
  const clientId = randomUUID();
  let nextChangeId = 1;
  let cursor: string | undefined;
  return {
    clientId,
    async push(...drafts: TestChange[]): Promise<PushResponse> {
      const changes = drafts.map((draft) => ({ id: nextChangeId++, createdAt: FUTURE_TIME, ...draft }));
      return (await api.post('/sync/push').send({ clientId, changes }).expect(200)).body;
    },
    /** Reads one page. */
    async pull(timeoutSeconds = 0): Promise<PullResponse> {
      const response = await api.get('/sync/pull').query({ clientId, since: cursor, timeoutSeconds }).expect(200);
      cursor = response.body.cursor;
      return response.body;
    },
  };
}

export async function pullAllPages(client: ReturnType<typeof createSyncClient>): Promise<PullResponse[]> {
  const pages = [await client.pull()];
  while (pages.at(-1)?.hasMore) pages.push(await client.pull());
  return pages;
}

/** Pushes from a new client and returns the rejections' codes. */
export async function pushDrafts(user: ApiHolder, ...drafts: TestChange[]): Promise<string[]> {
  const { rejections } = await createSyncClient(user).push(...drafts);
  return rejections.map(({ code }) => code);
}

/** Everything that the user may see, which must fit in one page. */
export async function pullRecords(user: ApiHolder): Promise<PullResponse['records']> {
  return (await createSyncClient(user).pull()).records;
}

/** Pushes a creation that must be accepted, and returns the new id. */
export async function createRecord<Entity extends keyof PatchesByEntity>(
  user: ApiHolder,
  entity: Entity,
  payload: PatchesByEntity[Entity],
): Promise<string> {
  const id = randomUUID();
  const { rejections } = await createSyncClient(user).push(draftCreation(entity, id, payload));
  if (rejections[0]) throw new Error(`Creation of a ${entity} was rejected: ${rejections[0].message}`);
  return id;
}

export function createProject(user: ApiHolder, payload: PatchesByEntity['project'] = {}): Promise<string> {
  return createRecord(user, 'project', { name: 'Website launch', color: 'blue', ...payload });
}

export function createTask(user: ApiHolder, payload: PatchesByEntity['task'] = {}): Promise<string> {
  return createRecord(user, 'task', { name: 'Call supplier', ...payload });
}

/** Adds a member without an invitation. */
export function addProjectMember(
  { dependencies }: Pick<TestServer, 'dependencies'>,
  projectId: string,
  user: Pick<TestUser, 'id'>,
  role: ProjectRole = 'editor',
): Promise<void> {
  return runInTransaction(dependencies, (transaction) =>
    grantScopeAccess(transaction, [{ scopeId: projectId, userId: user.id, role }]),
  );
}

export function removeProjectMember(
  { dependencies }: Pick<TestServer, 'dependencies'>,
  projectId: string,
  user: Pick<TestUser, 'id'>,
): Promise<void> {
  return runInTransaction(dependencies, (transaction) => revokeScopeAccess(transaction, [projectId], [user.id]));
}
