import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand';

import type { Accessibility } from '../../services/accessibility';
import { durationsMs } from '../../theme';
import { type ControlRef, getActivatedControl, setActivatedControl } from '../activatedControl';

export interface SheetOptions {
  title?: string;
  /** Below the title. */
  message?: string;
  /** Return a component for content that has state or reads the store: the closure keeps its first values. */
  render: (closeSheet: () => void) => ReactNode;
  /** `form` insets and spaces the content, and `fill` gives a list a tall, unscrolled area. */
  layout?: 'form' | 'fill';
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
  /** Takes the screen reader's focus when the sheet closes. */
  opener: ControlRef | undefined;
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

/** The sheet above `closedSheet` was opened from it, as by a menu item, and so inherits its opener. */
function markClosing(sheets: readonly Sheet[], closedSheet: Sheet): Sheet[] {
  return sheets.map((sheet, index) => {
    if (sheet === closedSheet) return { ...sheet, isClosing: true };
    return sheets[index - 1] === closedSheet ? { ...sheet, opener: closedSheet.opener } : sheet;
  });
}

export function createOverlayStore(getTopRouteKey: () => string | undefined, accessibility: Accessibility) {
  let lastId = 0;

  /** The focus stays in a sheet or a route that has opened since `closedSheet` did. */
  function restoreFocus(closedSheet: Sheet, sheets: readonly Sheet[]): void {
    const element = closedSheet.opener?.current;
    const isReplaced = sheets.some((sheet) => sheet.id > closedSheet.id) || closedSheet.routeKey !== getTopRouteKey();
    if (element && !isReplaced) accessibility.focusElement(element);
  }

  return createStore<OverlayState>((set, get) => ({
    sheets: [],
    toast: null,
    toastClearance: 0,
    showSheet(options) {
      const id = ++lastId;
      Keyboard.dismiss();
      const sheet = { ...options, id, routeKey: getTopRouteKey(), opener: getActivatedControl(), isClosing: false };
      set({ sheets: [...get().sheets, sheet], toast: null });
      return () => get().closeSheet(id);
    },
    closeSheet(sheetId) {
      const closedSheet = get().sheets.find((sheet) => sheet.id === sheetId && !sheet.isClosing);
      if (!closedSheet) return;
      set({ sheets: markClosing(get().sheets, closedSheet) });
      setActivatedControl(closedSheet.opener);
      setTimeout(() => {
        set({ sheets: get().sheets.filter((sheet) => sheet.id !== sheetId) });
        restoreFocus(closedSheet, get().sheets);
      }, durationsMs.fast);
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
