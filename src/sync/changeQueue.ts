import type { Change, RejectionCode } from '@daymark/domain';

import { readJson, writeJson } from '../db/jsonStore';
import type { UserDatabase } from '../db/userDatabase';
import type { SlicedJob } from './slices';

/** What a change concerned when it was made. The record may have left the phone when the change is rejected. */
export interface ChangeSubject {
  /** The record's name; for a task's child, the task's name. */
  name: string;
  taskId: string | null;
  projectId: string | null;
}

export interface PendingChange extends Change {
  id: number;
  subject: ChangeSubject;
}

export interface RejectedChange extends PendingChange {
  rejectionCode: RejectionCode;
}

/**
 * The user's changes, one storage key each. A change is unacknowledged, then accepted, and is removed when a pull
 * contains its result. Acceptance is not stored: after a restart the change is pushed again and the server skips it.
 */
export class ChangeQueue {
  /** In id order. */
  private readonly pendingChanges = new Map<number, PendingChange>();
  private readonly acceptedIds = new Set<number>();
  private rejectedChanges: readonly RejectedChange[] = [];
  private lastIssuedId: number;

  constructor(private readonly database: UserDatabase) {
    this.lastIssuedId = database.getState('lastSentChangeId') ?? 0;
  }

  loadChanges(keys: string[]): void {
    const rejectedChanges: RejectedChange[] = [];
    for (const id of Float64Array.from(keys, Number).sort()) {
      const change = readJson<PendingChange | RejectedChange>(this.database.changes, String(id));
      if (!change) continue;
      if ('rejectionCode' in change) rejectedChanges.push(change);
      else this.pendingChanges.set(id, change);
      this.lastIssuedId = Math.max(this.lastIssuedId, id);
    }
    this.rejectedChanges = rejectedChanges;
  }

  getLastAcceptedId(): number {
    let lastAcceptedId = 0;
    for (const id of this.acceptedIds) lastAcceptedId = Math.max(lastAcceptedId, id);
    return lastAcceptedId;
  }

  countUnacknowledged(): number {
    return this.pendingChanges.size - this.acceptedIds.size;
  }

  /** Also visits the changes that are appended during the iteration. */
  iteratePending(): Iterable<PendingChange> {
    return this.pendingChanges.values();
  }

  *iterateUnacknowledged(): Generator<PendingChange> {
    for (const change of this.pendingChanges.values()) if (!this.acceptedIds.has(change.id)) yield change;
  }

  listRejected(): readonly RejectedChange[] {
    return this.rejectedChanges;
  }

  /** Stores all of `changes`, or throws a `StorageError` and stores none. */
  appendChanges(changes: Omit<PendingChange, 'id'>[]): void {
    const numberedChanges = changes.map((change, index) => ({ ...change, id: this.lastIssuedId + 1 + index }));
    try {
      for (const change of numberedChanges) writeJson(this.database.changes, String(change.id), change);
    } catch (error) {
      for (const { id } of numberedChanges.reverse()) this.database.changes.removeKey(String(id));
      throw error;
    }
    for (const change of numberedChanges) this.pendingChanges.set(change.id, change);
    this.lastIssuedId += changes.length;
  }

  markAccepted(change: PendingChange): void {
    if (this.pendingChanges.has(change.id)) this.acceptedIds.add(change.id);
  }

  /** Overwrites the change's own key, so that it is never both pending and rejected, nor neither. */
  markRejected(change: PendingChange, rejectionCode: RejectionCode): void {
    const rejectedChange = { ...change, rejectionCode };
    writeJson(this.database.changes, String(change.id), rejectedChange);
    this.pendingChanges.delete(change.id);
    this.rejectedChanges = [...this.rejectedChanges, rejectedChange];
  }

  /** Makes the accepted changes after `changeId` part of the next push. */
  revokeAcceptanceAfter(changeId: number): void {
    for (const id of this.acceptedIds) if (id > changeId) this.acceptedIds.delete(id);
  }

  hasAcceptedThrough(changeId: number): boolean {
    for (const id of this.acceptedIds) if (id <= changeId) return true;
    return false;
  }

  *removeAcceptedThrough(changeId: number): SlicedJob {
    for (const id of this.acceptedIds) {
      if (id > changeId) continue;
      this.database.changes.removeKey(String(id));
      this.acceptedIds.delete(id);
      this.pendingChanges.delete(id);
      yield;
    }
  }

  removeRejected(changes: readonly RejectedChange[]): void {
    const ids = new Set(changes.map((change) => change.id));
    for (const id of ids) this.database.changes.removeKey(String(id));
    this.rejectedChanges = this.rejectedChanges.filter((change) => !ids.has(change.id));
  }
}
