import type { KeyValueStore, Storage } from '../services/storage';
import { readJson, writeJson } from './jsonStore';
import { RecordStorage } from './recordStorage';

/** Raise this when the shape of a stored record changes. A mismatch downloads the records again. */
const SCHEMA_VERSION = 1;

interface SyncState {
  schemaVersion: number;
  clientId: string;
  /** The highest change id that a push may have delivered. It also keeps ids rising after the queue empties. */
  lastSentChangeId: number;
  /** Present only while the stored records are exactly those that the cursor describes. */
  cursor: string;
  clockOffsetMs: number;
}

function openUserStore(storage: Storage, userId: string, name: string): KeyValueStore {
  return storage.openStore(`user-${userId}-${name}`);
}

/** Everything that the phone stores for one user. */
export class UserDatabase {
  readonly records: RecordStorage;
  /** Pending and rejected changes, by change id. */
  readonly changes: KeyValueStore;
  /** Queued uploads, by attachment id. */
  readonly uploads: KeyValueStore;
  /** Responses of routes outside sync, kept for offline display. */
  readonly responseCache: KeyValueStore;
  readonly preferences: KeyValueStore;
  private readonly state: KeyValueStore;

  constructor(storage: Storage, userId: string) {
    const openStore = (name: string) => openUserStore(storage, userId, name);
    this.records = new RecordStorage(openStore);
    this.changes = openStore('changes');
    this.uploads = openStore('uploads');
    this.responseCache = openStore('responses');
    this.preferences = openStore('preferences');
    this.state = openStore('state');
  }

  isInitialized(): boolean {
    return this.getState('schemaVersion') !== undefined;
  }

  migrateSchema(): void {
    if (this.getState('schemaVersion') === SCHEMA_VERSION) return;
    this.clearServerData();
    this.setState('schemaVersion', SCHEMA_VERSION);
  }

  getState<Key extends keyof SyncState>(key: Key): SyncState[Key] | undefined {
    return readJson(this.state, key);
  }

  setState<Key extends keyof SyncState>(key: Key, value: SyncState[Key]): void {
    writeJson(this.state, key, value);
  }

  removeCursor(): void {
    this.state.removeKey('cursor');
  }

  /** Removes what the server can send again, and keeps what exists only on this phone. */
  clearServerData(): void {
    this.removeCursor();
    this.records.clearRecords();
    this.responseCache.clearKeys();
  }

  clearAllData(): void {
    this.clearServerData();
    for (const store of [this.changes, this.uploads, this.preferences, this.state]) store.clearKeys();
  }
}
