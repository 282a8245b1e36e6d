import { AccessibilityInfo } from 'react-native';

import type { Accessibility } from '../accessibility';

/** A screen reader reaches a control by stepping through the elements before it. */
const SCREEN_READER_TIMEOUT_MS = 30_000;

export const accessibility: Accessibility = {
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  async getActionTimeoutMs(defaultTimeoutMs) {
    const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
    // Applies Android's "Time to take action" setting. iOS returns the argument.
    return AccessibilityInfo.getRecommendedTimeoutMillis(
      isScreenReaderEnabled ? Math.max(defaultTimeoutMs, SCREEN_READER_TIMEOUT_MS) : defaultTimeoutMs,
    );
  },
};
