import { type ReactNode, type Ref, use } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme';
import { ScreenScrollContext } from './screenScroll';

interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> {
  children?: ReactNode;
  /** Insets and spaces the children, for a form. Cards bring their own margins. */
  isPadded?: boolean;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** Leaves room for a field's error and a button between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 96;

export function ScreenScrollView({ children, isPadded, ...props }: ScreenScrollViewProps) {
  const { header, bottomPadding, onScroll } = use(ScreenScrollContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[styles.content, { paddingBottom: bottomPadding }]}
      {...props}
    >
      {header}
      <View style={[styles.content, isPadded && styles.padded]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  padded: { paddingHorizontal: sizes.pageInset, gap: spacing.lg },
});
