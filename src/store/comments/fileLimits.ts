import { getEffectivePlan, getStorageLimitBytes, LIMITS, type Task } from '@daymark/domain';

import type { LocalFile } from '../../services/files';
import type { Workspace } from '../workspace';

export type FileRefusal = 'file_too_large' | 'storage_full';

function sumSizes(files: readonly LocalFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

/** Why the server would refuse `files` on `task`, so that the user learns it at once and while offline. */
export function findFileRefusal(
  workspace: Workspace,
  task: Task,
  files: readonly LocalFile[],
): FileRefusal | undefined {
  if (files.some((file) => file.sizeBytes > LIMITS.fileBytes)) return 'file_too_large';

  const { reader, userId, accountId, uploads } = workspace;
  const account = reader.getRecord('account', accountId);
  const ownerId = task.projectId === null ? userId : reader.getRecord('project', task.projectId)?.ownerId;
  // Files count against the project's owner, and an owner who can share has no limit.
  if (!account || ownerId !== userId) return undefined;

  const limitBytes = getStorageLimitBytes(getEffectivePlan(account, workspace.getServerNow()));
  const queuedFiles = uploads
    .listUploads()
    .filter((upload) => upload.failure === undefined || upload.failure === 'connection')
    .map((upload) => upload.file);
  const totalBytes = account.storageBytes + sumSizes(queuedFiles) + sumSizes(files);
  return limitBytes !== null && totalBytes > limitBytes ? 'storage_full' : undefined;
}
