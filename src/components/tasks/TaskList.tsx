import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, use, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { CardSlice } from '../Card';
import { ScreenList } from '../screen/ScreenList';
import { ScreenScrollContext } from '../screen/screenScroll';
import { SectionHeader } from '../SectionHeader';
import { SkeletonRows } from '../SkeletonRows';
import { createListItems, type TaskListItem, type TaskSection } from './listItems';
import { SelectionBar } from './SelectionBar';
import { ListDragContext, TaskListCell } from './TaskListCell';
import { type ListRowOptions, TaskListRow } from './TaskListRow';
import { createTaskListStore } from './taskListStore';
import { useDeferredSections } from './useDeferredSections';
import { useListReorder } from './useListReorder';

export type { TaskSection };

export interface TaskListHandle {
  scrollToSection: (sectionKey: string) => void;
  startSelection: () => void;
}

interface TaskListProps {
  sections: readonly TaskSection[];
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the free space while no section is visible. */
  empty?: ReactNode;
  isLoading?: boolean;
  rowOptions?: ListRowOptions;
  /** Shows drag handles in selection mode. Each section must be in the order of `compareBySortKey`. */
  isReorderable?: boolean;
  ref?: Ref<TaskListHandle>;
}

/** Keeps a dragged row mounted while the list scrolls under it. */
const DRAG_DRAW_DISTANCE = 4000;

/** The virtualised task list of a `Screen` with `layout="list"`, with swipes, selection and pull-to-refresh. */
export function TaskList({
  sections,
  header,
  footer,
  empty,
  isLoading,
  rowOptions,
  isReorderable,
  ref,
}: TaskListProps) {
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const [listStore] = useState(createTaskListStore);
  const selectedIds = useStore(listStore, (state) => state.selectedIds);
  const isScrollEnabled = useStore(listStore, (state) => state.isScrollEnabled);
  const { setSelectedIds } = listStore.getState();
  const { displayedSections, deferRemoval, isDeparting } = useDeferredSections(sections);
  const items = useMemo(() => createListItems(displayedSections), [displayedSections]);
  const { controller, activeIndex, moveTask } = useListReorder(items, listRef);
  const dragContext = useMemo(() => ({ controller, activeIndex }), [controller, activeIndex]);
  const { coveredHeight } = use(ScreenScrollContext);
  const pullToRefresh = usePullToRefresh();

  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => () => setSelectedIds(null), [setSelectedIds]));
  useImperativeHandle(ref, () => ({
    startSelection: () => setSelectedIds([]),
    scrollToSection(sectionKey) {
      const index = items.findIndex((item) => item.section.key === sectionKey);
      if (index >= 0) void listRef.current?.scrollToIndex({ index, animated: true, viewOffset: -coveredHeight });
    },
  }));

  function renderItem({ item, index }: { item: TaskListItem; index: number }) {
    if (item.type !== 'task') {
      return (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === 'header' ? <SectionHeader {...item.header} /> : item.element}
        </CardSlice>
      );
    }
    return (
      <TaskListRow
        {...rowOptions}
        task={item.task}
        hidesDate={item.section.hidesDate ?? rowOptions?.hidesDate}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isDeparting={isDeparting(item.task.id)}
        listStore={listStore}
        onCompletionChange={deferRemoval}
        dragIndex={isReorderable && selectedIds ? index : undefined}
        dragController={controller}
        onStep={isReorderable ? moveTask : undefined}
      />
    );
  }

  return (
    <ListDragContext value={dragContext}>
      <ScreenList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        CellRendererComponent={isReorderable ? TaskListCell : undefined}
        drawDistance={activeIndex === null ? undefined : DRAG_DRAW_DISTANCE}
        scrollEnabled={isScrollEnabled && activeIndex === null}
        onScrollBeginDrag={() => listStore.setState({ swipedTaskId: null })}
        keyboardDismissMode="on-drag"
        header={header}
        ListEmptyComponent={<View style={styles.empty}>{isLoading ? <SkeletonRows /> : empty}</View>}
        ListFooterComponent={<>{footer}</>}
        {...pullToRefresh}
      />
      {selectedIds && (
        <SelectionBar
          listedTasks={sections.flatMap((section) => section.tasks)}
          selectedIds={selectedIds}
          onChangeSelection={setSelectedIds}
        />
      )}
    </ListDragContext>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
