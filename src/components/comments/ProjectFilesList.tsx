import type { Attachment } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, formatCount } from '../../format';
import { useProjectActivity } from '../../store/comments/projectActivity';
import { useRecord, useUploads, useWorkspace } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../screen/ScreenList';
import { Text } from '../Text';
import { AttachmentTile } from './AttachmentTile';
import { UploadTile } from './UploadTile';

function ProjectAttachment({ attachment }: { attachment: Attachment }) {
  const { taskId } = attachment;
  const navigation = useNavigation();
  const task = useRecord('task', taskId);
  const onOpen = () => navigation.navigate('TaskDetail', { taskId });
  return <AttachmentTile attachment={attachment} task={task && { name: task.name, onOpen }} />;
}

/** The files of every task in a project, newest first. The scroll container of a `Screen` with `layout="list"`. */
export function ProjectFilesList({ projectId, header }: { projectId: string; header?: ReactNode }) {
  const { reader } = useWorkspace();
  const attachments = useProjectActivity('attachment', projectId);
  const uploads = useUploads().filter((upload) => reader.getRecord('comment', upload.commentId)?.scopeId === projectId);
  const totalBytes = attachments.reduce((sum, attachment) => sum + attachment.sizeBytes, 0);

  return (
    <ScreenList
      header={
        <>
          {header}
          {attachments.length > 0 && (
            <Text variant="subtitle" color="textSecondary" style={styles.total}>
              {formatCount(attachments.length, 'file')} · {formatBytes(totalBytes)}
            </Text>
          )}
        </>
      }
      data={[...uploads, ...attachments]}
      keyExtractor={(item) => ('id' in item ? item.id : item.attachmentId)}
      // The keys keep a recycled row from showing another file's thumbnail or download.
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'id' in item ? (
            <ProjectAttachment key={item.id} attachment={item} />
          ) : (
            <UploadTile key={item.attachmentId} upload={item} />
          )}
        </View>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="attach"
          title="No files yet"
          message="Open a task and attach a file to a comment. The files of all tasks in this project gather here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  total: { paddingHorizontal: sizes.pageInset, paddingBottom: spacing.sm },
  item: { paddingHorizontal: sizes.cardMargin, paddingBottom: spacing.sm },
});
