import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Inbox: { active: 'file-tray', inactive: 'file-tray-outline' },
  Today: { active: 'sunny', inactive: 'sunny-outline' },
  Calendar: { active: 'calendar-clear', inactive: 'calendar-clear-outline' },
  Projects: { active: 'albums', inactive: 'albums-outline' },
  More: { active: 'menu', inactive: 'menu-outline' },
};

const TOP_PADDING = 5;
/** Below this width, the add button shrinks so that the tab labels do not touch. */
const COMPACT_WIDTH = 360;
/** iOS leaves a margin around its home indicator. Android's three-button bar fills its inset and takes the touches. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : TOP_PADDING;

export function TabBar({ state, navigation, insets, onAddPress }: BottomTabBarProps & { onAddPress: () => void }) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < COMPACT_WIDTH;
  const bottomPadding = Math.max(insets.bottom - INSET_OVERLAP, TOP_PADDING);

  function selectTab({ key, name }: { key: string; name: string }, isActive: boolean): void {
    // Listeners of this event scroll a list to the top and pop a nested stack.
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!isActive && !event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, isCompact && styles.compactBar, { paddingBottom: bottomPadding }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParamList];
          const color = isActive ? 'text' : 'textTertiary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              onPress={() => selectTab(route, isActive)}
              style={styles.tab}
            >
              <Icon name={isActive ? icons.active : icons.inactive} size={24} color={color} />
              <Text
                variant={isActive ? 'captionStrong' : 'caption'}
                color={color}
                allowFontScaling={false}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        feedback="scale"
        aria-label="Add task"
        onPress={onAddPress}
        style={[styles.addButton, isCompact && styles.compactAddButton]}
      >
        <Icon name="add" size={30} color="primaryIcon" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: TOP_PADDING,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md + 2,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  compactBar: { gap: 0, paddingStart: 0, paddingEnd: spacing.sm },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingTop: spacing.xs, gap: 2 },
  label: { letterSpacing: -0.3 },
  addButton: {
    width: sizes.tabBar,
    height: sizes.tabBar,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  compactAddButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginVertical: (sizes.tabBar - sizes.touchTarget) / 2,
    borderRadius: radii.button,
  },
}));
