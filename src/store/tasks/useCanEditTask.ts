import type { Task } from '@daymark/domain';

import { useReader, useWorkspace } from '../hooks';
import { canEditTask } from './taskAccess';

export function useCanEditTask(task: Task): boolean {
  const workspace = useWorkspace();
  return useReader(() => canEditTask(task, workspace));
}
