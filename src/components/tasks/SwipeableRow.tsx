import type { ColorName } from '@daymark/domain';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useStore } from 'zustand';

import { useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { TaskListStore } from './taskListStore';
import type { RowAction } from './TaskRow';

export interface SwipeAction extends RowAction {
  icon: IconName;
  color: ColorName;
}

interface SwipeableRowProps {
  taskId: string;
  listStore: TaskListStore;
  /** Revealed by a swipe to the right, and run by a long one. */
  leadingAction: SwipeAction;
  trailingActions: SwipeAction[];
  isDisabled: boolean;
  children: ReactNode;
}

const ACTION_WIDTH = 80;

/** The library's types omit `children`. */
declare class TypedSwipeRow extends SwipeRow<unknown> {
  override readonly props: SwipeRow<unknown>['props'] & { children: [ReactNode, ReactNode] };
}
const SwipeRowWithChildren = SwipeRow as typeof TypedSwipeRow;

/** `SwipeRow` adds props of its own to each child, which a host view must not receive. */
function SwipeLayer({ children }: { children: ReactNode }) {
  return children;
}

function SwipeButton({ action, onPress }: { action: SwipeAction; onPress: () => void }) {
  const swatch = useTheme().palette[action.color];
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: swatch.tint }]}>
      <Icon name={action.icon} size={20} tintColor={swatch.text} />
      <Text variant="captionStrong" allowFontScaling={false} style={{ color: swatch.text }}>
        {action.label}
      </Text>
    </Touchable>
  );
}

/** In a recycling list it needs `key={taskId}`, or a reused row would stay open. */
export function SwipeableRow(props: SwipeableRowProps) {
  const { taskId, listStore, leadingAction, trailingActions, isDisabled, children } = props;
  const { palette } = useTheme();
  const rowRef = useRef<TypedSwipeRow>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSwiped = useStore(listStore, (state) => state.swipedTaskId === taskId);
  const trailingWidth = ACTION_WIDTH * trailingActions.length;

  useEffect(() => {
    if (isRevealed && !isSwiped) rowRef.current?.closeRow();
  }, [isRevealed, isSwiped]);
  // A row that leaves the list mid-gesture cannot enable scrolling again itself.
  useEffect(
    () => (isRevealed ? () => listStore.setState({ isScrollEnabled: true }) : undefined),
    [isRevealed, listStore],
  );

  const closeRow = () => listStore.setState({ swipedTaskId: null });
  const renderButton = (action: SwipeAction) => (
    <SwipeButton
      key={action.name}
      action={action}
      onPress={() => {
        closeRow();
        action.run();
      }}
    />
  );

  return (
    <SwipeRowWithChildren
      ref={rowRef}
      leftOpenValue={ACTION_WIDTH}
      leftActivationValue={ACTION_WIDTH * 1.75}
      stopLeftSwipe={ACTION_WIDTH * 2}
      rightOpenValue={-trailingWidth}
      stopRightSwipe={-trailingWidth}
      onLeftAction={leadingAction.run}
      disableLeftSwipe={isDisabled}
      disableRightSwipe={isDisabled}
      directionalDistanceChangeThreshold={12}
      swipeToOpenPercent={30}
      swipeToClosePercent={20}
      friction={14}
      tension={140}
      restSpeedThreshold={20}
      restDisplacementThreshold={1}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      setScrollEnabled={(isScrollEnabled) => listStore.setState({ isScrollEnabled })}
      swipeGestureBegan={() => {
        setIsRevealed(!isDisabled);
        listStore.setState({ swipedTaskId: taskId });
      }}
      onRowDidClose={() => setIsRevealed(false)}
    >
      <SwipeLayer>
        {isRevealed && (
          <View style={styles.actions}>
            <View style={[styles.leading, { backgroundColor: palette[leadingAction.color].tint }]}>
              {renderButton(leadingAction)}
            </View>
            {trailingActions.map(renderButton)}
          </View>
        )}
      </SwipeLayer>
      <SwipeLayer>
        {children}
        {isRevealed && <Pressable aria-hidden onPress={closeRow} style={StyleSheet.absoluteFill} />}
      </SwipeLayer>
    </SwipeRowWithChildren>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, flexDirection: 'row' },
  leading: { flex: 1, flexDirection: 'row' },
  button: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
