import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../Text';

export interface ScreenHeaderProps {
  title?: string;
  /** Beside the title of a pushed screen, such as the members' avatars. */
  titleAccessory?: ReactNode;
  subtitle?: ReactNode;
  /** At the right end of the subtitle line. */
  subtitleEnd?: ReactNode;
  /** Below the subtitle and inset like it, such as a progress bar. */
  headerContent?: ReactNode;
}

/** On a narrow phone, a title at a larger scale would break inside a long word. */
const NARROW_WIDTH = 375;
const NARROW_TITLE_SCALE = 1.1;

function renderSubtitle(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return (
    <Text variant="subtitle" color="textSecondary" style={styles.shrinkable}>
      {content}
    </Text>
  );
}

/** `titleEndInset` leaves room for the top bar's actions, where they share the title's line. */
export function ScreenHeader(props: ScreenHeaderProps & { titleEndInset: number }) {
  const { title, titleAccessory, subtitle, subtitleEnd, headerContent, titleEndInset } = props;
  const maxTitleScale = useWindowDimensions().width < NARROW_WIDTH ? NARROW_TITLE_SCALE : undefined;
  if (title === undefined) return null;
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, { paddingEnd: titleEndInset }]}>
        <Text
          role="heading"
          variant="screenTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={maxTitleScale}
          style={styles.title}
        >
          {title}
        </Text>
        {titleAccessory}
      </View>
      {subtitle || subtitleEnd ? (
        <View style={styles.subtitleRow}>
          {renderSubtitle(subtitle) ?? <View />}
          {renderSubtitle(subtitleEnd)}
        </View>
      ) : null}
      {headerContent && <View style={styles.content}>{headerContent}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.pageInset, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  content: { paddingTop: spacing.sm },
});
