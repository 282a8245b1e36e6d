import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { Toast, ToastAction } from './overlayStore';

interface ToastBarProps {
  toast: Toast;
  /** The height of the tab bar or the home indicator below the toast. */
  bottomInset: number;
  /** The height of the bars that rise with the keyboard, as the toast does. */
  clearance: number;
  onHide: () => void;
}

export function ToastBar({
  toast: { message, action, secondaryAction },
  bottomInset,
  clearance,
  onHide,
}: ToastBarProps) {
  const styles = useStyles();
  const { accessibility } = useServices();
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.lg }],
  }));
  useAnnouncement(message);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationsMs.fast }));
  }, [progress]);

  const hasAction = action !== undefined;
  useEffect(() => {
    let isCancelled = false;
    let timer = setTimeout(onHide, durationsMs.toast);
    if (hasAction) {
      void accessibility.getActionTimeoutMs(durationsMs.toast).then((timeoutMs) => {
        if (isCancelled) return;
        clearTimeout(timer);
        timer = setTimeout(onHide, timeoutMs);
      });
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [accessibility, hasAction, onHide]);

  function renderAction(toastAction: ToastAction | undefined) {
    if (!toastAction) return null;
    return (
      <Touchable
        onPress={() => {
          onHide();
          toastAction.onPress();
        }}
        style={styles.action}
      >
        <Text variant="bodyStrong" color="toastAction">
          {toastAction.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.container, { bottom: bottomInset + clearance }]}
    >
      <Animated.View role="status" style={[styles.toast, enterStyle]}>
        <Text variant="bodyStrong" color="onToast" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
        {renderAction(secondaryAction)}
        {renderAction(action)}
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
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg + 2,
    borderRadius: radii.button,
    backgroundColor: colors.toast,
  },
  message: { flexGrow: 1, flexBasis: 140, alignSelf: 'center', paddingVertical: spacing.md },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.button, alignItems: 'flex-end', justifyContent: 'center' },
}));
