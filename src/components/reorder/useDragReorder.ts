import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../services/ServicesContext';
import { findDropIndex } from './findDropIndex';

export interface DragState {
  fromIndex: number;
  toIndex: number;
  /** How far the dragged row is from its original position. */
  offset: number;
  rowHeight: number;
}

export interface DragController {
  dragState: SharedValue<DragState | null>;
  startDrag: (index: number, pointerY: number) => void;
  updateDrag: (translationY: number, pointerY: number) => void;
  endDrag: (isDropped: boolean) => void;
}

interface DragOptions {
  /** `undefined` for an index that the dragged row cannot move to. */
  getRowHeight: (index: number) => number | undefined;
  onMove: (fromIndex: number, toIndex: number) => void;
  /** Called on each frame of a drag. */
  scrollNearEdge?: (pointerY: number) => void;
  getScrollOffset?: () => number;
}

const FRAME_MS = 16;

export function useDragReorder(options: DragOptions): { controller: DragController; activeIndex: number | null } {
  const { haptics } = useServices();
  const [activeIndex, setActiveIndex] = useState<number | null>(null);
  const dragState = useSharedValue<DragState | null>(null);
  const gesture = useRef({ fromIndex: 0, toIndex: 0, translationY: 0, pointerY: 0, startScrollOffset: 0 });
  const latestOptions = useRef(options);
  useLayoutEffect(() => {
    latestOptions.current = options;
  });

  const controller = useMemo<DragController>(
    () => ({
      dragState,
      startDrag(index, pointerY) {
        const startScrollOffset = latestOptions.current.getScrollOffset?.() ?? 0;
        gesture.current = { fromIndex: index, toIndex: index, translationY: 0, pointerY, startScrollOffset };
        haptics.playFeedback('impact');
        setActiveIndex(index);
      },
      updateDrag(translationY, pointerY) {
        const { getRowHeight, getScrollOffset } = latestOptions.current;
        const { fromIndex, startScrollOffset } = gesture.current;
        const offset = translationY + (getScrollOffset?.() ?? 0) - startScrollOffset;
        const toIndex = findDropIndex(fromIndex, offset, getRowHeight);
        if (toIndex !== gesture.current.toIndex) haptics.playFeedback('selection');
        gesture.current = { ...gesture.current, toIndex, translationY, pointerY };
        dragState.set({ fromIndex, toIndex, offset, rowHeight: getRowHeight(fromIndex) ?? 0 });
      },
      endDrag(isDropped) {
        const { fromIndex, toIndex } = gesture.current;
        if (isDropped && toIndex !== fromIndex) latestOptions.current.onMove(fromIndex, toIndex);
        setActiveIndex(null);
      },
    }),
    [dragState, haptics],
  );

  // The offsets are cleared in the commit that shows the new order, so that no frame shows the old one.
  useLayoutEffect(() => {
    if (activeIndex === null) dragState.set(null);
  }, [activeIndex, dragState]);

  const scrollOneFrame = useEffectEvent(() => {
    const { pointerY, translationY } = gesture.current;
    options.scrollNearEdge?.(pointerY);
    controller.updateDrag(translationY, pointerY);
  });
  useEffect(() => {
    if (activeIndex === null) return;
    const timer = setInterval(() => scrollOneFrame(), FRAME_MS);
    return () => clearInterval(timer);
  }, [activeIndex]);

  return { controller, activeIndex };
}
