import type { KeyValueStore } from '../../src/services/storage';

export function openLocalStorageStore(storeId: string): KeyValueStore {
  const prefix = `${storeId}/`;
  const listPrefixedKeys = () => Object.keys(localStorage).filter((key) => key.startsWith(prefix));

  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    setString: (key, value) => localStorage.setItem(prefix + key, value),
    removeKey: (key) => localStorage.removeItem(prefix + key),
    listKeys: async () => listPrefixedKeys().map((key) => key.slice(prefix.length)),
    clearKeys: () => listPrefixedKeys().forEach((key) => localStorage.removeItem(key)),
  };
}
