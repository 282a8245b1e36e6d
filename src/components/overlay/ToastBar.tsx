import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Toast } from './overlayStore';

interface ToastBarProps {
  toast: Toast;
  /** The height of the tab bar or the home indicator below the toast. */
  bottomInset: number;
  onHide: () => void;
}

export function ToastBar({ toast: { message, action }, bottomInset, onHide }: ToastBarProps) {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  useAnnouncement(message);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.fast }));
    const timer = setTimeout(onHide, durationsMs.toast);
    return () => clearTimeout(timer);
  }, [onHide, progress]);

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.container, { bottom: bottomInset }]}>
      <Animated.View role="status" style={[styles.toast, enterStyle]}>
        <Text variant="bodyStrong" color="onToast" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onHide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="toastAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    minHeight: sizes.button,
    marginBottom: sizes.cardMargin,
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, alignSelf: 'center', paddingHorizontal: spacing.lg + 2, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg + 2 },
}));
