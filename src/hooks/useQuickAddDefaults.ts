import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

export interface QuickAddDefaults {
  projectId?: string;
  deadline?: string;
}

export const SetQuickAddDefaultsContext = createContext<(defaults: QuickAddDefaults) => void>(() => {});

/** While the calling screen is focused, the tab bar's add button opens quick add with these values. */
export function useQuickAddDefaults({ projectId, deadline }: QuickAddDefaults): void {
  const setDefaults = use(SetQuickAddDefaultsContext);
  useFocusEffect(
    useCallback(() => {
      setDefaults({ projectId, deadline });
      return () => setDefaults({});
    }, [setDefaults, projectId, deadline]),
  );
}
