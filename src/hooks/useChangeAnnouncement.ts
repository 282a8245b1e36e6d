import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it changes on the focused screen, and not when it first renders.
 * It replaces `aria-live`, which iOS lacks and which React Native ignores on `Text`.
 */
export function useChangeAnnouncement(message: string | undefined): void {
  const isFocused = useIsFocused();
  const previousMessage = useRef(message);

  useEffect(() => {
    const hasChanged = message !== previousMessage.current;
    previousMessage.current = message;
    if (hasChanged && isFocused && message) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);
}
