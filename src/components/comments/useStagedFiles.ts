import { useEffect, useState } from 'react';

import { useWorkspace } from '../../store/hooks';
import { readUnsavedFiles, writeUnsavedFiles } from '../../store/tasks/unsavedText';

/** `useState` for the files of an unsent comment. Like its text, they are there again when the user returns. */
export function useStagedFiles(taskId: string) {
  const { preferences } = useWorkspace();
  const [stagedFiles, setStagedFiles] = useState(() => readUnsavedFiles(preferences, taskId));
  useEffect(() => writeUnsavedFiles(preferences, taskId, stagedFiles), [preferences, taskId, stagedFiles]);
  return [stagedFiles, setStagedFiles] as const;
}
