import type { KeyValueStore } from '../services/storage';

/** A write to the phone's storage failed, usually because the storage is full. */
export class StorageError extends Error {
  constructor(key: string, cause: unknown) {
    super(`could not write key ${key}`, { cause });
    this.name = 'StorageError';
  }
}

/** The value is not validated: only this app writes the store, and a schema version guards its shapes. */
export function readJson<Value>(store: KeyValueStore, key: string): Value | undefined {
  const text = store.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** @throws StorageError */
export function writeJson(store: KeyValueStore, key: string, value: unknown): void {
  const text = JSON.stringify(value);
  try {
    store.setString(key, text);
  } catch (cause) {
    throw new StorageError(key, cause);
  }
}

/** For a value whose loss at the next launch is harmless: a full storage is not an error. */
export function tryWriteJson(store: KeyValueStore, key: string, value: unknown): void {
  try {
    writeJson(store, key, value);
  } catch (error) {
    if (!(error instanceof StorageError)) throw error;
  }
}
