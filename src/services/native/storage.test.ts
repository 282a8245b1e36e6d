import 'react-native-mmkv-storage/jest/mmkvJestSetup';

import * as SecureStore from 'expo-secure-store';
import { mock as installMemoryBindings } from 'react-native-mmkv-storage/jest/dist/jest/memoryStore';

import { createMmkvStorage, secureStorage } from './storage';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly', setItemAsync: jest.fn() }));

describe('MMKV storage', () => {
  beforeEach(() => installMemoryBindings());

  it('reads a missing key as undefined', () => {
    expect(createMmkvStorage().openStore('records').getString('cursor')).toBeUndefined();
  });

  it('lists only the keys that the app wrote', async () => {
    const store = createMmkvStorage().openStore('records');

    store.setString('cursor', 'abc');

    expect(await store.listKeys()).toEqual(['cursor']);
  });

  it('keeps stores apart', () => {
    const storage = createMmkvStorage();

    storage.openStore('ada').setString('cursor', 'abc');

    expect(storage.openStore('ben').getString('cursor')).toBeUndefined();
  });
});

describe('secure storage', () => {
  it('stores under a valid key, on this device only', async () => {
    await secureStorage.setString('clientId:42', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('clientId_58_42', 'value', {
      keychainAccessible: 'deviceOnly',
    });
  });
});
