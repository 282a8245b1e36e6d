import type { Project, TagSummary, Task } from '@daymark/domain';

import type { SectionHeaderProps } from '../../components/SectionHeader';
import type { SearchResults } from '../../store/search/searchRecords';

export type SearchResult =
  { kind: 'task'; record: Task } | { kind: 'project'; record: Project } | { kind: 'category'; record: TagSummary };

/** `header` is set on the first result of a card. */
export type ResultItem = SearchResult & { header?: SectionHeaderProps; isLast: boolean };

function createCardItems(header: SectionHeaderProps, results: SearchResult[]): ResultItem[] {
  return results.map((result, index) => ({
    ...result,
    header: index === 0 ? header : undefined,
    isLast: index === results.length - 1,
  }));
}

export function createResultItems(results: SearchResults): ResultItem[] {
  const tasks = results.tasks.map((record) => ({ kind: 'task' as const, record }));
  return [
    ...createCardItems(
      { title: 'Projects', color: 'blue' },
      results.projects.map((record) => ({ kind: 'project', record })),
    ),
    ...createCardItems(
      { title: 'Categories', color: 'violet' },
      results.categories.map((record) => ({ kind: 'category', record })),
    ),
    ...createCardItems(
      { title: 'Open', color: 'teal', detail: results.openTaskCount.toLocaleString() },
      tasks.filter(({ record }) => record.completedAt === null),
    ),
    ...createCardItems(
      { title: 'Completed', color: 'slate', detail: results.completedTaskCount.toLocaleString() },
      tasks.filter(({ record }) => record.completedAt !== null),
    ),
  ];
}
