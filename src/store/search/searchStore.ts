import { createStore, type StoreApi } from 'zustand';

import type { RecordUpdate } from '../../sync/recordView';
import { memoizeByInstance } from '../memoizeByInstance';
import type { Workspace } from '../workspace';
import type { SearchSources } from './searchRecords';
import { TaskSearchIndex } from './TaskSearchIndex';

interface SearchState {
  /** A new object whenever the indexes have changed. */
  taskIndexes: SearchSources['tasks'];
  /** True until the first build is complete. */
  isBuilding: boolean;
}

/** How often a long build publishes its partial result. */
const PUBLISH_INTERVAL_MS = 200;

function listAffectedTaskIds(update: RecordUpdate): string[] {
  if (update.entity === 'task') return [update.id];
  if (update.entity !== 'comment' && update.entity !== 'checklistItem') return [];
  const child = update.record ?? update.previous;
  return child ? [child.taskId] : [];
}

function createSearchStore(workspace: Workspace): StoreApi<SearchState> {
  const { reader } = workspace;
  const initialTaskIds = reader.listOpenTasks().map((task) => task.id);
  for (const task of reader.iterateRecords('task')) initialTaskIds.push(task.id);
  let publishedAt = 0;

  const index = new TaskSearchIndex(reader, (staleTaskCount) => {
    if (staleTaskCount > 0 && performance.now() - publishedAt < PUBLISH_INTERVAL_MS) return;
    publishedAt = performance.now();
    store.setState(({ isBuilding }) => ({
      taskIndexes: { names: index.names, details: index.details },
      isBuilding: isBuilding && staleTaskCount > 0,
    }));
  });
  const store = createStore<SearchState>(() => ({ taskIndexes: index, isBuilding: initialTaskIds.length > 0 }));

  index.invalidateTasks(initialTaskIds);
  workspace.subscribe((updates) => index.invalidateTasks(updates.flatMap(listAffectedTaskIds)));
  return store;
}

/** The first call starts the build, open tasks first. The index then follows the workspace for as long as that lives. */
export const getSearchStore = memoizeByInstance(createSearchStore);
