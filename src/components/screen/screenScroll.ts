import { createContext, type ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** What a screen's scroll container takes from `Screen`, so that the title scrolls away and collapses. */
interface ScreenScroll {
  header: ReactNode;
  bottomPadding: number;
  onScroll?: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenScrollContext = createContext<ScreenScroll>({ header: null, bottomPadding: 0 });
