import { commentBodySchema, draftCreation, type Task } from '@daymark/domain';
import { useState } from 'react';

import { useCommit } from '../../hooks/useCommit';
import { useUnsavedText } from '../../hooks/useUnsavedText';
import type { FileSource, LocalFile } from '../../services/files';
import { useServices } from '../../services/ServicesContext';
import { type FileRefusal, findFileRefusal } from '../../store/comments/fileLimits';
import { useWorkspace } from '../../store/hooks';
import { useStagedFiles } from './useStagedFiles';

export type ComposerFailure = FileRefusal | 'permission_denied' | 'unreadable';

export function useCommentComposer(task: Task, onSent: () => void) {
  const workspace = useWorkspace();
  const { files, createUuid } = useServices();
  const commit = useCommit();
  const [body, setBody] = useUnsavedText(task.id, 'comment');
  const [stagedFiles, setStagedFiles] = useStagedFiles(task.id);
  const [failure, setFailure] = useState<ComposerFailure>();
  const bodyError = commentBodySchema.safeParse(body.trim()).error?.issues[0]?.message;
  const hasContent = body.trim() !== '' || stagedFiles.length > 0;

  async function stageFiles(source: FileSource) {
    const picked = await files.pickFiles(source).catch(() => 'unreadable' as const);
    if (typeof picked === 'string') return setFailure(picked);
    if (picked.length === 0) return;
    const refusal = findFileRefusal(workspace, task, [...stagedFiles, ...picked]);
    setFailure(refusal);
    if (refusal === undefined) setStagedFiles((current) => [...current, ...picked]);
  }

  async function sendComment() {
    if (!hasContent || bodyError !== undefined) return;
    const commentId = createUuid();
    if (!commit([draftCreation('comment', commentId, { taskId: task.id, body: body.trim() })])) return;
    setBody('');
    setStagedFiles([]);
    setFailure(undefined);

    for (const file of stagedFiles) {
      await workspace.uploads.enqueueUpload(commentId, file).catch(() => {
        setStagedFiles((current) => [...current, file]);
        setFailure('unreadable');
      });
    }
    onSent();
  }

  return {
    body,
    setBody,
    bodyError,
    hasContent,
    stagedFiles,
    stageFiles,
    unstageFile: (file: LocalFile) => setStagedFiles((current) => current.filter((other) => other !== file)),
    failure,
    dismissFailure: () => setFailure(undefined),
    sendComment,
  };
}
