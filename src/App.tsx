import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { setFormatLocale } from './format';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { SessionProvider } from './store/session/SessionProvider';
import { ThemeProvider } from './theme';
import { fontAssets } from './theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

function hideSplashScreen(): void {
  void SplashScreen.hideAsync();
}

interface AppProps {
  services: Services;
  /** Drawn above the navigator, inside the providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [appearanceStore] = useState(() => {
    setFormatLocale(services.getLocale());
    return services.storage.openStore('appearance');
  });

  return (
    <ServicesContext value={services}>
      <ThemeProvider store={appearanceStore}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ErrorBoundary onError={hideSplashScreen}>
                <SessionProvider>
                  {(areFontsLoaded || fontError) && <RootNavigator onReady={hideSplashScreen} />}
                  {children}
                </SessionProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeProvider>
    </ServicesContext>
  );
}
