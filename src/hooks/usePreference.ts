import { useState } from 'react';

import { readJson, tryWriteJson } from '../db/jsonStore';
import { useWorkspace } from '../store/hooks';

/** Like `useState`, but kept on this phone for the signed-in user. `key` must not change while the caller is mounted. */
export function usePreference<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { preferences } = useWorkspace();
  const [value, setValue] = useState(() => readJson<Value>(preferences, key) ?? defaultValue);

  function saveValue(nextValue: Value) {
    setValue(nextValue);
    tryWriteJson(preferences, key, nextValue);
  }

  return [value, saveValue];
}
