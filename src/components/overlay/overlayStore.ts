import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

import { durationsMs } from '../../theme';

export interface SheetOptions {
  title?: string;
  /** Below the title. */
  message?: string;
  /** Return a component for content that has state or reads the store: the closure keeps its first values. */
  render: (closeSheet: () => void) => ReactNode;
  /** `form` insets and spaces the content, `rows` leaves it full width, and `fill` gives a list a tall, unscrolled area. */
  layout?: 'form' | 'rows' | 'fill';
  /** Called once, however the sheet closes. */
  onClose?: () => void;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  message: string;
  action?: ToastAction;
  secondaryAction?: ToastAction;
}

export interface Sheet extends SheetOptions {
  id: number;
  /** The root route that was on top when the sheet opened. The sheet is drawn inside it. */
  routeKey: string | undefined;
  isClosing: boolean;
}

export interface Toast extends ToastOptions {
  id: number;
}

interface OverlayState {
  sheets: Sheet[];
  toast: Toast | null;
  /** The height of the focused screen's own bottom bars. */
  toastClearance: number;
  /** Returns the function that closes the sheet. */
  showSheet: (options: SheetOptions) => () => void;
  closeSheet: (sheetId: number) => void;
  closeRouteSheets: (routeKey: string) => void;
  showToast: (toast: string | ToastOptions) => void;
  hideToast: () => void;
}

export type OverlayStore = ReturnType<typeof createOverlayStore>;

export function createOverlayStore(getTopRouteKey: () => string | undefined) {
  let lastId = 0;
  return createStore<OverlayState>((set, get) => ({
    sheets: [],
    toast: null,
    toastClearance: 0,
    showSheet(options) {
      const id = ++lastId;
      Keyboard.dismiss();
      const sheet = { ...options, id, routeKey: getTopRouteKey(), isClosing: false };
      set({ sheets: [...get().sheets, sheet], toast: null });
      return () => get().closeSheet(id);
    },
    closeSheet(sheetId) {
      const closedSheet = get().sheets.find((sheet) => sheet.id === sheetId && !sheet.isClosing);
      if (!closedSheet) return;
      set({ sheets: get().sheets.map((sheet) => (sheet === closedSheet ? { ...sheet, isClosing: true } : sheet)) });
      setTimeout(() => set({ sheets: get().sheets.filter((sheet) => sheet.id !== sheetId) }), durationsMs.fast);
      closedSheet.onClose?.();
    },
    closeRouteSheets(routeKey) {
      for (const sheet of get().sheets) if (sheet.routeKey === routeKey) get().closeSheet(sheet.id);
    },
    showToast(toast) {
      set({ toast: { ...(typeof toast === 'string' ? { message: toast } : toast), id: ++lastId } });
    },
    hideToast() {
      set({ toast: null });
    },
  }));
}
