/** A synchronous string store. Each write is atomic; there is no multi-key transaction. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value could not be written. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): Promise<string[]>;
  clearKeys(): void;
}

export interface Storage {
  /** Stores with different `storeId` values share no keys. */
  openStore(storeId: string): KeyValueStore;
}

/** The keychain or keystore. On iOS its values outlive an uninstall. */
export interface SecureStorage {
  getString(key: string): Promise<string | undefined>;
  setString(key: string, value: string): Promise<void>;
  removeKey(key: string): Promise<void>;
}
