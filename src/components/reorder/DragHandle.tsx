import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { sizes } from '../../theme';
import { Icon } from '../Icon';
import type { DragController } from './useDragReorder';

interface DragHandleProps {
  /** The name of the row. */
  label: string;
  index: number;
  controller: DragController;
  /** Moves the row by one position, for screen readers. */
  onStep: (direction: -1 | 1) => void;
}

export const MOVE_UP_ACTION = { name: 'moveUp', label: 'Move up' };
export const MOVE_DOWN_ACTION = { name: 'moveDown', label: 'Move down' };

export function DragHandle({ label, index, controller, onStep }: DragHandleProps) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart((event) => controller.startDrag(index, event.absoluteY))
    .onUpdate((event) => controller.updateDrag(event.translationY, event.absoluteY))
    .onEnd((_event, isDropped) => controller.endDrag(isDropped));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={`Reorder ${label}`}
        accessibilityActions={[MOVE_UP_ACTION, MOVE_DOWN_ACTION]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) => {
          if (actionName === MOVE_UP_ACTION.name) onStep(-1);
          if (actionName === MOVE_DOWN_ACTION.name) onStep(1);
        }}
        style={styles.handle}
      >
        <Icon name="reorder-two" color="textTertiary" />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
