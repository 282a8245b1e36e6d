import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useOverlay } from '../components/overlay/useOverlay';

/**
 * Asks before the screen closes while `hasUnsavedChanges` is true. Call the returned function after a save, so that
 * the navigation which follows it is not questioned. `onDiscard` also runs when the screen closes without the question.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, onDiscard: () => void): () => void {
  const navigation = useNavigation();
  const { confirm } = useOverlay();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isSavedRef.current) return navigation.dispatch(data.action);
    const isConfirmed = await confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDiscard();
    navigation.dispatch(data.action);
  });

  useEffect(
    () => (hasUnsavedChanges ? undefined : navigation.addListener('beforeRemove', onDiscard)),
    [hasUnsavedChanges, navigation, onDiscard],
  );

  return () => {
    isSavedRef.current = true;
  };
}
