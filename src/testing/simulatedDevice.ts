import {
  type ChangeDraft,
  draftCreation,
  draftEdit,
  type EntityRecord,
  type PatchesByEntity,
  type Task,
} from '@daymark/domain';

import { createTestServices, type TestServices } from '../../dev/testServices';
import { sendRequest } from '../api/request';
import type { SignInResponse } from '../api/types';
import { SessionStore } from '../store/session/sessionStore';
import type { Workspace } from '../store/workspace';
import { FaultyStorage } from './faultyStorage';

type Fetch = (request: Request) => Promise<Response>;

export interface DeviceOptions {
  apiUrl?: string;
  /** Defaults to the global `fetch`. */
  fetch?: Fetch;
  /** The true time, which is the server's. Defaults to the process's clock. */
  getTrueTimeMs?: () => number;
}

/** The phone's real store and sync engine without a UI. It syncs only on `sync()` or `workspace.setForeground(true)`. */
export class SimulatedDevice {
  /** Its `storage` and `secureStorage` are the phone's disk: they survive `restart`. */
  readonly services: TestServices;
  clockErrorMs = 0;
  /** Replaces the network. `forward` sends a request to the server. */
  interceptRequest: (request: Request, forward: Fetch) => Promise<Response> = (request, forward) => forward(request);
  faults = new FaultyStorage();
  session: SessionStore;

  static async signIn(options: DeviceOptions, login: { email: string; password: string }): Promise<SimulatedDevice> {
    const device = new SimulatedDevice(options);
    await device.signIn(login);
    return device;
  }

  constructor(private readonly options: DeviceOptions) {
    const forward = options.fetch ?? ((request) => fetch(request));
    this.services = createTestServices({
      apiUrl: options.apiUrl,
      fetch: (request) => this.interceptRequest(request, forward),
    });
    this.session = this.createSession();
  }

  get workspace(): Workspace {
    const { workspace } = this.session.store.getState();
    if (!workspace) throw new Error('the device is signed out');
    return workspace;
  }

  async signIn(body: { email: string; password: string }): Promise<void> {
    await this.startSession(await sendRequest(() => this.session.api.POST('/auth/login', { body })));
  }

  /** Also makes the first download. */
  async startSession(response: SignInResponse): Promise<void> {
    await this.session.startSession(response);
    await this.sync();
  }

  /** Kills the process and launches the app again on the same storage. */
  async restart(): Promise<void> {
    this.close();
    this.faults = new FaultyStorage();
    this.session = this.createSession();
    await this.session.restoreSession();
  }

  close(): void {
    this.faults.isKilled = true;
    this.session.store.getState().workspace?.close();
  }

  /** Pushes and pulls once. Resolves to whether both succeeded. */
  sync(): Promise<boolean> {
    return this.workspace.requestSync();
  }

  setOnline(isOnline: boolean): void {
    this.services.settings.setState({ isOnline });
  }

  /** The server handles the next request to `path`, and its response never arrives. */
  loseNextResponse(path: string): void {
    const previousInterceptor = this.interceptRequest;
    this.interceptRequest = async (request, forward) => {
      if (new URL(request.url).pathname !== path) return previousInterceptor(request, forward);
      this.interceptRequest = previousInterceptor;
      await (await previousInterceptor(request, forward)).text();
      throw new TypeError(`the response of ${path} was lost`);
    };
  }

  commit(...drafts: ChangeDraft[]): void {
    this.workspace.commitChanges(drafts);
  }

  /** Returns the new record's id. */
  createRecord<Entity extends keyof PatchesByEntity>(entity: Entity, payload: PatchesByEntity[Entity]): string {
    const id = this.services.createUuid();
    this.commit(draftCreation(entity, id, payload));
    return id;
  }

  createTask(name: string, fields: PatchesByEntity['task'] = {}): string {
    return this.createRecord('task', { name, ...fields });
  }

  editTask(id: string, patch: PatchesByEntity['task']): void {
    this.commit(draftEdit('task', id, patch));
  }

  getTask(id: string): Task | undefined {
    return this.workspace.reader.getRecord('task', id);
  }

  listOpenTaskNames(): string[] {
    return this.workspace.reader
      .listOpenTasks()
      .map((task) => task.name)
      .sort();
  }

  /** The whole view in id order, for comparing devices. */
  listEntries(): EntityRecord[] {
    return Array.from(this.workspace.reader.iterateEntries()).sort((a, b) => a.record.id.localeCompare(b.record.id));
  }

  getState() {
    return this.workspace.store.getState();
  }

  private createSession(): SessionStore {
    const { services, faults } = this;
    const { getTrueTimeMs = () => Date.now() } = this.options;
    const processServices = {
      ...services,
      storage: faults.wrapStorage(services.storage),
      secureStorage: faults.wrapSecureStorage(services.secureStorage),
      fetch: (request: Request) => (faults.isKilled ? Promise.reject(new Error('killed')) : services.fetch(request)),
    };
    return new SessionStore(processServices, () => getTrueTimeMs() + this.clockErrorMs);
  }
}
