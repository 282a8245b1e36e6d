import { type Attachment, draftDeletion } from '@daymark/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatBytes } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { useRecord, useUploads, useWorkspace } from '../../store/hooks';
import { sizes, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { useOverlay } from '../overlay/useOverlay';
import { FileTile } from './FileTile';
import { useAttachmentFile } from './useAttachmentFile';

interface AttachmentTileProps {
  attachment: Attachment;
  /** Where the file is listed away from its task. */
  task?: { name: string; onOpen: () => void };
}

export function AttachmentTile({ attachment, task }: AttachmentTileProps) {
  const { id, fileName, mime, sizeBytes, commentId, scopeId } = attachment;
  const { userId, reader } = useWorkspace();
  const uploads = useUploads(commentId);
  const { colors } = useTheme();
  const { showMenu, confirm } = useOverlay();
  const commit = useCommit();
  const { uri, isDownloading, openFile, shareFile } = useAttachmentFile(attachment);
  const comment = useRecord('comment', commentId);
  const ownerId = useRecord('project', scopeId)?.ownerId ?? scopeId;

  function isOnlyContentOfOwnComment(): boolean {
    if (comment?.authorId !== userId || comment.body !== '' || uploads.length > 0) return false;
    const taskAttachments = reader.listTaskChildren('attachment', comment.taskId);
    return !taskAttachments.some((other) => other.commentId === commentId && other.id !== id && !other.deleted);
  }

  async function confirmDeletion() {
    const message = `“${fileName}” will be removed from every device. This can’t be undone.`;
    if (await confirm({ title: 'Delete this file?', message, confirmLabel: 'Delete file', isDestructive: true })) {
      const commentDrafts = isOnlyContentOfOwnComment() ? [draftDeletion('comment', commentId)] : [];
      commit([draftDeletion('attachment', id), ...commentDrafts]);
    }
  }

  function showActions() {
    showMenu({
      title: fileName,
      message: uri === undefined ? 'Open it once to keep it for offline use.' : 'Available offline.',
      items: [
        { label: 'Open', icon: 'open-outline', onPress: openFile },
        { label: 'Share', icon: 'share-outline', onPress: shareFile },
        task !== undefined && { label: 'Go to task', icon: 'checkbox-outline', onPress: task.onOpen },
        (comment?.authorId === userId || ownerId === userId) && {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ],
    });
  }

  return (
    <FileTile
      fileName={fileName}
      mime={mime}
      uri={uri}
      detail={isDownloading ? 'Downloading…' : [formatBytes(sizeBytes), task?.name].filter(Boolean).join(' · ')}
      onPress={isDownloading ? undefined : openFile}
      trailing={
        isDownloading ? (
          <ActivityIndicator color={colors.textSecondary} style={styles.spinner} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Actions for ${fileName}`}
            size={18}
            color="textSecondary"
            onPress={showActions}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
