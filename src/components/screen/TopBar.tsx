import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durationsMs, sizes, spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
  dismiss: { icon: 'chevron-down', label: 'Close' },
} as const;

export type LeadingButton = keyof typeof LEADING_BUTTONS | 'none';

interface TopBarProps {
  title?: string;
  leading: LeadingButton;
  onLeadingPress?: () => void;
  actions?: ReactNode;
  onActionsLayout: (width: number) => void;
  /** True once the large title has scrolled under the bar. */
  isCollapsed: boolean;
  backgroundColor: string;
}

export function TopBar(props: TopBarProps) {
  const { title, leading, onLeadingPress, actions, onActionsLayout, isCollapsed, backgroundColor } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLeadingButton = leading !== 'none';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCollapsed ? 1 : 0, { duration: durationsMs.fast }),
  }));

  return (
    <View style={[styles.bar, !hasLeadingButton && styles.overlayBar]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor }, fadeStyle]} />
      {hasLeadingButton && (
        <IconButton {...LEADING_BUTTONS[leading]} onPress={onLeadingPress ?? (() => navigation.goBack())} />
      )}
      <Animated.View aria-hidden style={[styles.title, !hasLeadingButton && styles.insetTitle, fadeStyle]}>
        {isCollapsed && (
          <Text variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Animated.View>
      <View style={styles.actions} onLayout={(event) => onActionsLayout(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    zIndex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: sizes.cardMargin,
    paddingEnd: spacing.lg,
    pointerEvents: 'box-none',
  },
  overlayBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  background: { borderBottomWidth: 1, borderBottomColor: colors.separator, pointerEvents: 'none' },
  title: { flex: 1, pointerEvents: 'none' },
  insetTitle: { paddingStart: spacing.lg },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
