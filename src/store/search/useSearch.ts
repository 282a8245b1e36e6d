import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useCategories, useRecords, useWorkspace } from '../hooks';
import { indexGroups, searchRecords, type SearchResults } from './searchRecords';
import { getSearchStore } from './searchStore';

/** While `isBuilding` is true, `results` covers only the tasks indexed so far. */
export function useSearch(query: string, taskLimit: number): { results: SearchResults; isBuilding: boolean } {
  const workspace = useWorkspace();
  const { taskIndexes, isBuilding } = useStore(getSearchStore(workspace));
  const projects = useRecords('project');
  const categories = useCategories();
  const groups = useMemo(() => indexGroups(projects, categories), [projects, categories]);
  const results = useMemo(
    () => searchRecords(query, { reader: workspace.reader, tasks: taskIndexes, groups }, taskLimit),
    [query, workspace, taskIndexes, groups, taskLimit],
  );
  return { results, isBuilding };
}
