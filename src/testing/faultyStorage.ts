import type { KeyValueStore, SecureStorage, Storage } from '../services/storage';

/** Storage as one process sees it, with faults on demand. The underlying stores outlive the process. */
export class FaultyStorage {
  /** Counts every set, removal and clear. */
  writeCount = 0;
  writtenBytes = 0;
  /** The process dies instead of making a write once `writeCount` has reached this. */
  killAtWriteCount = Infinity;
  /** No value can be stored once `writeCount` has reached this. Removals still work. */
  fullAtWriteCount = Infinity;
  isKilled = false;

  wrapStorage(storage: Storage): Storage {
    return { openStore: (storeId) => this.wrapStore(storage.openStore(storeId)) };
  }

  wrapSecureStorage(storage: SecureStorage): SecureStorage {
    return {
      getString: (key) => storage.getString(key),
      setString: async (key, value) => this.runWrite(() => storage.setString(key, value), key + value),
      removeKey: async (key) => this.runWrite(() => storage.removeKey(key)),
    };
  }

  private wrapStore(store: KeyValueStore): KeyValueStore {
    return {
      ...store,
      setString: (key, value) => this.runWrite(() => store.setString(key, value), key + value),
      removeKey: (key) => this.runWrite(() => store.removeKey(key)),
      clearKeys: () => this.runWrite(() => store.clearKeys()),
    };
  }

  private runWrite<Result>(write: () => Result, storedText?: string): Result {
    this.isKilled ||= this.writeCount >= this.killAtWriteCount;
    if (this.isKilled) throw new Error('the process was killed');
    if (storedText !== undefined && this.writeCount >= this.fullAtWriteCount) throw new Error('the storage is full');
    this.writeCount += 1;
    this.writtenBytes += Buffer.byteLength(storedText ?? '');
    return write();
  }
}
