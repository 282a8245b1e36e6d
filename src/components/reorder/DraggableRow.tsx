import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../../theme';
import type { DragController } from './useDragReorder';

interface DraggableRowProps extends Pick<ViewProps, 'onLayout' | 'style'> {
  index: number;
  controller: DragController;
  children: ReactNode;
}

/** Follows the finger while it is dragged, and makes room while another row is. */
export function DraggableRow({ index, controller: { dragState }, style, ...props }: DraggableRowProps) {
  const offsetStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (drag === null) return { transform: [{ translateY: 0 }] };
    if (index === drag.fromIndex) return { transform: [{ translateY: drag.offset }] };
    let shift = 0;
    if (index > drag.fromIndex && index <= drag.toIndex) shift = -drag.rowHeight;
    if (index < drag.fromIndex && index >= drag.toIndex) shift = drag.rowHeight;
    return { transform: [{ translateY: withTiming(shift, { duration: durationsMs.fast }) }] };
  });
  return <Animated.View style={[style, offsetStyle]} {...props} />;
}
