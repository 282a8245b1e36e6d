import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import type { KeyValueStore } from '../services/storage';
import { darkTheme, lightTheme, type Theme } from './colors';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface AppearanceSetting {
  appearance: AppearancePreference;
  setAppearance: (appearance: AppearancePreference) => void;
}

const APPEARANCE_KEY = 'appearance';

const ThemeContext = createContext(lightTheme);
const AppearanceContext = createContext<AppearanceSetting | null>(null);

function readAppearance(store: KeyValueStore): AppearancePreference {
  const storedValue = store.getString(APPEARANCE_KEY);
  return storedValue === 'light' || storedValue === 'dark' ? storedValue : 'system';
}

export function ThemeProvider({ store, children }: { store: KeyValueStore; children: ReactNode }) {
  const systemScheme = useColorScheme();
  const [appearance, setAppearanceState] = useState(() => readAppearance(store));

  useEffect(() => {
    // The keyboard and the system pickers follow the native scheme, where the platform can set it.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  const setting = useMemo(
    () => ({
      appearance,
      setAppearance(nextAppearance: AppearancePreference) {
        setAppearanceState(nextAppearance);
        store.setString(APPEARANCE_KEY, nextAppearance);
      },
    }),
    [appearance, store],
  );
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </AppearanceContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires a ThemeProvider');
  return setting;
}
