import type { ManuallyOrdered } from '@daymark/domain';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import type { OrderedEntity } from '../../store/tasks/manualOrder';
import { createThemedStyles, radii } from '../../theme';
import { DraggableRow } from './DraggableRow';
import { DragHandle } from './DragHandle';
import { useDragReorder } from './useDragReorder';
import { useReorder } from './useReorder';

interface SortableListProps<Item> {
  entity: OrderedEntity;
  /** In the order of `compareBySortKey`. */
  items: readonly Item[];
  getLabel: (item: Item) => string;
  renderItem: (item: Item, dragHandle: ReactNode) => ReactNode;
}

/** A short, unvirtualised list that saves the order that its rows are dragged into. */
export function SortableList<Item extends ManuallyOrdered>(props: SortableListProps<Item>) {
  const { entity, items, getLabel, renderItem } = props;
  const styles = useStyles();
  const reorder = useReorder(entity);
  const rowHeights = useRef(new Map<string | undefined, number>());
  const { controller, activeIndex } = useDragReorder({
    getRowHeight: (index) => rowHeights.current.get(items[index]?.id),
    onMove: (fromIndex, toIndex) => reorder(items, fromIndex, toIndex),
  });

  return (
    <View>
      {items.map((item, index) => (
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
              onStep={(direction) => reorder(items, index, index + direction)}
            />,
          )}
        </DraggableRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  liftedRow: {
    zIndex: 1,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
