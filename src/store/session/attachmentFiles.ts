import type { Files } from '../../services/files';
import type { RecordUpdate, Workspace } from '../workspace';

// An attachment's offline copy is stored under its id. A copy that cannot be deleted only wastes space.

export async function deleteAttachmentFiles(files: Files, workspace: Workspace, otherFileIds: string[] = []) {
  const attachmentIds = Array.from(workspace.reader.iterateRecords('attachment'), (attachment) => attachment.id);
  await Promise.allSettled([...attachmentIds, ...otherFileIds].map((fileId) => files.deleteStoredFile(fileId)));
}

export function deleteRemovedAttachmentFiles(files: Files, updates: readonly RecordUpdate[]): void {
  const removals = updates.filter(
    ({ entity, previous, record }) => entity === 'attachment' && previous && (!record || record.deleted),
  );
  void Promise.allSettled(removals.map(({ id }) => files.deleteStoredFile(id)));
}
