import { useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const PROJECT_TABS = ['Tasks', 'Comments', 'Files', 'Members'] as const;
export type ProjectTab = (typeof PROJECT_TABS)[number];

interface ProjectTabsProps {
  selectedTab: ProjectTab;
  hasUnreadComments: boolean;
  onSelect: (tab: ProjectTab) => void;
}

export function ProjectTabs({ selectedTab, hasUnreadComments, onSelect }: ProjectTabsProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);

  // Each tab's content mounts a new header, and at large text sizes the selected tab can be outside the viewport.
  function scrollToTab({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * sizes.pageInset), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}
    >
      {PROJECT_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const isUnread = tab === 'Comments' && hasUnreadComments;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-label={isUnread ? `${tab}, unread` : tab}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            onLayout={isSelected ? scrollToTab : undefined}
            style={styles.tab}
          >
            <Text variant="bodyStrong" color={isSelected ? 'text' : 'textTertiary'}>
              {tab}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { marginHorizontal: -sizes.pageInset, marginBottom: -spacing.xs },
  tabs: { paddingHorizontal: sizes.pageInset - spacing.md },
  tab: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  unreadDot: {
    position: 'absolute',
    top: spacing.md,
    end: spacing.xs,
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: colors.accentText,
  },
  indicator: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    bottom: 0,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
