import { createContext, type Ref, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { DraggableRow } from '../reorder/DraggableRow';
import type { DragController } from '../reorder/useDragReorder';

export const ListDragContext = createContext<{ controller: DragController; activeIndex: number | null } | null>(null);

/** The cell of a reorderable list. Only the cell can raise a dragged row above its neighbours. */
export function TaskListCell({ index, style, children, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  const styles = useStyles();
  const drag = use(ListDragContext);
  if (!drag) throw new Error('TaskListCell requires a ListDragContext provider');
  const isLifted = index === drag.activeIndex;
  return (
    <View {...props} style={[style, isLifted && styles.liftedCell]}>
      <DraggableRow index={index} controller={drag.controller}>
        {isLifted && <View style={styles.shadow} />}
        {children}
      </DraggableRow>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  liftedCell: { zIndex: 1 },
  shadow: {
    position: 'absolute',
    top: 0,
    bottom: spacing.md,
    left: sizes.cardMargin,
    right: sizes.cardMargin,
    borderRadius: radii.card,
    boxShadow: `0 6px 20px 6px ${colors.shadow}`,
  },
}));
