import type { KeyValueStore, SecureStorage, Storage } from '../../src/services/storage';

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
    clearKeys: () => values.clear(),
  };
}

export function createMemoryStorage(): Storage {
  const stores = new Map<string, KeyValueStore>();
  return {
    openStore(storeId) {
      const store = stores.get(storeId) ?? createMemoryStore();
      stores.set(storeId, store);
      return store;
    },
  };
}

export function createSecureStorage(store: KeyValueStore): SecureStorage {
  return {
    getString: async (key) => store.getString(key),
    setString: async (key, value) => store.setString(key, value),
    removeKey: async (key) => store.removeKey(key),
  };
}
