import * as SecureStore from 'expo-secure-store';
import { MMKVLoader } from 'react-native-mmkv-storage';

import type { KeyValueStore, SecureStorage, Storage } from '../storage';

function openMmkvStore(storeId: string): KeyValueStore {
  // The index is one value that lists every key, and each new key rewrites it. Encryption is off because its key
  // comes from Math.random and does not survive a restored backup.
  const mmkv = new MMKVLoader().withInstanceID(storeId).disableIndexing().initialize();

  return {
    getString: (key) => mmkv.getString(key) ?? undefined,
    setString(key, value) {
      // The Android binding reports success for a failed write, so the value is read back.
      mmkv.setString(key, value);
      if (mmkv.getString(key) !== value) throw new Error(`MMKV did not write key ${key} to store ${storeId}`);
    },
    removeKey: (key) => void mmkv.removeItem(key),
    // The library keeps a marker under the store's id.
    listKeys: async () => ((await mmkv.indexer.getKeys()) ?? []).filter((key) => key !== storeId),
    clearKeys: () => void mmkv.clearStore(),
  };
}

export function createMmkvStorage(): Storage {
  const stores = new Map<string, KeyValueStore>();
  return {
    openStore(storeId) {
      const store = stores.get(storeId) ?? openMmkvStore(storeId);
      stores.set(storeId, store);
      return store;
    },
  };
}

/** Readable during a background sync, and absent from backups, so that a restored phone gets its own session. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** expo-secure-store accepts only letters, digits, `.`, `-` and `_` in a key. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9.-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

export const secureStorage: SecureStorage = {
  getString: async (key) => (await SecureStore.getItemAsync(encodeKey(key), KEYCHAIN_OPTIONS)) ?? undefined,
  setString: (key, value) => SecureStore.setItemAsync(encodeKey(key), value, KEYCHAIN_OPTIONS),
  removeKey: (key) => SecureStore.deleteItemAsync(encodeKey(key), KEYCHAIN_OPTIONS),
};
