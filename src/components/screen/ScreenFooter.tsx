import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme';
import { useToastClearance } from '../overlay/useToastClearance';

interface ScreenFooterProps {
  backgroundColor: string;
  /** Aligns the children with the fields of a form. */
  isPadded: boolean;
  children: ReactNode;
}

export function ScreenFooter({ backgroundColor, isPadded, children }: ScreenFooterProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const handleLayout = useToastClearance();
  // A shadow in the background's colour fades the content that scrolls under the footer.
  const boxShadow = `0 -4px 8px 4px ${backgroundColor}`;
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
      <View style={{ backgroundColor, boxShadow, paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 }}>
        <View onLayout={handleLayout} style={[styles.content, isPadded && styles.padded]}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
  padded: { paddingHorizontal: sizes.pageInset },
});
