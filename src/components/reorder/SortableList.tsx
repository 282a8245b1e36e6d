import type { ManuallyOrdered } from '@daymark/domain';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../format';
import type { OrderedEntity } from '../../store/tasks/manualOrder';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Button } from '../Button';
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

const PAGE_SIZE = 50;

/**
 * Saves the order that its rows are dragged into. It mounts a page at a time and is not virtualised, because it scrolls
 * with a form and a recycled row would lose the text input's focus.
 */
export function SortableList<Item extends ManuallyOrdered>(props: SortableListProps<Item>) {
  const { entity, items, getLabel, renderItem } = props;
  const styles = useStyles();
  const reorder = useReorder(entity);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  const rowHeights = useRef(new Map<string | undefined, number>());
  const { controller, activeIndex } = useDragReorder({
    getRowHeight: (index) => rowHeights.current.get(items[index]?.id),
    onMove: (fromIndex, toIndex) => reorder(items, fromIndex, toIndex),
  });

  return (
    <View>
      {items.slice(0, visibleCount).map((item, index) => (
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
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'more item')}`}
          variant="secondary"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          style={styles.showMore}
        />
      )}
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
