import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../format';
import { compareByCreationTime } from '../../store/comments/creationOrder';
import { useTaskChildren } from '../../store/hooks';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Text } from '../Text';
import { CommentItem } from './CommentItem';
import { useMarkCommentsRead } from './useMarkCommentsRead';

const PAGE_SIZE = 20;

/** The newest comments of a task, oldest first. Earlier ones load a page at a time. */
export function TaskComments({ taskId, canComment }: { taskId: string; canComment: boolean }) {
  const comments = useTaskChildren('comment', taskId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = comments.length - visibleCount;
  useMarkCommentsRead(comments);

  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        Comments
      </Text>
      {comments.length === 0 && (
        <Text color="textTertiary">{canComment ? 'Write an update or attach a file below.' : 'No comments.'}</Text>
      )}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'earlier comment')}`}
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {[...comments]
        .sort(compareByCreationTime)
        .slice(-visibleCount)
        .map((comment) => (
          <CommentItem key={comment.id} comment={comment} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
