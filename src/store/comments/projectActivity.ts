import type { RecordsByEntity, SyncMetadata } from '@daymark/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '../hooks';

export function compareByCreationTime(first: SyncMetadata, second: SyncMetadata): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? -1 : 1;
  return first.createdAt < second.createdAt ? -1 : 1;
}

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
