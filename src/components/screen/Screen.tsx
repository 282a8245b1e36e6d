import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useTheme } from '../../theme';
import { type Surface, SurfaceContext } from '../surface';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollContext } from './screenScroll';
import { ScreenScrollView } from './ScreenScrollView';
import { type LeadingButton, TopBar } from './TopBar';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /**
   * `scroll` and `form` put the children in a keyboard-aware scroll view, and `form` also insets them.
   * With `list`, the child is the scroll container: a `TaskList`, a `ScreenList` or a `ScreenScrollView`.
   * With `fixed`, the header stays in place above the children.
   */
  layout?: 'scroll' | 'form' | 'list' | 'fixed';
  /** A tab's first screen uses `none`, which puts the title on the line of the actions. */
  leading?: LeadingButton;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** The top bar's title after scrolling. Defaults to `title`. */
  collapsedTitle?: string;
  /** Pinned above the home indicator, or above the keyboard while that is open. */
  footer?: ReactNode;
  surface?: Surface;
}

export function Screen(props: ScreenProps) {
  const { children, layout = 'scroll', leading = 'back', actions, footer, surface = 'page' } = props;
  const backgroundColor = useTheme().colors[surface];
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [actionsWidth, setActionsWidth] = useState(0);

  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const collapseOffset = leading === 'none' ? spacing.sm : spacing.xxl;
  const header = <ScreenHeader {...props} titleEndInset={leading === 'none' ? actionsWidth : 0} />;
  const screenScroll = {
    header: layout === 'fixed' ? null : header,
    coveredHeight: leading === 'none' && layout !== 'fixed' ? sizes.touchTarget : 0,
    bottomPadding: spacing.lg + (footer ? 0 : bottomInset),
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      setIsCollapsed(layout !== 'fixed' && nativeEvent.contentOffset.y > collapseOffset);
    },
  };

  return (
    <SurfaceContext value={surface}>
      <View style={[styles.fill, { backgroundColor, paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.fill}>
          <TopBar
            title={props.collapsedTitle ?? props.title}
            leading={leading}
            onLeadingPress={props.onLeadingPress}
            actions={actions}
            onActionsLayout={setActionsWidth}
            isCollapsed={isCollapsed}
            backgroundColor={backgroundColor}
          />
          {layout === 'fixed' && header}
          <ScreenScrollContext value={screenScroll}>
            {layout === 'scroll' || layout === 'form' ? (
              <ScreenScrollView isPadded={layout === 'form'}>{children}</ScreenScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
          </ScreenScrollContext>
        </View>
        {footer ? (
          <ScreenFooter backgroundColor={backgroundColor} isPadded={layout === 'form'}>
            {footer}
          </ScreenFooter>
        ) : null}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
