import type { Accessibility } from '../../src/services/accessibility';

export const ACCESSIBILITY_WITHOUT_SCREEN_READER: Accessibility = {
  focusElement: () => {},
  getActionTimeoutMs: async (defaultTimeoutMs) => defaultTimeoutMs,
};
