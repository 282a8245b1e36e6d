import { useState } from 'react';

import { useWorkspace } from '../store/hooks';
import { readUnsavedText, type UnsavedTextField, writeUnsavedText } from '../store/tasks/unsavedText';

/** `useState` for an input whose text must be there again when the user returns. */
export function useUnsavedText(recordId: string, field: UnsavedTextField): [string, (text: string) => void] {
  const { preferences } = useWorkspace();
  const [text, setText] = useState(() => readUnsavedText(preferences, recordId, field) ?? '');

  function updateText(nextText: string) {
    setText(nextText);
    writeUnsavedText(preferences, recordId, field, nextText);
  }
  return [text, updateText];
}
