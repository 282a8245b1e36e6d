import { createStore } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '../../src/api/client';
import type { paths } from '../../src/api/generated/schema';
import { isPermanentRefusal, ResponseError, sendRequest } from '../../src/api/request';
import { readJson, StorageError, writeJson } from '../../src/db/jsonStore';
import type { KeyValueStore } from '../../src/services/storage';
import { createSerialTask } from '../../src/store/device/serialTask';
import type { WatchServices } from './services';

const TOKEN_KEY = 'watchToken';
const DATA_KEY = 'data';

export type WatchTask = paths['/watch/today']['get']['responses'][200]['content']['application/json']['tasks'][number];

/** The server accepts each of these more than once, so a lost response only means sending it again. */
type QueuedAction =
  | { kind: 'complete'; id: string; text: string; completedAt: string }
  | { kind: 'create'; id: string; text: string; createdAt: string; timeZone: string };

/** Stored as one value, so that the list and the queue change together. */
interface WatchData {
  /** `null` until the first download. */
  tasks: WatchTask[] | null;
  queue: QueuedAction[];
  /** The actions that the server refused, until the user has seen them. */
  refusedActions: QueuedAction[];
  /** The user of `tasks` and `queue`. `null` from pairing until a download names the user. */
  userId: string | null;
  /** The actions that were unsent at an unpairing. Each is queued again when its user pairs this watch. */
  suspendedActions: { userId: string; action: QueuedAction }[];
  /** The text of each suspended dictation, until the user has seen it. */
  suspensionNotices: string[];
}

export interface WatchState extends WatchData {
  status: 'loading' | 'unpaired' | 'paired';
  hasSyncFailed: boolean;
}

const EMPTY_DATA: WatchData = {
  tasks: null,
  queue: [],
  refusedActions: [],
  userId: null,
  suspendedActions: [],
  suspensionNotices: [],
};

function isDictation({ kind }: QueuedAction): boolean {
  return kind === 'create';
}

function sendAction(api: ApiClient, action: QueuedAction): Promise<unknown> {
  if (action.kind === 'create') {
    const { kind, ...body } = action;
    return sendRequest((signal) => api.POST('/watch/tasks', { body, signal }));
  }
  const { id, completedAt } = action;
  return sendRequest((signal) =>
    api.POST('/watch/tasks/{id}/complete', { params: { path: { id } }, body: { completedAt }, signal }),
  );
}

/** The watch's session, its cached Today list, and its queue of unsent ticks and dictations. */
export class WatchStore {
  readonly store = createStore<WatchState>(() => ({ ...EMPTY_DATA, status: 'loading', hasSyncFailed: false }));
  /** Sends the queue in order, then downloads Today. A failure sets `hasSyncFailed` and keeps the queue. */
  readonly synchronize = createSerialTask(() => this.runSync());
  private readonly storage: KeyValueStore;
  private api: ApiClient | undefined;

  constructor(private readonly services: WatchServices) {
    this.storage = services.storage.openStore('watch');
  }

  async restoreSession(): Promise<void> {
    const token = await this.services.secureStorage.getString(TOKEN_KEY);
    if (token === undefined) this.store.setState({ ...this.readData(), status: 'unpaired' });
    else this.openSession(token);
  }

  /** @throws StorageError */
  async startSession(token: string): Promise<void> {
    this.saveData({ ...this.readData(), userId: null });
    await this.services.secureStorage.setString(TOKEN_KEY, token);
    this.openSession(token);
  }

  /** @throws StorageError */
  completeTask({ id, name }: WatchTask): void {
    const { tasks, queue } = this.store.getState();
    this.saveData({
      tasks: tasks?.filter((task) => task.id !== id) ?? null,
      queue: [...queue, { kind: 'complete', id, text: name, completedAt: new Date().toISOString() }],
    });
    void this.synchronize();
  }

  /** @throws StorageError */
  createTask(text: string): void {
    const { createUuid, getLocale } = this.services;
    const action = { id: createUuid(), text, createdAt: new Date().toISOString(), timeZone: getLocale().timeZone };
    const queue = [...this.store.getState().queue, { kind: 'create' as const, ...action }];
    // The session can end while the system's dictation screen is open.
    if (this.api) this.saveData({ queue });
    else this.suspendActions(queue);
    void this.synchronize();
  }

