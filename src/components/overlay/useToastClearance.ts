import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useOverlayStore } from './useOverlay';

/** Keeps toasts above a bar at the bottom of the focused screen. Returns the `onLayout` handler for that bar. */
export function useToastClearance(): (event: LayoutChangeEvent) => void {
  const store = useOverlayStore();
  const isFocused = useIsFocused();
  const [barHeight, setBarHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const addClearance = (height: number) =>
      store.setState((state) => ({ toastClearance: state.toastClearance + height }));
    addClearance(barHeight);
    return () => addClearance(-barHeight);
  }, [barHeight, isFocused, store]);

  return (event) => setBarHeight(Math.round(event.nativeEvent.layout.height));
}
