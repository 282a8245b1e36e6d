import { createContext, use, useMemo } from 'react';

import { Button } from '../Button';
import { OptionList } from '../pickers/OptionList';
import type { SettingsRowProps } from '../SettingsRow';
import type { OverlayStore } from './overlayStore';

export interface MenuItem extends Omit<SettingsRowProps, 'onPress' | 'inset'> {
  onPress: () => void;
}

interface MenuOptions {
  title?: string;
  message?: string;
  /** `false` entries are skipped, for conditional items. */
  items: (MenuItem | false)[];
  onClose?: () => void;
}

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** `null` leaves only the confirm button, for an explanation. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

export const OverlayContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlay requires an OverlayContext provider');
  return store;
}

function createOverlay(store: OverlayStore) {
  const { showSheet, showToast } = store.getState();

  function showMenu({ items, ...options }: MenuOptions): void {
    const listOptions = (closeSheet: () => void) =>
      items
        .filter((item) => item !== false)
        .map((item, index) => ({
          id: String(index),
          hasChevron: false,
          ...item,
          onPress: () => {
            item.onPress();
            closeSheet();
          },
        }));
    showSheet({ ...options, render: (closeSheet) => <OptionList options={listOptions(closeSheet)} /> });
  }

  /** Resolves to false when the user cancels or dismisses the sheet. */
  function confirm(options: ConfirmationOptions): Promise<boolean> {
    const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = options;
    return new Promise((resolve) => {
      showSheet({
        title,
        message,
        onClose: () => resolve(false),
        render: (closeSheet) => (
          <>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => {
                resolve(true);
                closeSheet();
              }}
            />
            {cancelLabel !== null && <Button label={cancelLabel} variant="secondary" onPress={closeSheet} />}
          </>
        ),
      });
    });
  }

  return { showSheet, showMenu, confirm, showToast };
}

export type Overlay = ReturnType<typeof createOverlay>;

/** The returned object is stable, and using it never re-renders the caller. */
export function useOverlay(): Overlay {
  const store = useOverlayStore();
  return useMemo(() => createOverlay(store), [store]);
}
