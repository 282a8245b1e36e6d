import type { Attachment } from '@daymark/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '../hooks';

/** The files that count towards the user's storage, largest first. Those of deleted tasks count until their purge. */
export function useOwnedFiles(): Attachment[] {
  const { store, reader, userId } = useWorkspace();
  const isOwned = ({ scopeId }: Attachment) =>
    scopeId === userId || reader.getRecord('project', scopeId)?.ownerId === userId;
  return useStore(
    store,
    useShallow(() =>
      Array.from(reader.iterateRecords('attachment'))
        .filter((attachment) => !attachment.deleted && isOwned(attachment))
        .sort((first, second) => second.sizeBytes - first.sizeBytes),
    ),
  );
}
