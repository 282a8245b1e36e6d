import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDragReorder } from '../reorder/useDragReorder';
import { useReorder } from '../reorder/useReorder';
import type { TaskListItem } from './listItems';

/** The distances from the window's edges within which a drag scrolls. The bottom one includes the bars there. */
const TOP_SCROLL_ZONE = 140;
const BOTTOM_SCROLL_ZONE = 250;
const SCROLL_STEP = 8;

/** Connects dragging and the "Move up" and "Move down" actions to a list. A task moves within its section. */
export function useListReorder(items: readonly TaskListItem[], listRef: RefObject<FlashListRef<TaskListItem> | null>) {
  const reorder = useReorder('task');
  const windowHeight = useWindowDimensions().height;
  const latestItems = useRef(items);
  useLayoutEffect(() => {
    latestItems.current = items;
  });

  const moveTask = useCallback(
    (taskId: string, distance: number) => {
      const item = latestItems.current.find((candidate) => candidate.type === 'task' && candidate.task.id === taskId);
      const tasks = item?.section.tasks ?? [];
      const fromIndex = tasks.findIndex((task) => task.id === taskId);
      reorder(tasks, fromIndex, fromIndex + distance);
    },
    [reorder],
  );

  const drag = useDragReorder({
    getRowHeight: (index) => (items[index]?.type === 'task' ? listRef.current?.getLayout(index)?.height : undefined),
    onMove(fromIndex, toIndex) {
      const item = items[fromIndex];
      if (item?.type === 'task') moveTask(item.task.id, toIndex - fromIndex);
    },
    scrollNearEdge(pointerY) {
      const list = listRef.current;
      if (!list) return;
      const offset = list.getAbsoluteLastScrollOffset();
      const maxOffset =
        list.getFirstItemOffset() + list.getChildContainerDimensions().height - list.getWindowSize().height;
      let distance = 0;
      if (pointerY < TOP_SCROLL_ZONE && offset > 0) distance = -Math.min(SCROLL_STEP, offset);
      if (pointerY > windowHeight - BOTTOM_SCROLL_ZONE && offset < maxOffset) distance = SCROLL_STEP;
      if (distance !== 0) list.scrollToOffset({ offset: offset + distance, animated: false });
    },
    getScrollOffset: () => listRef.current?.getAbsoluteLastScrollOffset() ?? 0,
  });

  return { ...drag, moveTask };
}