  dismissRefusal(): void {
    this.saveDismissal({ refusedActions: this.store.getState().refusedActions.slice(1) });
  }

  dismissSuspensionNotice(): void {
    this.saveDismissal({ suspensionNotices: this.store.getState().suspensionNotices.slice(1) });
  }

  /** A full storage does not keep the message on screen; it is displayed again after a restart. */
  private saveDismissal(patch: Partial<WatchData>): void {
    try {
      this.saveData(patch);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      this.store.setState(patch);
    }
  }

  private openSession(token: string): void {
    // `runSync` ends the session on a 401.
    this.api = createApiClient(this.services, { token, onUnauthorized: () => {} });
    this.store.setState({ ...this.readData(), status: 'paired' });
  }

  private async endSession(): Promise<void> {
    this.suspendActions(this.store.getState().queue);
    this.api = undefined;
    await this.services.secureStorage.removeKey(TOKEN_KEY);
    this.store.setState({ status: 'unpaired', hasSyncFailed: false });
  }

  /**
   * The next user to pair this watch must not see the previous one's list or send their `queue`. Without a `userId`,
   * no session may send it, so each dictation becomes a refusal, which displays its text.
   */
  private suspendActions(queue: readonly QueuedAction[]): void {
    const { userId, refusedActions, suspendedActions, suspensionNotices } = this.store.getState();
    if (userId === null) {
      this.saveData({ tasks: null, queue: [], refusedActions: [...refusedActions, ...queue].filter(isDictation) });
      return;
    }
    this.saveData({
      tasks: null,
      queue: [],
      refusedActions: refusedActions.filter(isDictation),
      suspendedActions: [...suspendedActions, ...queue.map((action) => ({ userId, action }))],
      suspensionNotices: [...suspensionNotices, ...queue.filter(isDictation).map(({ text }) => text)],
    });
  }

  /** Queues the suspended actions of `userId`, and returns whether there were any. */
  private resumeActions(userId: string | null): boolean {
    const { queue, suspendedActions } = this.store.getState();
    const resumedActions = suspendedActions.filter((entry) => entry.userId === userId).map(({ action }) => action);
    if (resumedActions.length === 0) return false;
    this.saveData({
      userId,
      queue: [...resumedActions, ...queue],
      suspendedActions: suspendedActions.filter((entry) => entry.userId !== userId),
    });
    return true;
  }

  /** Version 1.0 stored only `tasks`, `queue` and `refusedActions`. */
  private readData(): WatchData {
    return { ...EMPTY_DATA, ...readJson<Partial<WatchData>>(this.storage, DATA_KEY) };
  }

  private saveData(patch: Partial<WatchData>): void {
    const { status, hasSyncFailed, ...data } = { ...this.store.getState(), ...patch };
    writeJson(this.storage, DATA_KEY, data satisfies WatchData);
    this.store.setState(patch);
  }

  private async runSync(): Promise<void> {
    const { api } = this;
    if (!api) return;
    try {
      for (const action of this.store.getState().queue) await this.deliverAction(api, action);
      const params = { query: { timeZone: this.services.getLocale().timeZone } };
      // A version 1.0 server sends no `userId`.
      const { tasks, userId = null } = await sendRequest((signal) => api.GET('/watch/today', { params, signal }));
      if (this.resumeActions(userId)) return await this.runSync();
      // A task ticked during the download must not reappear.
      const queuedIds = new Set(this.store.getState().queue.map(({ id }) => id));
      this.saveData({ userId, tasks: tasks.filter(({ id }) => !queuedIds.has(id)) });
      this.store.setState({ hasSyncFailed: false });
    } catch (error) {
      if (error instanceof ResponseError && error.status === 401) await this.endSession();
      else this.store.setState({ hasSyncFailed: true });
    }
  }

  private async deliverAction(api: ApiClient, action: QueuedAction): Promise<void> {
    const isRefused = await sendAction(api, action).then(
      () => false,
      (error: unknown) => (isPermanentRefusal(error) ? true : Promise.reject(error)),
    );
    const { queue, refusedActions } = this.store.getState();
    this.saveData({
      queue: queue.filter((queuedAction) => queuedAction !== action),
      refusedActions: isRefused ? [...refusedActions, action] : refusedActions,
    });
  }
}
