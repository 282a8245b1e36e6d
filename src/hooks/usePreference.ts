import { useState } from 'react';

import { readJson, StorageError, writeJson } from '../db/jsonStore';
import { useWorkspace } from '../store/hooks';

/** Like `useState`, but kept on this phone for the signed-in user. `key` must not change while the caller is mounted. */
export function usePreference<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { preferences } = useWorkspace();
  const [value, setValue] = useState(() => readJson<Value>(preferences, key) ?? defaultValue);

  function saveValue(nextValue: Value) {
    setValue(nextValue);
    try {
      writeJson(preferences, key, nextValue);
    } catch (error) {
      // With full storage the value still applies until the screen closes.
      if (!(error instanceof StorageError)) throw error;
    }
  }

  return [value, saveValue];
}
