import { createNavigationContainerRef, DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '../components/overlay/OverlayHost';
import { createOverlayStore } from '../components/overlay/overlayStore';
import { OverlayContext } from '../components/overlay/useOverlay';
import { authRoutes } from '../screens/auth/routes';
import type { Accessibility } from '../services/accessibility';
import { useServices } from '../services/ServicesContext';
import { useSession } from '../store/hooks';
import { sizes, useTheme } from '../theme';
import { workspaceRoutes } from './routes';
import { renderStackScreens, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme() {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page, card: colors.card } };
  }, [isDark, colors]);
}

function createRootState(accessibility: Accessibility) {
  const navigationRef = createNavigationContainerRef();
  const getTopRouteKey = () => navigationRef.current?.getRootState()?.routes.at(-1)?.key;
  return { navigationRef, overlayStore: createOverlayStore(getTopRouteKey, accessibility) };
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const { status } = useSession();
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const { accessibility } = useServices();
  const [{ navigationRef, overlayStore }] = useState(() => createRootState(accessibility));

  useEffect(() => {
    // An undo belongs to the session that made the change.
    const { toast, hideToast } = overlayStore.getState();
    if (status === 'signedOut' && toast?.action) hideToast();
  }, [overlayStore, status]);

  if (status === 'loading') return null;

  return (
    <OverlayContext value={overlayStore}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <NavigationContainer ref={navigationRef} theme={theme} onReady={onReady}>
        <Stack.Navigator
          screenOptions={STACK_OPTIONS}
          screenLayout={({ route, children }) => (
            <OverlayHost routeKey={route.key} bottomBarHeight={route.name === 'Tabs' ? sizes.tabBar : 0}>
              {children}
            </OverlayHost>
          )}
        >
          {renderStackScreens(
            status === 'signedIn' ? { Tabs: { component: TabNavigator }, ...workspaceRoutes } : authRoutes,
            isMotionReduced,
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayContext>
  );
}
