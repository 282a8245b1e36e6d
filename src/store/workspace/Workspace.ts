import type { ChangeDraft } from '@daymark/domain';
import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../../api/client';
import { UserDatabase } from '../../db/userDatabase';
import type { Services } from '../../services/services';
import type { KeyValueStore } from '../../services/storage';
import type { RejectedChange } from '../../sync/changeQueue';
import { ClientIdentity } from '../../sync/clientIdentity';
import { Puller } from '../../sync/pull';
import { Pusher } from '../../sync/push';
import type { RecordUpdate, WorkspaceReader } from '../../sync/recordView';
import { Replica } from '../../sync/replica';
import { ServerClock } from '../../sync/serverClock';
import { runInSlices, type SlicedJob } from '../../sync/slices';
import { SyncEngine, type SyncPhase } from '../../sync/syncEngine';
import { type Upload, UploadQueue } from '../../sync/uploadQueue';
import { prepareChanges } from './prepareChanges';

export type { RecordUpdate, RejectedChange, SyncPhase, Upload, WorkspaceReader };

export type WorkspaceServices = Pick<
  Services,
  'apiUrl' | 'fetch' | 'createUuid' | 'storage' | 'secureStorage' | 'connectivity' | 'files'
>;

export interface Credentials {
  token: string;
  userId: string;
  accountId: string;
  email: string;
}

export interface WorkspaceOptions {
  services: WorkspaceServices;
  credentials: Credentials;
  onUnauthorized: () => void;
  getDeviceTimeMs?: () => number;
}

export interface WorkspaceState {
  /** Rises whenever `reader` has changed. */
  revision: number;
  /** The server's time when the account or a project, which carry the end of a plan, last changed in `reader`. */
  planChangedAt: string;
  isOnline: boolean;
  phase: SyncPhase;
  /** The changes that the server has not acknowledged. */
  pendingCount: number;
  rejectedChanges: readonly RejectedChange[];
  uploads: readonly Upload[];
  /** False until this phone has downloaded the user's records once. */
  hasLoaded: boolean;
  /** False while older tasks, comments and checklists are still being read from storage. */
  hasLoadedHistory: boolean;
}

const DRAFTS_PER_STEP = 20;

/** One signed-in user's data on this phone: what screens read, and the only way to change it. */
export class Workspace {
  readonly userId: string;
  readonly accountId: string;
  readonly token: string;
  readonly api: ApiClient;
  readonly reader: WorkspaceReader;
  readonly uploads: UploadQueue;
  readonly preferences: KeyValueStore;
  readonly responseCache: KeyValueStore;
  readonly store = createStore<WorkspaceState>(() => ({
    revision: 0,
    planChangedAt: '',
    isOnline: true,
    phase: 'idle',
    pendingCount: 0,
    rejectedChanges: [],
    uploads: [],
    hasLoaded: false,
    hasLoadedHistory: false,
  }));

  private readonly controller = new AbortController();
  private readonly listeners = new Set<(updates: readonly RecordUpdate[]) => void>();
  private readonly replica: Replica;
  private readonly clock: ServerClock;
  private readonly engine: SyncEngine;
  private remainingLoad: Promise<void> | undefined;
  private isForeground = false;

  /** Resolves once the data of the first frame is in memory. Sync starts with `setForeground` or `requestSync`. */
  static async open(options: WorkspaceOptions): Promise<Workspace> {
    const workspace = new Workspace(options);
    await workspace.replica.loadCurrentRecords();
    await workspace.uploads.loadUploads();
    workspace.store.setState({ hasLoaded: workspace.reader.getRecord('user', workspace.userId) !== undefined });
    const unsubscribe = options.services.connectivity.subscribe((isOnline) => {
      workspace.store.setState({ isOnline });
      workspace.updateLiveness();
    });
    workspace.controller.signal.addEventListener('abort', unsubscribe);
    return workspace;
  }

