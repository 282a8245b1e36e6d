import type { Comment } from '@daymark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { getUnreadTracker } from '../../store/comments/unreadComments';
import { useWorkspace } from '../../store/hooks';

/** Marks `comments` as read while the calling screen is focused. */
export function useMarkCommentsRead(comments: readonly Comment[]): void {
  const workspace = useWorkspace();
  useFocusEffect(useCallback(() => getUnreadTracker(workspace).markCommentsRead(comments), [comments, workspace]));
}
