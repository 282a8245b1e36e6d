import { type Comment, MILLISECONDS_PER_DAY } from '@daymark/domain';
import { createStore, useStore } from 'zustand';

import { readJson, tryWriteJson } from '../../db/jsonStore';
import { useWorkspace } from '../hooks';
import { memoizeByInstance } from '../memoizeByInstance';
import type { RecordUpdate, Workspace } from '../workspace';

/** Read marks stay on the phone, so without a limit a new phone would mark every old comment. */
const MAX_UNREAD_AGE_MS = 14 * MILLISECONDS_PER_DAY;

const READ_COMMENTS_KEY = 'readComments';

/** The creation time of each comment that was read, by id. Ids, unlike one time per task, cover a late upload. */
type ReadComments = Record<string, string>;

interface UnreadState {
  unreadComments: readonly Comment[];
  taskIds: ReadonlySet<string>;
  /** A comment's scope is its project. */
  projectIds: ReadonlySet<string>;
}

function canChangeUnreadState({ entity, previous, record }: RecordUpdate): boolean {
  return entity === 'comment' || (entity === 'task' && previous !== undefined && previous.deleted !== record?.deleted);
}

function createUnreadTracker(workspace: Workspace) {
  const { reader, preferences, userId } = workspace;
  let readComments = readJson<ReadComments>(preferences, READ_COMMENTS_KEY) ?? {};
  const getOldestUnreadTime = () => new Date(Date.parse(workspace.getServerNow()) - MAX_UNREAD_AGE_MS).toISOString();

  function computeState(): UnreadState {
    const oldestTime = getOldestUnreadTime();
    const unreadComments = Array.from(reader.iterateRecords('comment')).filter(
      ({ id, taskId, authorId, createdAt, deleted }) =>
        createdAt >= oldestTime &&
        authorId !== userId &&
        !deleted &&
        !(id in readComments) &&
        !reader.getRecord('task', taskId)?.deleted,
    );
    return {
      unreadComments,
      taskIds: new Set(unreadComments.map((comment) => comment.taskId)),
      projectIds: new Set(unreadComments.map((comment) => comment.scopeId)),
    };
  }

  const store = createStore(computeState);
  workspace.subscribe((updates) => {
    if (updates.some(canChangeUnreadState)) store.setState(computeState());
  });

  function markCommentsRead(comments: readonly Comment[]): void {
    const commentIds = new Set(comments.map((comment) => comment.id));
    const newlyRead = store.getState().unreadComments.filter((comment) => commentIds.has(comment.id));
    if (newlyRead.length === 0) return;

    const oldestTime = getOldestUnreadTime();
    readComments = Object.fromEntries([
      ...Object.entries(readComments).filter(([, createdAt]) => createdAt >= oldestTime),
      ...newlyRead.map(({ id, createdAt }) => [id, createdAt] as const),
    ]);
    store.setState(computeState());
    tryWriteJson(preferences, READ_COMMENTS_KEY, readComments);
  }

  return { store, markCommentsRead };
}

export const getUnreadTracker = memoizeByInstance(createUnreadTracker);

export function useTaskHasUnreadComments(taskId: string): boolean {
  return useStore(getUnreadTracker(useWorkspace()).store, (state) => state.taskIds.has(taskId));
}

export function useProjectHasUnreadComments(projectId: string): boolean {
  return useStore(getUnreadTracker(useWorkspace()).store, (state) => state.projectIds.has(projectId));
}
