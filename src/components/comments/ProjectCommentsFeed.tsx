import type { Comment } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectActivity } from '../../store/comments/projectActivity';
import { useRecord } from '../../store/hooks';
import { sizes, spacing } from '../../theme';
import { CardSlice } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ScreenList } from '../screen/ScreenList';
import { Separator } from '../Separator';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CommentItem } from './CommentItem';
import { useMarkCommentsRead } from './useMarkCommentsRead';

function TaskLink({ taskId }: Pick<Comment, 'taskId'>) {
  const navigation = useNavigation();
  const taskName = useRecord('task', taskId)?.name;
  return (
    <Touchable
      aria-label={`Open ${taskName}`}
      onPress={() => navigation.navigate('TaskDetail', { taskId })}
      style={styles.link}
    >
      <Text variant="subtitle" color="accentText" numberOfLines={1} style={styles.linkLabel}>
        {taskName}
      </Text>
      <Icon name="chevron-forward" size={14} color="accentText" />
    </Touchable>
  );
}

/** The comments of every task in a project, newest first. The scroll container of a `Screen` with `layout="list"`. */
export function ProjectCommentsFeed({ projectId, header }: { projectId: string; header?: ReactNode }) {
  const comments = useProjectActivity('comment', projectId);
  useMarkCommentsRead(comments);

  return (
    <ScreenList
      header={header}
      data={comments}
      keyExtractor={(comment) => comment.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === comments.length - 1}>
          {index > 0 && <Separator inset={spacing.lg} />}
          <View style={styles.item}>
            <CommentItem comment={item} context={<TaskLink taskId={item.taskId} />} />
          </View>
        </CardSlice>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles-outline"
          title="No comments yet"
          message="Open a task to write one. The comments of all tasks in this project gather here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  link: {
    alignSelf: 'flex-start',
    maxWidth: '85%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    zIndex: 1,
  },
  linkLabel: { flexShrink: 1 },
});
