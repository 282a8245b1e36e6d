import type { ManuallyOrdered } from '@daymark/domain';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../format';
import type { OrderedEntity } from '../../store/tasks/manualOrder';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../Button';
import { DraggableRow } from './DraggableRow';
import { DragHandle } from './DragHandle';
import { useDragReorder } from './useDragReorder';
import type { Paging } from './usePaging';
import { useReorder } from './useReorder';

interface SortableListProps<Item> {
  entity: OrderedEntity;
  /** In the order of `compareBySortKey`. */
  items: readonly Item[];
  paging: Paging;
  getLabel: (item: Item) => string;
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
}

/**
 * Saves the order that its rows are dragged into. It mounts a page at a time and is not virtualised, because it scrolls
 * with a form and a recycled row would lose the text input's focus.
 */
export function SortableList<Item extends ManuallyOrdered>(props: SortableListProps<Item>) {
  const { entity, items, paging, getLabel, renderItem } = props;
  const styles = useStyles();
  const reorder = useReorder(entity);
  const rowHeights = useRef(new Map<string | undefined, number>());
  const { controller, activeIndex } = useDragReorder({
    getRowHeight: (index) => (paging.isVisible(index) ? rowHeights.current.get(items[index]?.id) : undefined),
    onMove: moveItem,
  });

  function moveItem(fromIndex: number, toIndex: number): void {
    paging.pinItems(items.slice(Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex) + 1));
    reorder(items, fromIndex, toIndex);
  }

  const showMoreButton = (
    <Button
      key="showMore"
      label={`Show ${formatCount(paging.nextPageIndexes.length, 'more item')}`}
      variant="secondary"
      size="small"
      onPress={paging.showNextPage}
      style={styles.showMore}
    />
  );

  return (
    <View>
      {items.map((item, index) => {
        if (!paging.isVisible(index)) return index === paging.nextPageIndexes[0] && showMoreButton;
        return (
          <DraggableRow
            key={item.id}
            index={index}
            controller={controller}
            onLayout={(event) => rowHeights.current.set(item.id, event.nativeEvent.layout.height)}
            style={index === activeIndex && styles.liftedRow}
          >
            {renderItem(
              item,
              <DragHandle
                label={getLabel(item)}
                index={index}
                controller={controller}
                onStep={(direction) => moveItem(index, index + direction)}
              />,
            )}
          </DraggableRow>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  showMore: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  liftedRow: {
    zIndex: 1,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
