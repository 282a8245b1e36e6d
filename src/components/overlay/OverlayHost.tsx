import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useBackHandler } from '../../hooks/useBackHandler';
import { BottomSheet } from './BottomSheet';
import { ToastBar } from './ToastBar';
import { useOverlayStore } from './useOverlay';

interface OverlayHostProps {
  routeKey: string;
  /** The height of a bar at the bottom of the route, which the toast stays above. */
  bottomBarHeight: number;
  children: ReactNode;
}

/**
 * Wraps each route of the root stack. iOS presents a modal route above all of the root view, so an overlay
 * must be drawn inside the top route to be visible.
 */
export function OverlayHost({ routeKey, bottomBarHeight, children }: OverlayHostProps) {
  const { sheets, toast, toastClearance, closeSheet, closeRouteSheets, hideToast } = useStore(useOverlayStore());
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const routeSheets = sheets.filter((sheet) =>
    sheet.routeKey === undefined ? isFocused : sheet.routeKey === routeKey,
  );
  const topSheet = routeSheets.filter((sheet) => !sheet.isClosing).at(-1);

  useBackHandler(topSheet !== undefined, () => topSheet && closeSheet(topSheet.id));
  useEffect(() => () => closeRouteSheets(routeKey), [closeRouteSheets, routeKey]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topSheet !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {routeSheets.map((sheet) => (
        <BottomSheet key={sheet.id} sheet={sheet} isActive={sheet === topSheet} onClose={() => closeSheet(sheet.id)} />
      ))}
      {toast && isFocused && (
        <ToastBar
          key={toast.id}
          toast={toast}
          bottomInset={insets.bottom + bottomBarHeight}
          clearance={toastClearance}
          onHide={hideToast}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, zIndex: 0 },
});
