import type { RecordsByEntity } from '@daymark/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '../hooks';
import { compareByCreationTime } from './creationOrder';

/** The undeleted comments or attachments of a project's undeleted tasks, newest first. */
export function useProjectActivity<Entity extends 'comment' | 'attachment'>(
  entity: Entity,
  projectId: string,
): RecordsByEntity[Entity][] {
  const { store, reader } = useWorkspace();
  return useStore(
    store,
    useShallow(() =>
      reader
        .listProjectTasks(projectId)
        .flatMap((task) => reader.listTaskChildren(entity, task.id))
        .filter((record) => !record.deleted)
        .sort((first, second) => compareByCreationTime(second, first)),
    ),
  );
}
