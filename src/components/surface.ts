import { createContext, use } from 'react';

import { useTheme } from '../theme';

export type Surface = 'page' | 'card';

/** The background that a control is drawn on. `Screen`, `Card` and sheets provide it. */
export const SurfaceContext = createContext<Surface>('page');

/** The fill that stands out from the surrounding surface, for chips and inputs. */
export function useControlFill(): string {
  const { colors } = useTheme();
  return use(SurfaceContext) === 'page' ? colors.card : colors.input;
}