  private constructor({ services, credentials, onUnauthorized, getDeviceTimeMs = () => Date.now() }: WorkspaceOptions) {
    const { userId, accountId, token } = credentials;
    const { signal } = this.controller;
    const database = new UserDatabase(services.storage, userId);
    database.migrateSchema();
    const replica = new Replica({ database, userId, accountId, signal, onUpdate: (list) => this.publishState(list) });
    const identity = new ClientIdentity(services, database, replica.queue, userId);

    this.userId = userId;
    this.accountId = accountId;
    this.token = token;
    this.api = createApiClient(services, { token, onUnauthorized });
    this.replica = replica;
    this.reader = replica.view;
    this.preferences = database.preferences;
    this.responseCache = database.responseCache;
    this.clock = new ServerClock(database, getDeviceTimeMs);
    this.uploads = new UploadQueue({
      services,
      store: database.uploads,
      replica,
      token,
      signal,
      onUnauthorized,
      isLive: () => this.isLive(),
      onChange: (uploads) => this.store.setState({ uploads }),
    });
    this.engine = new SyncEngine({
      replica,
      signal,
      pusher: new Pusher(this.api, replica, identity, signal),
      puller: new Puller(this.api, replica, database, identity, this.clock),
      loadRecords: () => this.loadHistory(),
      onStateChange: () => this.publishState([]),
      onPushed: () => this.uploads.scheduleUploads(),
      onPulled: () => {
        this.store.setState({ hasLoaded: true });
        this.uploads.removeDeliveredUploads();
      },
    });
  }

  /**
   * Checks all of `drafts`, stores them and then updates `reader`, synchronously. If it throws, nothing has changed.
   *
   * @throws ChangeRejection
   * @throws StorageError
   */
  commitChanges(drafts: readonly ChangeDraft[]): { undoDrafts: ChangeDraft[] } {
    const { changes, writes, undoDrafts } = prepareChanges(this.replica, drafts, this.getServerNow());
    this.replica.commitChanges(changes, writes);
    this.replica.publishUpdates();
    this.engine.schedulePush();
    return { undoDrafts };
  }

  /** For more drafts than one frame can take. If it rejects, the drafts that `onProgress` counted stay committed. */
  async commitChangesInSlices(
    drafts: readonly ChangeDraft[],
    onProgress?: (committedCount: number) => void,
  ): Promise<{ undoDrafts: ChangeDraft[] }> {
    const undoSteps: ChangeDraft[][] = [];
    await runInSlices(this.commitSteps(drafts, undoSteps), this.controller.signal, () => {
      this.replica.publishUpdates();
      this.engine.schedulePush();
      onProgress?.(Math.min(drafts.length, undoSteps.length * DRAFTS_PER_STEP));
    });
    return { undoDrafts: undoSteps.reverse().flat() };
  }

  discardRejectedChanges(changes: readonly RejectedChange[]): void {
    this.replica.queue.removeRejected(changes);
    this.publishState([]);
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: (updates: readonly RecordUpdate[]) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Pushes and pulls once, also in the background. Resolves to whether both succeeded; never rejects. */
  requestSync(): Promise<boolean> {
    return this.engine.requestSync();
  }

  /** Resolves when every stored record is in `reader`. */
  loadHistory(): Promise<void> {
    this.remainingLoad ??= this.replica
      .loadRemainingRecords()
      .then(() => this.store.setState({ hasLoadedHistory: true }));
    return this.remainingLoad;
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    // Loading fails only if the workspace closes; the next pull reports any other failure.
    if (isForeground) this.loadHistory().catch(() => undefined);
    this.updateLiveness();
  }

  /** The phone's clock, corrected by the server's. Plan rules use this. */
  getServerNow(): string {
    return this.clock.getNow();
  }

  /** Stops all requests and storage writes. */
  close(): void {
    this.controller.abort();
  }

  private *commitSteps(drafts: readonly ChangeDraft[], undoSteps: ChangeDraft[][]): SlicedJob {
    for (let start = 0; start < drafts.length; start += DRAFTS_PER_STEP) {
      const stepDrafts = drafts.slice(start, start + DRAFTS_PER_STEP);
      const { changes, writes, undoDrafts } = prepareChanges(this.replica, stepDrafts, this.getServerNow());
      this.replica.commitChanges(changes, writes);
      undoSteps.push(undoDrafts);
      yield;
    }
  }

  private isLive(): boolean {
    return this.isForeground && this.store.getState().isOnline && !this.controller.signal.aborted;
  }

  private updateLiveness(): void {
    this.engine.setLive(this.isLive());
  }

  private publishState(updates: readonly RecordUpdate[]): void {
    const mayChangePlan = updates.some(({ entity }) => entity === 'account' || entity === 'project');
    this.store.setState(({ revision, planChangedAt }) => ({
      planChangedAt: mayChangePlan ? this.getServerNow() : planChangedAt,
      revision: updates.length > 0 ? revision + 1 : revision,
      phase: this.engine.getPhase(),
      pendingCount: this.replica.queue.countUnacknowledged(),
      rejectedChanges: this.replica.queue.listRejected(),
    }));
    if (updates.length > 0) for (const listener of this.listeners) listener(updates);
  }
}
