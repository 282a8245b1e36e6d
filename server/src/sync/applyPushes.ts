import type { Transaction } from '../database/transaction';
import { createInitialRequest, evaluateChanges } from './applyChanges';
import { type ClientKey, type ClientState, readClientStates, storeClientStates } from './clientState';
import { type ActorWrites, commitActorWrites } from './commitWrites';
import { lockDependentScopes } from './dependentScopes';
import { LockedRecords } from './lockedRecords';
import { createRejection, type Push } from './parsePush';
import { awaitPipeline, sendInOneWrite } from './pipeline';
import type { PushResponse } from './schemas';

interface PushOutcome extends ActorWrites {
  response: PushResponse;
  /** Absent when the push only repeats changes. */
  nextState?: ClientKey & ClientState;
}

/** Applies the changes that follow `state` in memory, and writes nothing. */
async function evaluatePush(push: Push, stored: LockedRecords, state: ClientState, now: string): Promise<PushOutcome> {
  const { session, clientId, changeIds, changes, malformed } = push;
  const { userId } = session;
  const lastChangeId = changeIds.at(-1) ?? 0;
  const repeatedRejections = state.rejections.filter(({ changeId }) => changeIds.includes(changeId));
  if (lastChangeId <= state.lastChangeId) {
    return { actorId: userId, writes: [], response: { ...state, rejections: repeatedRejections } };
  }

  const newChanges = changes.filter(({ id }) => id > state.lastChangeId);
  const evaluation = await evaluateChanges(stored, session, newChanges, now);
  // A push starts at the oldest unacknowledged change, so the client has received every earlier rejection.
  const rejections = [
    ...repeatedRejections,
    ...malformed.filter(({ changeId }) => changeId > state.lastChangeId),
    ...newChanges.flatMap(({ id }, index) => {
      const rejection = evaluation.rejections[index];
      return rejection ? createRejection(id, rejection) : [];
    }),
  ].sort((left, right) => left.changeId - right.changeId);
  return {
    actorId: userId,
    writes: evaluation.writes,
    response: { lastChangeId, rejections },
    nextState: { userId, clientId, lastChangeId, rejections },
  };
}

function isDependentOn(stored: LockedRecords, { actorId, writes }: PushOutcome): boolean {
  return stored.userId === actorId || writes.some((write) => stored.isOutdatedBy(write));
}

/**
 * Applies each change exactly once: a client's `lastChangeId` commits together with its records.
 *
 * A push is left unapplied, and has no entry in the result, when:
 * - its session has ended;
 * - it would write more than `maxWriteCount` records;
 * - an earlier push has the same user or writes something that it read, because all are read before any is written.
 */
export async function applyPushes(
  transaction: Transaction,
  pushes: readonly Push[],
  maxWriteCount = Infinity,
): Promise<Map<Push, PushResponse>> {
  for (const { session, changes } of pushes) await lockDependentScopes(transaction, session, changes);
  const loads = pushes.map((push) => ({
    push,
    stored: new LockedRecords(transaction, push.session.userId),
    request: createInitialRequest(push.session, push.changes),
  }));
  const clients = pushes.map(({ session, clientId }) => ({ sessionId: session.id, userId: session.userId, clientId }));
  const [, states] = await awaitPipeline(
    sendInOneWrite(transaction.client, () => [
      LockedRecords.loadAll(transaction, loads),
      readClientStates(transaction, clients),
    ]),
  );

  const outcomes: PushOutcome[] = [];
  const responses = new Map<Push, PushResponse>();
  for (const [index, { push, stored }] of loads.entries()) {
    const state = states[index];
    if (!state || !stored.lockedScopeIds.has(push.session.userId)) continue;
    const outcome = await evaluatePush(push, stored, state, transaction.now);
    if (outcome.writes.length > maxWriteCount) continue;
    if (outcomes.some((earlier) => isDependentOn(stored, earlier))) continue;
    outcomes.push(outcome);
    responses.set(push, outcome.response);
  }

  const nextStates = outcomes.flatMap(({ nextState }) => nextState ?? []);
  await awaitPipeline([storeClientStates(transaction, nextStates), commitActorWrites(transaction, outcomes)]);
  return responses;
}
