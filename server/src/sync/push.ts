import { type Change, ChangeRejection, REJECTION_STATUSES } from '@daymark/domain';

import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/errors';
import { createInitialRequest, evaluateChanges } from './applyChanges';
import type { Actor } from './changeBatch';
import { advanceClient, storeRejections } from './clientState';
import { commitWrites } from './commitWrites';
import { LockedRecords } from './lockedRecords';
import { awaitPipeline, sendInOneWrite } from './pipeline';
import { IdConflictError } from './recordWrite';
import { changeSchema, type PushedChange, type PushRequest, type PushResponse, type Rejection } from './schemas';

type NumberedChange = Change & { id: number };

function createRejection(changeId: number, { code, message }: ChangeRejection): Rejection {
  return { changeId, status: REJECTION_STATUSES[code], code, message };
}

function parseChanges(pushedChanges: readonly PushedChange[]): { changes: NumberedChange[]; malformed: Rejection[] } {
  const changes: NumberedChange[] = [];
  const malformed: Rejection[] = [];
  let previousId = 0;
  for (const pushedChange of pushedChanges) {
    const { id } = pushedChange;
    if (id <= previousId)
      throw new ApiError(400, 'invalid', `change ids must rise, received ${id} after ${previousId}`);
    previousId = id;
    const { data, error } = changeSchema.safeParse(pushedChange);
    if (data) {
      changes.push({ id, ...data });
    } else {
      const message = `${error.issues[0]?.path.join('.')}: ${error.issues[0]?.message}`;
      malformed.push(createRejection(id, new ChangeRejection('invalid', message)));
    }
  }
  return { changes, malformed };
}

async function applyPush(transaction: Transaction, actor: Actor, request: PushRequest): Promise<PushResponse> {
  const { userId } = actor;
  const { changes, malformed } = parseChanges(request.changes);
  const lastChangeId = request.changes.at(-1)?.id ?? 0;
  const stored = new LockedRecords(transaction, userId);
  // The load locks the user's scope, which keeps their other pushes from the client's row.
  const [, previousState] = await awaitPipeline(
    sendInOneWrite(transaction.client, () => [
      stored.load(createInitialRequest(actor, changes)),
      advanceClient(transaction, userId, request.clientId, lastChangeId),
    ]),
  );
  if (!stored.lockedScopeIds.has(userId)) throw new ApiError(401, 'unauthorized', 'The account was deleted');

  const pushedIds = new Set(request.changes.map(({ id }) => id));
  const repeatedRejections = previousState.rejections.filter(({ changeId }) => pushedIds.has(changeId));
  if (lastChangeId <= previousState.lastChangeId) return { ...previousState, rejections: repeatedRejections };

  const newChanges = changes.filter(({ id }) => id > previousState.lastChangeId);
  const evaluation = await evaluateChanges(stored, actor, newChanges, transaction.now);
  const rejections = [
    ...repeatedRejections,
    ...malformed.filter(({ changeId }) => changeId > previousState.lastChangeId),
    ...newChanges.flatMap(({ id }, index) => {
      const rejection = evaluation.rejections[index];
      return rejection ? createRejection(id, rejection) : [];
    }),
  ].sort((left, right) => left.changeId - right.changeId);

  // A push starts at the oldest unacknowledged change, so the client has received every earlier rejection.
  if (rejections.length > 0 || previousState.rejections.length > 0) {
    await storeRejections(transaction, userId, request.clientId, rejections);
  }
  await commitWrites(transaction, evaluation.writes, userId);
  return { lastChangeId, rejections };
}

/** Applies each change exactly once: the client's `lastChangeId` commits together with the records. */
export async function pushChanges(
  dependencies: Dependencies,
  actor: Actor,
  request: PushRequest,
): Promise<PushResponse> {
  const attemptPush = () => runInTransaction(dependencies, (transaction) => applyPush(transaction, actor, request));
  return attemptPush().catch((error: unknown) => {
    if (error instanceof IdConflictError) return attemptPush();
    throw error;
  });
}
