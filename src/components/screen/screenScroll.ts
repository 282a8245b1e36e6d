import { createContext, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** What a screen's scroll container takes from `Screen`, so that the title scrolls away and collapses. */
interface ScreenScroll {
  header: ReactNode;
  /** How much of the scroll container's top the top bar covers. */
  coveredHeight: number;
  bottomPadding: number;
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenScrollContext = createContext<ScreenScroll>({ header: null, coveredHeight: 0, bottomPadding: 0 });
