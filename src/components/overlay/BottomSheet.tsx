import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, durationsMs, radii, sizes, spacing } from '../../theme';
import { SurfaceContext } from '../surface';
import { Text } from '../Text';
import type { Sheet } from './overlayStore';

interface BottomSheetProps {
  sheet: Sheet;
  /** False while the sheet closes or another covers it. */
  isActive: boolean;
  onClose: () => void;
}

const DISMISS_DISTANCE = 80;

export function BottomSheet({ sheet, isActive, onClose }: BottomSheetProps) {
  const { title, message, layout = 'form', isClosing } = sheet;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const slideDistance = useWindowDimensions().height / 2;
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const { accessibility } = useServices();
  const titleRef = useRef<View>(null);
  const backdropRef = useRef<View>(null);
  const hasTakenFocusRef = useRef(false);

  useEffect(() => {
    const duration = isClosing ? durationsMs.fast : durationsMs.normal;
    progress.set(withTiming(isClosing ? 0 : 1, { duration, easing: Easing.out(Easing.cubic) }));
  }, [isClosing, progress]);

  // The sheet is no native modal, so the screen reader's focus would stay on the hidden control that opened it.
  // When a sheet above this one closes, its opener takes the focus instead.
  useEffect(() => {
    if (!isActive || hasTakenFocusRef.current) return;
    const timer = setTimeout(() => {
      hasTakenFocusRef.current = true;
      const element = titleRef.current ?? backdropRef.current;
      if (element) accessibility.focusElement(element);
    }, durationsMs.normal);
    return () => clearTimeout(timer);
  }, [accessibility, isActive]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 3),
    transform: [{ translateY: (1 - progress.get()) * slideDistance + dragOffset.get() }],
  }));
  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => (event.translationY > DISMISS_DISTANCE ? onClose() : dragOffset.set(withTiming(0))));
  const content = sheet.render(onClose);

  return (
    <View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, isClosing && styles.inert]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <Pressable ref={backdropRef} role="button" aria-label="Dismiss" onPress={onClose} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + sizes.touchTarget }]}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, layout === 'fill' && styles.fill, { paddingBottom: insets.bottom }, slideStyle]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              {title ? (
                <View ref={titleRef} accessible role="heading">
                  <Text variant="heading" numberOfLines={3}>
                    {title}
                  </Text>
                </View>
              ) : null}
              {message ? <Text color="textSecondary">{message}</Text> : null}
            </View>
          </GestureDetector>
          <SurfaceContext value="card">
            {layout === 'fill' ? (
              <View style={styles.fill}>{content}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" bounces={false} contentContainerStyle={styles.form}>
                {content}
              </ScrollView>
            )}
          </SurfaceContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingHorizontal: sizes.pageInset, paddingBottom: spacing.sm, gap: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.separator,
  },
  form: { paddingHorizontal: sizes.pageInset, paddingTop: spacing.sm, paddingBottom: spacing.lg, gap: spacing.md },
}));
