import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { useToastClearance } from '../overlay/useToastClearance';

export function ScreenFooter({ backgroundColor, children }: { backgroundColor: string; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const handleLayout = useToastClearance();
  return (
    <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
      <View style={{ backgroundColor, paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 }}>
        <View onLayout={handleLayout} style={styles.content}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, gap: spacing.xs },
});
