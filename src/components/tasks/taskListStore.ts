import { createStore } from 'zustand';

interface TaskListState {
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** The row whose swipe actions are showing. */
  swipedTaskId: string | null;
  isScrollEnabled: boolean;
  setSelectedIds: (taskIds: readonly string[] | null) => void;
  toggleSelection: (taskId: string) => void;
}

export type TaskListStore = ReturnType<typeof createTaskListStore>;

/** The interaction state of one list. Each row subscribes to its own part, so a change renders few rows. */
export function createTaskListStore() {
  return createStore<TaskListState>((set, get) => ({
    selectedIds: null,
    swipedTaskId: null,
    isScrollEnabled: true,
    setSelectedIds(taskIds) {
      set({ selectedIds: taskIds && new Set(taskIds), swipedTaskId: null });
    },
    toggleSelection(taskId) {
      const selectedIds = new Set(get().selectedIds);
      if (!selectedIds.delete(taskId)) selectedIds.add(taskId);
      set({ selectedIds, swipedTaskId: null });
    },
  }));
}
