import { type Comment, deviceZoneConverter, draftDeletion, getDeadlineDate } from '@daymark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDeadline, formatTime } from '../../format';
import { useCommit } from '../../hooks/useCommit';
import { compareByCreationTime } from '../../store/comments/creationOrder';
import { useRecord, useTaskChildren, useToday, useUploads, useWorkspace } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useOverlay } from '../overlay/useOverlay';
import { Text } from '../Text';
import { AttachmentTile } from './AttachmentTile';
import { UploadTile } from './UploadTile';

interface CommentItemProps {
  comment: Comment;
  /** Between the author and the text, such as a link to the task. */
  context?: ReactNode;
}

const AVATAR_SIZE = 26;

function useAuthorName({ authorId, scopeId }: Comment): string | undefined {
  const { userId } = useWorkspace();
  const members = useRecord('project', scopeId)?.members;
  return authorId === userId ? 'You' : members?.find((member) => member.userId === authorId)?.displayName;
}

export function CommentItem({ comment, context }: CommentItemProps) {
  const { id, taskId, authorId, body, createdAt } = comment;
  const workspace = useWorkspace();
  const { confirm } = useOverlay();
  const commit = useCommit();
  const today = useToday();
  const authorName = useAuthorName(comment);
  const uploads = useUploads(id);
  const attachments = useTaskChildren('attachment', taskId)
    .filter((attachment) => attachment.commentId === id)
    .sort(compareByCreationTime);
  const isOwn = authorId === workspace.userId;
  const hasFiles = attachments.length + uploads.length > 0;
  const isFromToday = getDeadlineDate(createdAt, deviceZoneConverter) === today;

  async function confirmDeletion() {
    const message = hasFiles ? 'Its files will be deleted too. This can’t be undone.' : 'This can’t be undone.';
    if (
      !(await confirm({ title: 'Delete this comment?', message, confirmLabel: 'Delete comment', isDestructive: true }))
    )
      return;
    const drafts = [
      ...attachments.map((attachment) => draftDeletion('attachment', attachment.id)),
      draftDeletion('comment', id),
    ];
    if (!commit(drafts)) return;
    await Promise.allSettled(uploads.map((upload) => workspace.uploads.cancelUpload(upload.attachmentId)));
  }

  return (
    <View style={styles.comment}>
      {authorId !== null && authorName !== undefined ? (
        <Avatar userId={authorId} name={authorName} isCurrentUser={isOwn} size={AVATAR_SIZE} />
      ) : (
        <Icon name="person-circle" size={AVATAR_SIZE} color="textTertiary" />
      )}
      <View style={styles.content}>
        <View style={styles.byline}>
          <Text variant="metadata" color="textSecondary" style={styles.author}>
            <Text variant="metadataStrong">{authorName ?? 'Former member'}</Text>
            {` · ${isFromToday ? formatTime(createdAt) : formatDeadline(createdAt, today)}`}
          </Text>
          {isOwn && (
            <IconButton
              icon="trash-outline"
              label="Delete your comment"
              size={16}
              color="textTertiary"
              onPress={() => void confirmDeletion()}
              style={styles.deleteButton}
            />
          )}
        </View>
        {context}
        {body !== '' && <Text selectable>{body}</Text>}
        {body === '' && !hasFiles && <Text color="textTertiary">The file was deleted, or hasn’t arrived yet.</Text>}
        {hasFiles && (
          <View style={styles.files}>
            {attachments.map((attachment) => (
              <AttachmentTile key={attachment.id} attachment={attachment} />
            ))}
            {uploads.map((upload) => (
              <UploadTile key={upload.attachmentId} upload={upload} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: 2 },
  byline: { flexDirection: 'row', alignItems: 'center' },
  author: { flex: 1 },
  deleteButton: { marginVertical: -sizes.touchTarget / 2 },
  files: { gap: spacing.xs + 2, marginTop: spacing.xs },
});
