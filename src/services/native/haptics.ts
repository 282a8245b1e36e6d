import * as ExpoHaptics from 'expo-haptics';

import type { HapticKind, Haptics } from '../haptics';

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const haptics: Haptics = {
  playFeedback(kind) {
    // A device without a vibration motor rejects, and the action succeeds without feedback.
    PLAYERS[kind]().catch(() => {});
  },
};
