import {
  applyChange,
  type ChangeContext,
  ChangeRejection,
  deviceZoneConverter,
  type EntityName,
  type EntityRecord,
  type RecordReader,
} from '@daymark/domain';

import { getRecordTier, type RecordTier } from '../db/recordStorage';
import type { UserDatabase } from '../db/userDatabase';
import { ChangeQueue, type PendingChange } from './changeQueue';
import { selectFirstFrameChanges } from './firstFrameChanges';
import { createLayeredReader, RecordTable } from './recordTable';
import { type RecordUpdate, RecordView } from './recordView';
import { runInSlices, runToCompletion, type SlicedJob } from './slices';

interface ReplicaOptions {
  database: UserDatabase;
  userId: string;
  accountId: string;
  /** Aborts when the workspace closes. */
  signal: AbortSignal;
  onUpdate: (updates: RecordUpdate[]) => void;
}

/** The phone's copy of the user's data. It maintains `view` as `serverRecords` with `queue` applied on top. */
export class Replica {
  readonly serverRecords = new RecordTable();
  readonly view = new RecordView();
  readonly queue: ChangeQueue;
  /** The records that the pending changes write. */
  private overlay = new RecordTable();
  private lastJob: Promise<unknown> = Promise.resolve();
  private agedRecords: EntityRecord[] = [];

  constructor(private readonly options: ReplicaOptions) {
    this.queue = new ChangeQueue(options.database);
  }

  /** Loads what the first frame needs. No screen can take input yet, so the work is not sliced. */
  async loadCurrentRecords(): Promise<void> {
    const { records, changes } = this.options.database;
    const [recordKeys, changeKeys] = await Promise.all([records.listKeys('current'), changes.listKeys()]);
    runToCompletion(this.readStoredRecords('current', recordKeys));
    this.queue.loadChanges(changeKeys);
    const firstFrameChanges = selectFirstFrameChanges(Array.from(this.queue.iteratePending()));
    for (const { entity, entityId } of firstFrameChanges) {
      const entry = entity === 'task' && records.findHistoryRecord(entity, entityId);
      if (entry) this.addStoredRecord(entry);
    }
    runToCompletion(this.replayPendingChanges(firstFrameChanges));
    this.publishUpdates();
  }

  /** Must finish before the first pull is applied. */
  async loadRemainingRecords(): Promise<void> {
    await this.loadTier('details');
    await this.loadTier('history');
    await this.runJob(this.replayPendingChanges());
  }

  /** Moves tasks whose completion is no longer recent out of the tier that delays the first frame. */
  *moveAgedRecords(): SlicedJob {
    for (const entry of this.agedRecords.splice(0)) {
      if (this.serverRecords.getRecord(entry.entity, entry.record.id) !== entry.record) continue;
      this.options.database.records.writeRecord(entry);
      yield;
    }
  }

  /** Jobs run one at a time. `commitChanges` may run between their slices. */
  runJob(job: SlicedJob): Promise<void> {
    const result = this.lastJob.then(() => runInSlices(job, this.options.signal, () => this.publishUpdates()));
    this.lastJob = result.catch(() => undefined);
    return result;
  }

  createChangeContext(reader: RecordReader): ChangeContext {
    return {
      userId: this.options.userId,
      accountId: this.options.accountId,
      hasParsedPayloads: true,
      getRecord: (entity, id) => reader.getRecord(entity, id),
      listTaskChildren: (entity, taskId) => reader.listTaskChildren(entity, taskId),
      getZoneConverter: () => deviceZoneConverter,
    };
  }

  /** Stores `changes`, and only then puts `writes`, their result, in the view. */
  commitChanges(changes: Omit<PendingChange, 'id'>[], writes: EntityRecord[]): void {
    if (this.options.signal.aborted) throw new Error('commitChanges was called on a closed workspace');
    this.queue.appendChanges(changes);
    this.overlay.setEntries(writes);
    this.view.setEntries(writes);
  }

  publishUpdates(): void {
    this.options.onUpdate(this.view.takeUpdates());
  }

  writeServerRecord(entry: EntityRecord): void {
    this.options.database.records.writeRecord(entry);
    this.serverRecords.setRecord(entry.entity, entry.record.id, entry.record);
    this.refreshViewRecord(entry.entity, entry.record.id);
  }

  removeServerRecord(entity: EntityName, id: string): void {
    this.options.database.records.removeRecord(entity, id);
    this.serverRecords.setRecord(entity, id, undefined);
    this.refreshViewRecord(entity, id);
  }

  /** Rebuilds the overlay after the server's records changed or changes left the queue. An edit never needs this. */
  *replayPendingChanges(changes?: readonly PendingChange[]): SlicedJob {
    const nextOverlay = new RecordTable();
    const context = this.createChangeContext(createLayeredReader(nextOverlay, this.serverRecords));
    for (const change of changes ?? this.queue.iteratePending()) {
      try {
        nextOverlay.setEntries(applyChange(change, context));
      } catch (error) {
        // The change stays queued: only the server rejects it.
        if (!(error instanceof ChangeRejection)) throw error;
      }
      yield;
    }

    const previousOverlay = this.overlay;
    this.overlay = nextOverlay;
    for (const overlay of [previousOverlay, nextOverlay]) {
      for (const { entity, record } of overlay.iterateEntries()) {
        this.refreshViewRecord(entity, record.id);
        yield;
      }
    }
  }

  private async loadTier(tier: RecordTier): Promise<void> {
    await this.runJob(this.readStoredRecords(tier, await this.options.database.records.listKeys(tier)));
  }

  private *readStoredRecords(tier: RecordTier, keys: string[]): SlicedJob {
    for (const key of keys) {
      const entry = this.options.database.records.readRecord(tier, key);
      if (!entry) continue;
      this.addStoredRecord(entry);
      if (tier === 'current' && getRecordTier(entry) !== tier) this.agedRecords.push(entry);
      yield;
    }
  }

  private addStoredRecord({ entity, record }: EntityRecord): void {
    if (this.serverRecords.getRecord(entity, record.id)) return;
    this.serverRecords.setRecord(entity, record.id, record);
    this.refreshViewRecord(entity, record.id);
  }

  private refreshViewRecord(entity: EntityName, id: string): void {
    this.view.setRecord(entity, id, this.overlay.getRecord(entity, id) ?? this.serverRecords.getRecord(entity, id));
  }
}
