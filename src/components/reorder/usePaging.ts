import { useState } from 'react';

const PAGE_SIZE = 50;

export type Paging = ReturnType<typeof usePaging>;

/** Which of `items` are visible: the pages shown so far, and pinned items at any index. */
export function usePaging(items: readonly { id: string }[]) {
  const [pagedCount, setPagedCount] = useState(PAGE_SIZE);
  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string>>(new Set());
  const isVisible = (index: number) => index < pagedCount || pinnedIds.has(items[index]?.id ?? '');
  const nextPageIndexes = [...items.keys()].filter((index) => !isVisible(index)).slice(0, PAGE_SIZE);

  return {
    isVisible,
    nextPageIndexes,
    showNextPage: () => setPagedCount((nextPageIndexes.at(-1) ?? 0) + 1),
    /** For the items that the user adds or moves, which must not disappear into a later page. */
    pinItems: (newItems: readonly { id: string }[]) =>
      setPinnedIds((ids) => new Set([...ids, ...newItems.map(({ id }) => id)])),
  };
}
