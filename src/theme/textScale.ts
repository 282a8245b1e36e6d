import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { ServicesContext } from '../services/ServicesContext';

const LARGE_TEXT_SCALE = 1.3;

/** The factor that the app applies to font sizes itself. The system's text size applies on top of it. */
export function useTextScale(): number {
  return use(ServicesContext)?.textScale ?? 1;
}

/** True when text is large enough that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale * useTextScale() >= LARGE_TEXT_SCALE;
}
